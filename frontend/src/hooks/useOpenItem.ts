import { id as recordId } from '@dormer/domain';
import { useEffect, useState } from 'react';
import { useGo } from '../navigation/screen';
import { useParam } from './useParam';
import type { Reading } from './useRead';
import { useWidth } from './useWidth';

/**
 * Opens a list's items: beside it at a desk, and on `screen` elsewhere. The first starts open, and
 * stays so when live changes reorder the list. Another `filter` starts afresh.
 */
export function useOpenItem(
  screen: 'Edit' | 'Invoice' | 'Client',
  { data: items, isFetching }: Reading<{ id: string }[]>,
  filter: string,
) {
  const go = useGo();
  const { isDesk } = useWidth();
  const [inAddress, setInAddress] = useParam('open', recordId);
  const [chosen, choose] = useState<{ filter: string; id?: string } | undefined>(
    inAddress ? { filter, id: inAddress } : undefined,
  );

  const first = items?.[0];
  if (chosen ? chosen.filter !== filter && items && !isFetching : first)
    choose(first && { filter, id: first.id });

  const openId = isDesk ? chosen?.id : undefined;
  useEffect(() => {
    if (openId !== inAddress) setInAddress(openId);
  }, [openId, inAddress, setInAddress]);

  return {
    openId,
    open: (id: string) => (isDesk ? choose({ filter, id }) : go.navigate(screen, { id })),
    openAnother: () => choose({ filter, id: items?.find(({ id }) => id !== openId)?.id }),
  };
}
