import type { Worker } from './worker';

export const taskWorkers: Worker[] = [];
