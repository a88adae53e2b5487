import type { Demo } from './demo';

export async function seedEdits(_demo: Demo) {}
