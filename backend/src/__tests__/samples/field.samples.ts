import type { Samples } from './samples';

export const fieldSamples: Samples = {};
