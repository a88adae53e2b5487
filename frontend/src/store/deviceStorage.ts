import type { Output } from '@dormer/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { recordings } from '../services/recordings';
import type { Call } from './cache';
import type { Amendment, Change } from './outbox.slice';

// Raise it when a saved reply or slice changes shape. An older snapshot is then ignored.
const SNAPSHOT_FORMAT = 1;
const SNAPSHOT = 'dormer/snapshot';
// Waiting changes may not be ignored, so a new format must go on reading this one.
const OUTBOX = 'dormer/outbox/1';

/** Names who is signed in. A browser's other tabs watch it. */
export const ACCOUNT_KEY = 'dormer/account';

/** What the app opens from when there is no network. */
export interface Snapshot {
  me: Output<'getMe'>;
  reads: { arg: Call; value: unknown }[];
  slices: object;
}

// A row for each change, so that two tabs never write over each other's.
const rowOf = ({ accountId, key }: Change) => `${OUTBOX}/${accountId}/${key}`;

export const deviceStorage = {
  async readChanges(accountId: string) {
    const keys = await AsyncStorage.getAllKeys();
    const own = keys.filter((key) => key.startsWith(`${OUTBOX}/${accountId}/`));
    const rows = await AsyncStorage.multiGet(own);
    return rows.flatMap(([, json]) => (json ? (JSON.parse(json) as Change) : []));
  },

  /** In this order, being closed part way only repeats a call that the server has already had. */
  async amendChanges({ keep = [], drop = [] }: Amendment) {
    await Promise.all(keep.map((each) => AsyncStorage.setItem(rowOf(each), JSON.stringify(each))));
    for (const change of drop) {
      await AsyncStorage.removeItem(rowOf(change));
      if (change.kind === 'note') await recordings.remove(change.key);
    }
  },

  hasChange: async (change: Change) => (await AsyncStorage.getItem(rowOf(change))) !== null,

  async readSnapshot() {
    const json = await AsyncStorage.getItem(SNAPSHOT);
    const saved = JSON.parse(json ?? '{}') as Snapshot & { format?: number };
    return saved.format === SNAPSHOT_FORMAT ? saved : undefined;
  },

  writeSnapshot: (snapshot: Snapshot) =>
    AsyncStorage.setItem(SNAPSHOT, JSON.stringify({ ...snapshot, format: SNAPSHOT_FORMAT })),

  noteAccount: (accountId: string) => AsyncStorage.setItem(ACCOUNT_KEY, accountId),

  forgetAccount: () => AsyncStorage.multiRemove([SNAPSHOT, ACCOUNT_KEY]),
};
