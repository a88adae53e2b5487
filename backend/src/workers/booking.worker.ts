import type { Worker } from './worker';

export const bookingWorkers: Worker[] = [];
