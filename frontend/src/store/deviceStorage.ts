import type { Output } from '@dormer/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { recordings } from '../services/recordings';
import { windows } from '../services/windows';
import type { Call } from './cache';
import type { Amendment, Change } from './outbox.slice';
import type { Unfinished } from './unfinished';

// Raise it when a saved reply changes shape. An older snapshot is then ignored.
const SNAPSHOT_FORMAT = 1;
const SNAPSHOT = 'dormer/snapshot';
// These may not be ignored, so a new format must go on reading this one.
const OUTBOX = 'dormer/outbox/1';
const UNFINISHED = 'dormer/unfinished/1';

/** Names who is signed in. A browser's other tabs watch it. */
export const ACCOUNT_KEY = 'dormer/account';

/** What the app opens from when there is no network. */
export interface Snapshot {
  me: Output<'getMe'>;
  reads: { arg: Call; value: unknown }[];
  /** Where 0.1.0 kept unfinished work. */
  slices?: Unfinished;
}

const rowsUnder = async (folder: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${folder}/`));

const readRows = async <T>(keys: string[]) =>
  (await AsyncStorage.multiGet(keys)).flatMap(([, json]) => (json ? [JSON.parse(json) as T] : []));

// Unlike multiRemove, this takes an empty list.
const removeRows = (keys: string[]) => Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));

const rowOfWindow = (accountId: string, window: string) => `${UNFINISHED}/${accountId}/${window}`;

// A row for each change, so that two tabs never write over each other's.
const rowOf = ({ accountId, key }: Change) => `${OUTBOX}/${accountId}/${key}`;

export const deviceStorage = {
  readChanges: async (accountId: string) =>
    readRows<Change>(await rowsUnder(`${OUTBOX}/${accountId}`)),

  /** In this order, being closed part way only repeats a call that the server has already had. */
  async amendChanges({ keep = [], drop = [] }: Amendment) {
    await Promise.all(keep.map((each) => AsyncStorage.setItem(rowOf(each), JSON.stringify(each))));
    for (const change of drop) {
      await AsyncStorage.removeItem(rowOf(change));
      if (change.kind === 'note') await recordings.remove(change.key);
    }
  },

  hasChange: async (change: Change) => (await AsyncStorage.getItem(rowOf(change))) !== null,

  /** What windows that have since closed left unfinished, and the way to let go of their rows. */
  async readAbandoned(accountId: string) {
    const inUse = (await windows.others()).map((window) => rowOfWindow(accountId, window));
    const rows = (await rowsUnder(`${UNFINISHED}/${accountId}`)).filter(
      (row) => !inUse.includes(row),
    );
    const own = rowOfWindow(accountId, windows.own);
    return {
      parts: await readRows<Unfinished>(rows),
      forget: () => removeRows(rows.filter((row) => row !== own)),
    };
  },

  writeUnfinished: (accountId: string, unfinished: Unfinished) =>
    AsyncStorage.setItem(rowOfWindow(accountId, windows.own), JSON.stringify(unfinished)),

  async readSnapshot() {
    const json = await AsyncStorage.getItem(SNAPSHOT);
    const saved = JSON.parse(json ?? '{}') as Snapshot & { format?: number };
    return saved.format === SNAPSHOT_FORMAT ? saved : undefined;
  },

  writeSnapshot: (snapshot: Snapshot) =>
    AsyncStorage.setItem(SNAPSHOT, JSON.stringify({ ...snapshot, format: SNAPSHOT_FORMAT })),

  forgetSnapshot: () => AsyncStorage.removeItem(SNAPSHOT),

  noteAccount: (accountId: string) => AsyncStorage.setItem(ACCOUNT_KEY, accountId),

  async forgetAccount() {
    await AsyncStorage.multiRemove([SNAPSHOT, ACCOUNT_KEY]);
    await removeRows(await rowsUnder(UNFINISHED));
  },
};
