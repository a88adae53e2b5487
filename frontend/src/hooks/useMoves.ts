import { moveProblem, type Job, type Stage } from '@dormer/domain';
import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { queueMove } from '../store/outbox';
import { waitingMovesOf } from '../store/outbox.slice';
import type { State } from '../store/store';
import { toast } from '../store/toast.slice';
import { useMembership } from './useMembership';

/** Moves a job at once on screen. If the server refuses, it springs back and says why. */
export function useMoveJob() {
  const dispatch = useAppDispatch();
  const { role, authSubject } = useMembership().member;
  return useCallback(
    async (job: Job, to: Stage) => {
      const problem = moveProblem(role, job.stage, to);
      if (problem) dispatch(toast(problem.message));
      else await dispatch(queueMove(authSubject, job, to));
    },
    [dispatch, role, authSubject],
  );
}

/** Gives a function that shows a job in the stage that its waiting moves lead to. */
export function useWaitingMoves() {
  const changes = useAppSelector((state) => state.outbox.changes);
  return useCallback(
    <J extends Job>(job: J): J => {
      const move = waitingMovesOf(changes, job.id).at(-1);
      return move ? { ...job, stage: move.to } : job;
    },
    [changes],
  );
}

/** A change that goes straight through is not shown as waiting. */
export const isHeldUp = ({ connection, outbox }: State) =>
  !connection.online || outbox.failures > 0;

/** Where this job is bound, if a move of it is waiting for the network. */
export const useWaitingStage = (id: string) =>
  useAppSelector((state) => isHeldUp(state) && waitingMovesOf(state.outbox.changes, id).at(-1)?.to);
