import { moveProblem, problemOf, type Job, type Stage } from '@dormer/domain';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { queued, settled } from '../store/outbox.slice';
import { patchStage } from '../store/patchStage';
import { perform } from '../store/perform';
import { toast } from '../store/toast.slice';
import { useMembership } from './useMembership';

/** Moves a job at once on screen. If the server refuses, it springs back and says why. */
export function useMoveJob() {
  const dispatch = useAppDispatch();
  const { role } = useMembership().member;
  return useCallback(
    async (job: Job, to: Stage) => {
      const problem = moveProblem(role, job.stage, to);
      if (problem) return void dispatch(toast(problem.message));

      const key = randomUUID();
      dispatch(queued({ key, jobId: job.id, to }));
      try {
        const { updatedAt } = await dispatch(
          perform('moveJob', { id: job.id, to, updatedAt: job.updatedAt }),
        );
        dispatch(patchStage({ jobId: job.id, stage: to, updatedAt }));
      } catch (error) {
        dispatch(toast(problemOf(error).message));
      }
      dispatch(settled(key));
    },
    [dispatch, role],
  );
}

/** Gives a function that shows a job in the stage that its waiting moves lead to. */
export function useWaitingMoves() {
  const moves = useAppSelector((state) => state.outbox);
  return useCallback(
    <J extends Job>(job: J): J => {
      const move = moves.findLast(({ jobId }) => jobId === job.id);
      return move ? { ...job, stage: move.to } : job;
    },
    [moves],
  );
}

/** Whether a move of this job is waiting for the network. */
export const useIsWaiting = (id: string) =>
  useAppSelector(
    ({ connection, outbox }) => !connection.online && outbox.some(({ jobId }) => jobId === id),
  );
