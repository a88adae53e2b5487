import { listOrderOf, type Job, type Output } from '@dormer/domain';

export type Column = Output<'getPipeline'>['columns'][number];

const byStart = (a: Job, b: Job) => (a.startAt + a.id < b.startAt + b.id ? -1 : 1);

/** The columns once `moved` has given some jobs another stage. Untouched columns stay as they are. */
export function withMoves(columns: Column[], moved: (job: Job) => Job): Column[] {
  const changed = columns.flatMap(({ items }) =>
    items.map(moved).filter((job, index) => job !== items[index]),
  );

  return columns.map((column) => {
    const staying = column.items.filter((job) => !changed.some(({ id }) => id === job.id));
    const arriving = changed.filter(({ stage }) => stage === column.stage);
    if (arriving.length === 0 && staying.length === column.items.length) return column;

    const items = [...staying, ...arriving].sort(byStart);
    if (listOrderOf(column.stage) === 'desc') items.reverse();
    return { ...column, items, count: column.count + items.length - column.items.length };
  });
}
