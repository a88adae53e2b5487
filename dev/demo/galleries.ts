import type { Demo } from './demo';

export async function seedGalleries(_demo: Demo) {}
