import type { Samples } from './samples';

export const daySamples: Samples = {};
