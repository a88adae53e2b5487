import type { TileSheet } from '../../src/components/map/tiles';

export declare const sheets: Record<string, () => Promise<{ default: TileSheet }>>;
