import type { Job, JobFilter, Stage } from '@dormer/domain';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { usePages } from '../../hooks/useRead';
import { cache } from '../../store/cache';
import { useAppSelector } from '../../store/hooks';
import type { Column } from '../../utils/board';

// The pipeline brings each column's first page, and scrolling to its end brings the rest.

// From the top, since the first page's cursor changes whenever a card comes or goes.
const wholeColumn = (stage: Stage, filter: JobFilter) => ({
  ...filter,
  history: !!filter.history,
  stage,
  limit: 200,
});

/** Reads on at a column's end. Back at its top, it stops keeping those pages fresh. */
export function useColumnPaging({ stage, nextCursor }: Column, filter: JobFilter) {
  const [isScrolled, setScrolled] = useState(false);
  const { loadMore, isFetching } = usePages(
    'listJobs',
    isScrolled && nextCursor ? wholeColumn(stage, filter) : null,
  );
  return {
    isFetching,
    rest: () => setScrolled(false),
    readOn: () => (isScrolled ? loadMore() : setScrolled(!!nextCursor)),
  };
}

/** The columns, with the pages that scrolling has brought. */
export function useLongColumns(columns: Column[], filter: JobFilter) {
  const scrolled = useAppSelector(
    (state) =>
      columns.map(
        ({ stage }) =>
          cache.endpoints.pages.select({ name: 'listJobs', input: wholeColumn(stage, filter) })(
            state,
          ).data,
      ),
    shallowEqual,
  );
  return useMemo(() => {
    const shown = new Set(columns.flatMap(({ items }) => items.map(({ id }) => id)));
    return columns.map((column, index) => {
      const more = scrolled[index]?.pages
        .flatMap(({ items }) => items as Job[])
        .filter(({ id, stage }) => stage === column.stage && !shown.has(id));
      return more ? { ...column, items: [...column.items, ...more] } : column;
    });
  }, [columns, scrolled]);
}
