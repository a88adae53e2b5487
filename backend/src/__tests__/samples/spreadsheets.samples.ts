import type { Samples } from './samples';

export const spreadsheetsSamples: Samples = {};
