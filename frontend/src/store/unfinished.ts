import { deviceStorage } from './deviceStorage';
import type { State, Thunk } from './store';

/** Uploads and messages that belong to one window until it closes. */
export type Unfinished = Pick<State, 'uploads' | 'unsentMessages'>;

export const unfinishedOf = ({ uploads, unsentMessages }: State) => ({ uploads, unsentMessages });

const oneEach = <T>(items: T[], key: keyof T) => [
  ...new Map(items.map((item) => [item[key], item])).values(),
];

const merged = (parts: Unfinished[]): Unfinished => ({
  uploads: oneEach(
    parts.flatMap(({ uploads }) => uploads),
    'id',
  ),
  unsentMessages: {
    typed: Object.fromEntries(parts.flatMap((part) => Object.entries(part.unsentMessages.typed))),
    written: oneEach(
      parts.flatMap(({ unsentMessages }) => unsentMessages.written),
      'draftId',
    ),
  },
});

/** Takes over what closed windows left, and leaves alone what an open tab is still sending. */
export async function adoptUnfinished(accountId: string, fromSnapshot?: Unfinished) {
  const { parts, forget } = await deviceStorage.readAbandoned(accountId);
  const unfinished = merged(fromSnapshot ? [fromSnapshot, ...parts] : parts);
  await deviceStorage.writeUnfinished(accountId, unfinished).then(forget, () => undefined);
  return unfinished;
}

export const saveUnfinished = (): Thunk<Promise<void>> => async (_, getState) => {
  const accountId = getState().session.me?.account.id;
  if (!accountId) return;
  // On a full device, what was last saved stands.
  await deviceStorage.writeUnfinished(accountId, unfinishedOf(getState())).catch(() => undefined);
};
