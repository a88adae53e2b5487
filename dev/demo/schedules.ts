import type { Demo } from './demo';

export async function seedSchedules(_demo: Demo) {}
