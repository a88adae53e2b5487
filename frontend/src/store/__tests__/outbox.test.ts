import { Refusal } from '@dormer/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { aJob, meAs } from '../../../../test/support/records';
import { recordings } from '../../services/recordings';
import { queueMove, queueNote } from '../outbox';
import { cachedReads } from '../patches';
import { openSession, signOut } from '../session';
import { signedIn, signedOut } from '../session.slice';
import { recorded, touch } from './fieldDay';
import { aPhone } from './phone';

async function offlinePhone() {
  const [job, other] = [aJob(), aJob()];
  const phone = await aPhone([job, other]);
  phone.api.network = () => 'down';
  return { phone, job, other };
}

const refusing = (code: string) => () => Promise.reject(new Refusal(code, `Refused: ${code}`));
const keysOf = (list: { key: string }[]) => list.map(({ key }) => key);

test.each(Array.from({ length: 34 }, (_, steps) => steps))(
  'a move and a note go through once and in order when the app is closed %i steps into sending',
  async (steps) => {
    const { phone, job } = await offlinePhone();
    const keys = [await phone.move(job, 'shot'), await phone.record(job, 'Gate sticks')];
    await phone.settle();
    phone.dieAfter(steps);
    await phone.reconnect();

    await phone.restart();
    await phone.reconnect();
    expect([keysOf(phone.applied), phone.queue()]).toEqual([keys, []]);
  },
);

test('a recording leaves the cache folder, and is kept until the server confirms it', async () => {
  const { phone, job } = await offlinePhone();
  const uri = recorded('Dog in the yard');
  await phone.store.dispatch(queueNote(phone.me.account.id, job, uri, 10));
  const [note] = phone.queue();
  expect(new File(uri).exists).toBe(false);
  expect(JSON.stringify(note)).not.toContain('file:');

  await phone.reconnect((name) => (name === 'addVoiceNote' ? 'reply lost' : 'up'));
  expect((await recordings.find(note.key)).uri).toContain(Paths.document.uri);
  await phone.reconnect();
  expect(await recordings.find(note.key)).toBeUndefined();
  expect([job.voiceNotes.length, phone.api.uploads.size]).toEqual([1, 1]);
});

test('a conflict drops that job’s later moves and says so, and drops nothing else', async () => {
  const { phone, job, other } = await offlinePhone();
  await phone.move(job, 'shot');
  const kept = [await phone.record(job, 'Pool is empty'), await phone.move(other, 'shot')];
  await phone.move(job, 'edited');
  kept.push(await phone.move(other, 'edited'));
  touch(job);
  await phone.reconnect();

  const message = 'Job changed elsewhere; refreshed. 1 later move was dropped too.';
  expect(keysOf(phone.applied)).toEqual(kept);
  expect([phone.toast(), phone.queue()]).toMatchObject([message, [{ refusal: { message } }]]);
  expect(phone.shows(job)).toEqual(job);

  await phone.move(job, 'shot');
  await phone.settle();
  expect([job.stage, phone.queue()]).toEqual(['shot', []]);
});

test('a move chosen while the last one was still waiting is no conflict', async () => {
  const { phone, job } = await offlinePhone();
  await phone.move(job, 'shot');
  const inOpenMenu = phone.shows(job);
  await phone.reconnect();
  await phone.store.dispatch(queueMove(phone.me.account.id, inOpenMenu, 'edited'));
  await phone.settle();
  expect(job.stage).toBe('edited');
});

test.each(['TOO_MANY_REQUESTS', 'SERVER_FAULT'])('%s holds the queue for a retry', async (code) => {
  const { phone, job } = await offlinePhone();
  const keys = [await phone.move(job, 'shot'), await phone.record(job, 'Lights on')];
  const { answers } = phone.api;
  answers.moveJob = jest.fn(answers.moveJob).mockImplementationOnce(refusing(code));
  await phone.reconnect();
  expect(phone.applied).toEqual([]);
  await phone.reconnect();
  expect(keysOf(phone.applied)).toEqual(keys);
});

test('any other refusal is shown, blocks nothing, and keeps the recording', async () => {
  const { phone, job } = await offlinePhone();
  const [note, move] = [await phone.record(job, 'Lights on'), await phone.move(job, 'shot')];
  phone.api.answers.addVoiceNote = refusing('NOT_ALLOWED');
  await phone.reconnect();
  expect(phone.toast()).toBe('Voice note not sent. Refused: NOT_ALLOWED');
  expect(keysOf(phone.applied)).toEqual([move]);

  await phone.restart();
  expect(phone.queue()).toMatchObject([{ key: note, refusal: { code: 'NOT_ALLOWED' } }]);
  expect(await recordings.find(note)).toBeDefined();
});

test('a queued voice note waits out the end of the trial on the device', async () => {
  const { phone, job } = await offlinePhone();
  const note = await phone.record(job, 'Lights on');
  const { startUpload } = phone.api.answers;
  phone.me.company.plan = 'expired';
  phone.api.answers.startUpload = refusing('TRIAL_EXPIRED');
  await phone.reconnect();
  await phone.restart();
  await phone.reconnect();
  expect([keysOf(phone.queue()), phone.toast()]).toEqual([[note], '']);

  phone.me.company.plan = 'active';
  phone.api.answers.startUpload = startUpload;
  await phone.reconnect();
  expect(keysOf(phone.applied)).toEqual([note]);
});

test('after a session runs out, its queue waits for that account and no other', async () => {
  const { phone, job } = await offlinePhone();
  const maker = phone.me;
  const keys = [await phone.move(job, 'shot'), await phone.record(job, 'Lockbox moved')];
  async function changeTo(me: typeof maker) {
    await phone.settle();
    phone.store.dispatch(signedOut());
    Object.assign(phone, { me }).api.network = () => 'up';
    phone.store.dispatch(signedIn());
    await phone.store.dispatch(openSession());
    expect(cachedReads(phone.store.getState())).toEqual([]);
    await phone.reconnect();
  }

  await changeTo(meAs('editor'));
  expect([phone.queue(), phone.applied]).toEqual([[], []]);
  await changeTo(maker);
  expect(keysOf(phone.applied)).toEqual(keys);
});

test('signing out leaves nothing on the device', async () => {
  const { phone, job } = await offlinePhone();
  const note = await phone.record(job, 'Lockbox moved');
  await phone.store.dispatch(signOut());
  await phone.settle();
  expect([await AsyncStorage.getAllKeys(), await recordings.find(note)]).toEqual([[], undefined]);
});

test('the snapshot has a bounded size, and keeps the jobs nearest to now', async () => {
  const jobs = Array.from({ length: 12 }, (_, index) =>
    aJob({
      accessNotes: 'x'.repeat(100_000),
      startAt: new Date(Date.now() + (11 - index) * 86_400_000).toISOString(),
    }),
  );
  const phone = await aPhone(jobs);
  phone.api.network = () => 'down';
  await phone.restart();
  const keptIds = cachedReads(phone.store.getState()).map(({ value }) => value.id);
  expect(keptIds.reverse()).toEqual(jobs.slice(-5).map(({ id }) => id));
});

test.each(['{"format":0,"me":7}', '{"form'])('the snapshot %s is ignored', async (saved) => {
  const phone = await aPhone([]);
  await AsyncStorage.setItem('dormer/snapshot', saved);
  await phone.restart();
  expect(phone.store.getState().session.me).toEqual(phone.me);
});
