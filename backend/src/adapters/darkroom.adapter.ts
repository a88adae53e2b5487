import { fork } from 'node:child_process';
import { availableParallelism, constants, setPriority } from 'node:os';
import { Refusal, type Problem } from '@dormer/domain';
import type { pictureWork } from '../media/pictureWork';
import { paths } from '../paths';

const IDLE_MS = 60_000;

export type Darkroom = typeof pictureWork;

export interface Order {
  id: number;
  task: keyof Darkroom;
  input: unknown;
}

export interface Outcome {
  id: number;
  result?: unknown;
  refusal?: Problem;
  error?: unknown;
}

export class DarkroomCrash extends Error {}

function startProcess() {
  const child = fork(paths.darkroom, {
    serialization: 'advanced',
    env: {
      // Each picture in hand takes one of libuv's threads.
      UV_THREADPOOL_SIZE: String(2 * availableParallelism() + 2),
      // glibc then keeps one picture's memory for the next, instead of mapping it afresh.
      MALLOC_MMAP_THRESHOLD_: String(32 * 2 ** 20),
      MALLOC_TRIM_THRESHOLD_: String(64 * 2 ** 20),
    },
  });
  // At once, because on Linux a thread keeps the priority that it was started with.
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  child.unref();
  child.channel?.unref();

  const waiting = new Map<number, (outcome: Outcome) => void>();
  let lastId = 0;
  let rest: NodeJS.Timeout | undefined;
  function settle(outcome: Outcome) {
    waiting.get(outcome.id)?.(outcome);
    waiting.delete(outcome.id);
    if (waiting.size === 0)
      rest = setTimeout(() => child.connected && child.disconnect(), IDLE_MS).unref();
  }
  const failAll = (error: Error) => waiting.forEach((_, id) => settle({ id, error }));
  child
    .on('message', settle)
    .on('error', failAll)
    .on('disconnect', () =>
      failAll(new DarkroomCrash('The process that works on pictures has ended')),
    );

  return {
    isRunning: () => child.connected,
    order: (task: Order['task'], input: unknown) =>
      new Promise<Outcome>((resolve) => {
        clearTimeout(rest);
        waiting.set(++lastId, resolve);
        child.send({ id: lastId, task, input } satisfies Order);
      }),
  };
}

/**
 * Works on pictures in a process of its own, which lasts while there is work. That process gives
 * way to requests, and a picture that crashes it takes nothing else down.
 */
export function separateDarkroom(): Darkroom {
  let current: ReturnType<typeof startProcess> | undefined;

  const handOver = (task: Order['task']) => async (input: unknown) => {
    if (!current?.isRunning()) current = startProcess();
    const { result, refusal, error } = await current.order(task, input);
    if (refusal) throw Refusal.of(refusal);
    if (error) throw error as Error;
    return result as never;
  };
  return { sizePhoto: handOver('sizePhoto'), watermark: handOver('watermark') };
}
