import type { Page } from '../schemas/common.schema';

/**
 * Adds a page of a thread to the run of it that is held, both newest first. If there is a gap
 * between them, only the newer is kept, and its cursor leads back through the gap.
 */
export function joinHistory<M extends { number: number }>(held: Page<M>, page: Page<M>): Page<M> {
  const newest = ({ items }: Page<M>) => items[0]?.number ?? 0;
  const [newer, older] = newest(page) > newest(held) ? [page, held] : [held, page];
  const reached = newer.items.at(-1)?.number ?? 0;
  const earlier = older.items.filter(({ number }) => number < reached);
  return earlier[0]?.number === reached - 1
    ? { items: [...newer.items, ...earlier], nextCursor: older.nextCursor }
    : newer;
}
