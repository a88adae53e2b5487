import type { Worker } from './worker';

export const mediaWorkers: Worker[] = [];
