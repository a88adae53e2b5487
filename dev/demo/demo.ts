import { addMinutes, type Stage } from '@dormer/domain';
import type { MemberContext } from '../../backend/src/context';
import type { JobRow } from '../../backend/src/models/job.model';

/** What each step of the seed is given. Every step goes through the server's own services. */
export interface Demo {
  owner: MemberContext;
  photographers: MemberContext[];
  editors: MemberContext[];
  /** Oldest first. They are all still pending, and are moved to `stage` once the steps have run. */
  jobs: { job: JobRow; stage: Stage }[];
  /** Does the background work that is queued so far. */
  work(): Promise<void>;
}

export const cycle = <T>(items: readonly T[], index: number) => items[index % items.length] as T;

/** The same person, acting some hours after a shoot has ended, or now if that is still to come. */
export function after<C extends MemberContext>(ctx: C, job: JobRow, hours: number): C {
  const then = addMinutes(job.endAt, hours * 60);
  return then < ctx.now() ? { ...ctx, now: () => then } : ctx;
}
