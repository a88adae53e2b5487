import type { Job, TeamCall } from '@dormer/domain';
import type { Call } from './cache';
import { deviceStorage, type Snapshot } from './deviceStorage';
import { cachedReads } from './patches';
import type { State, Thunk } from './store';

// Android cannot read back a row of more than 2 MB, and a character can take three bytes.
const MAX_CHARACTERS = 600_000;

/** Read with no input, and kept for offline whichever screen is open. */
export const ALWAYS_KEPT: TeamCall[] = [
  'getBriefing',
  'getPipeline',
  'listMembers',
  'countUnreadMessages',
];

const isAlwaysKept = ({ name, input }: Call) =>
  ALWAYS_KEPT.includes(name) && Object.values(input).every((value) => value === undefined);

/** A read about one job or one day. */
export const isDated = ({ name }: Call) => name === 'getJob' || name === 'getScheduleDay';

const dateOf = ({ arg, value }: Snapshot['reads'][number]) =>
  Date.parse('day' in arg.input ? String(arg.input.day) : (value as Job).startAt);

/** What is always kept and then, for as long as they fit, the jobs and days nearest to now. */
function readsWorthKeeping(state: State): Snapshot['reads'] {
  let room = MAX_CHARACTERS;
  const reads = cachedReads(state);
  const now = Date.now();
  const dated = reads
    .filter(({ arg }) => isDated(arg))
    .sort((a, b) => Math.abs(dateOf(a) - now) - Math.abs(dateOf(b) - now));

  return [...reads.filter(({ arg }) => isAlwaysKept(arg)), ...dated].filter((read) => {
    const { length } = JSON.stringify(read);
    if (length > room) return false;
    room -= length;
    return true;
  });
}

export const saveSnapshot = (): Thunk<Promise<void>> => async (_, getState) => {
  const { me } = getState().session;
  if (!me) return;
  const reads = readsWorthKeeping(getState());
  // On a full device, the last snapshot stands.
  await deviceStorage.writeSnapshot({ me, reads }).catch(() => undefined);
};
