import type { Worker } from './worker';

export const briefingWorkers: Worker[] = [];
