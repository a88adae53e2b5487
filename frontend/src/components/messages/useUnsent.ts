import type { TeamMessage } from '@dormer/domain';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { newId } from '../../services/newId';
import { deliverMessage } from '../../store/deliverMessage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { messageSettled, messageWritten } from '../../store/unsentMessages.slice';

/** What was written here and is not in the thread's history yet, and the way to write more. */
export function useUnsent(threadId: string, history: TeamMessage[] | undefined) {
  const dispatch = useAppDispatch();
  const written = useAppSelector((state) => state.unsentMessages.written);
  const lastDelivery = useRef(Promise.resolve());

  // One whose reply was lost turns up in the history all the same.
  const arrived = useMemo(
    () => written.filter(({ draftId }) => history?.some((sent) => sent.draftId === draftId)),
    [written, history],
  );
  useEffect(() => {
    for (const { draftId } of arrived) dispatch(messageSettled(draftId));
  }, [arrived, dispatch]);

  /** Each waits for the one before, so that they keep their order. */
  const send = useCallback(
    (body: string, draftId: string = newId()) => {
      dispatch(messageWritten({ draftId, threadId, body }));
      lastDelivery.current = lastDelivery.current.then(() => dispatch(deliverMessage(draftId)));
    },
    [dispatch, threadId],
  );

  const unsent = written.filter((each) => each.threadId === threadId && !arrived.includes(each));
  return { unsent, send };
}
