import type { JobDetail, Stage } from '@dormer/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createLocalRealtime } from '../../../../dev/app/localRealtime';
import { createFakeApi } from '../../../../test/support/fakeApi';
import { meAs } from '../../../../test/support/records';
import { cache } from '../cache';
import { catchUp } from '../events';
import { queueMove, queueNote } from '../outbox';
import { waitingMovesOf } from '../outbox.slice';
import { openSession } from '../session';
import { saveSnapshot } from '../snapshot';
import { createStore, type Store } from '../store';
import { recorded, serving } from './fieldDay';

const never = () => new Promise<never>(() => {});
const writes = Object.entries({
  setItem: jest.mocked(AsyncStorage.setItem).getMockImplementation(),
  removeItem: jest.mocked(AsyncStorage.removeItem).getMockImplementation(),
});

/** The app's store on a phone that can be killed and started again, with no screens. */
export async function aPhone(jobs: JobDetail[]) {
  const { answers, applied } = serving(jobs);
  const api = createFakeApi({ ...answers, getMe: () => phone.me });
  const jobRead = (id: string) => ({ name: 'getJob' as const, input: { id } });

  let stepsLeft = Infinity;
  /** The app can die just before, or just after, anything that it does to the outside world. */
  const mortal =
    (effect) =>
    async (...input) => {
      if (stepsLeft-- <= 0) return never();
      return effect(...input).finally(() => stepsLeft-- <= 0 && never());
    };
  for (const [name, write] of writes) AsyncStorage[name].mockImplementation(mortal(write));

  const phone = {
    api,
    applied,
    me: meAs('owner'),
    store: undefined as Store,
    queue: () => phone.store.getState().outbox.changes,
    toast: () => phone.store.getState().toast.message,
    settle: () => jest.advanceTimersByTimeAsync(5000),
    dieAfter: (steps: number) => void (stepsLeft = steps),

    async restart() {
      jest.clearAllTimers();
      stepsLeft = Infinity;
      phone.store = createStore({
        origin: '',
        realtime: createLocalRealtime(),
        api: { ...api, call: mortal(api.call), sendChunk: mortal(api.sendChunk) },
      });
      await phone.store.dispatch(openSession());
      for (const { id } of jobs)
        await phone.store.dispatch(cache.endpoints.read.initiate(jobRead(id)));
      await phone.store.dispatch(saveSnapshot());
    },

    /** The job as the screen shows it. */
    shows({ id }: JobDetail) {
      const job = cache.endpoints.read.select(jobRead(id))(phone.store.getState())
        .data as JobDetail;
      return { ...job, stage: waitingMovesOf(phone.queue(), id).at(-1)?.to ?? job.stage };
    },
    async move(job: JobDetail, to: Stage) {
      const queueing = phone.store.dispatch(queueMove(phone.me.account.id, phone.shows(job), to));
      const { key } = phone.queue().at(-1);
      await queueing;
      return key;
    },
    async record(job: JobDetail, sound: string) {
      await phone.store.dispatch(queueNote(phone.me.account.id, job, recorded(sound), 10));
      return phone.queue().at(-1).key;
    },
    async reconnect(network: typeof api.network = () => 'up') {
      await phone.settle();
      api.network = network;
      void phone.store.dispatch(catchUp());
      await phone.settle();
    },
  };
  await AsyncStorage.clear();
  await phone.restart();
  return phone;
}
