import type { Worker } from './worker';

export const invoiceWorkers: Worker[] = [];
