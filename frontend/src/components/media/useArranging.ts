import { inNameOrder, orderAfterMove, problemOf, type JobDetail } from '@dormer/domain';
import { useMemo, useState } from 'react';
import { usePerform, useToast } from '../../hooks/usePerform';

export type Arranging = ReturnType<typeof useArranging>;

/** A gallery's selection and order. A new order shows at once, until the server's comes. */
export function useArranging(job: JobDetail) {
  const perform = usePerform();
  const toast = useToast();
  const [mode, setMode] = useState<'viewing' | 'selecting' | 'placing'>('viewing');
  const [picked, setPicked] = useState(new Set<string>());
  const [wanted, setWanted] = useState<{ order: string[]; over: JobDetail['files'] }>();

  const files = useMemo(() => {
    if (wanted?.over !== job.files) return job.files;
    const byId = new Map(job.files.map((file) => [file.id, file]));
    return wanted.order.flatMap((id) => byId.get(id) ?? []);
  }, [job.files, wanted]);
  const ids = files.map(({ id }) => id);

  function reorder(order: string[]) {
    setWanted({ order, over: job.files });
    perform('arrangeGallery', { id: job.id, order }).catch((error: unknown) => {
      setWanted(undefined);
      toast(problemOf(error).message);
    });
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
      reorder(orderAfterMove(ids, moved, targetId));
      finish();
    },
    sortByName: () => reorder(inNameOrder(files).map(({ id }) => id)),
  };
}
