import type { Demo } from './demo';

export async function seedInvoices(_demo: Demo) {}
