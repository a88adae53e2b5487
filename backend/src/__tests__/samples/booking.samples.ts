import type { Samples } from './samples';

export const bookingSamples: Samples = {};
