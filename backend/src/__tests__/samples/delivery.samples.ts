import type { Samples } from './samples';

export const deliverySamples: Samples = {};
