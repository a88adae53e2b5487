import { lazy, Suspense, type ComponentProps } from 'react';
import { Skeleton } from '../common/States';

const ThemedCalendar = lazy(() => import('./ThemedCalendar'));

/** A month to pick a day from. The calendar library is loaded when it is first shown. */
export function MonthGrid(props: ComponentProps<typeof ThemedCalendar>) {
  return (
    <Suspense fallback={<Skeleton cards={2} />}>
      <ThemedCalendar {...props} />
    </Suspense>
  );
}
