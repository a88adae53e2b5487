import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { unpauseUploads } from '../store/uploadQueue';
import { hasFailed, isPaused } from '../store/uploads.slice';
import { useAwakeWhile } from './useAwakeWhile';
import { useCloseWarning } from './useLeaveWarning';

const PAUSE_MS = 5000;

export const useUploads = () => useAppSelector((state) => state.uploads);

/** Whether a file chosen for the task has yet to arrive. One that failed counts until dismissed. */
export const useIsUploading = (editTaskId: string) =>
  useAppSelector((state) => state.uploads.some(({ target }) => target.editTaskId === editTaskId));

/** Carries the queue on after a restart or a lost connection. */
export function useUploadUpkeep() {
  const dispatch = useAppDispatch();
  const paused = useAppSelector((state) => state.uploads.some(isPaused));
  const isUnderWay = useAppSelector((state) => !state.uploads.every(hasFailed));
  useCloseWarning(isUnderWay);
  useAwakeWhile(isUnderWay && !paused);

  useEffect(() => dispatch(unpauseUploads()), [dispatch]);
  useEffect(() => {
    if (!paused) return;
    const timer = setInterval(() => dispatch(unpauseUploads()), PAUSE_MS);
    return () => clearInterval(timer);
  }, [paused, dispatch]);
}
