import type { Samples } from './samples';

export const mediaSamples: Samples = {};
