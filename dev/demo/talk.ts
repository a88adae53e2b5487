import type { Demo } from './demo';

export async function seedTalk(_demo: Demo) {}
