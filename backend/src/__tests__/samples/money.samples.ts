import type { Samples } from './samples';

export const moneySamples: Samples = {};
