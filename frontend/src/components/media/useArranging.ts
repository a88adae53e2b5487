import { inNameOrder, orderAfterMove, problemOf, type JobDetail } from '@dormer/domain';
import { useMemo, useRef, useState } from 'react';
import { usePerform, useToast } from '../../hooks/usePerform';
import { useAppDispatch } from '../../store/hooks';
import { patchGalleryOrder } from '../../store/patches';
import { inOrder } from '../../utils/inOrder';

export type Arranging = ReturnType<typeof useArranging>;

/** A gallery's selection and order. A new order shows at once, until the server's comes. */
export function useArranging(job: JobDetail) {
  const dispatch = useAppDispatch();
  const perform = usePerform();
  const toast = useToast();
  const [mode, setMode] = useState<'viewing' | 'selecting' | 'placing'>('viewing');
  const [picked, setPicked] = useState(new Set<string>());
  const [wanted, setWanted] = useState<string[]>();
  const lastSave = useRef<Promise<unknown>>(Promise.resolve());

  const files = useMemo(
    () => (wanted ? inOrder(job.files, wanted) : job.files),
    [job.files, wanted],
  );
  const ids = files.map(({ id }) => id);

  function reorder(order: string[]) {
    setWanted(order);
    // Each waits for the one before, so that the last to be made is the one that stands.
    lastSave.current = lastSave.current
      .then(() => perform('arrangeGallery', { id: job.id, order }))
      .then(
        () => dispatch(patchGalleryOrder(job.id, order)),
        (error: unknown) => toast(problemOf(error).message),
      )
      .then(() => setWanted((latest) => (latest === order ? undefined : latest)));
  }

  function finish() {
    setMode('viewing');
    setPicked(new Set());
  }

  return {
    files,
    mode,
    setMode,
    finish,
    picked,
    pickAll: () => setPicked(new Set(ids)),
    toggle(id: string) {
      const next = new Set(picked);
      if (!next.delete(id)) next.add(id);
      setPicked(next);
    },
    move(moved: string[], targetId: string) {
      if (moved.includes(targetId)) return toast('Choose a file that is not selected');
      reorder(orderAfterMove(ids, moved, targetId));
      if (moved.some((id) => picked.has(id))) finish();
    },
    sortByName: () => reorder(inNameOrder(files).map(({ id }) => id)),
  };
}
