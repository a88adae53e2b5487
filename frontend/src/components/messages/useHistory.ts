import { joinHistory, type Page, type TeamMessage } from '@dormer/domain';
import { useState } from 'react';
import { usePress } from '../../hooks/usePerform';
import { useRead, type PagedReading } from '../../hooks/useRead';
import { callServer } from '../../store/callServer';
import { useAppDispatch } from '../../store/hooks';

const NOTHING: Page<TeamMessage> = { items: [], nextCursor: null };

/**
 * A thread, newest first. Messages never change, so only the latest page is read again when one
 * arrives, and it is joined to those already held.
 */
export function useHistory(threadId: string): PagedReading<TeamMessage> & { isPaging: boolean } {
  const dispatch = useAppDispatch();
  const latest = useRead('listMessages', { threadId });
  const [held, setHeld] = useState(NOTHING);
  const [joined, setJoined] = useState<Page<TeamMessage>>();
  if (latest.data && latest.data !== joined) {
    setJoined(latest.data);
    setHeld(joinHistory(held, latest.data));
  }

  const earlier = usePress(async () => {
    if (!held.nextCursor) return;
    const page = await dispatch(callServer('listMessages', { threadId, cursor: held.nextCursor }));
    setHeld((now) => joinHistory(now, page));
  });

  return {
    ...latest,
    data: joined && held.items,
    hasMore: held.nextCursor !== null,
    loadMore: earlier.press,
    isPaging: earlier.busy,
  };
}
