import type { Samples } from './samples';

export const editsSamples: Samples = {};
