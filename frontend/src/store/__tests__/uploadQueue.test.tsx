import { randomBytes, randomUUID } from 'node:crypto';
import { Refusal } from '@dormer/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { createFakeApi } from '../../../../test/support/fakeApi';
import { aJob, meAs, pipelineOf } from '../../../../test/support/records';
import { openApp } from '../../../jest/openApp';
import { identify } from '../session';
import { signedOut } from '../session.slice';
import { createStore } from '../store';
import { saveUnfinished, unfinishedOf } from '../unfinished';
import { cancelUploads, queueUploads, retryUploads, unpauseUploads } from '../uploadQueue';
import { isPaused, needsFile, uploadsAdded } from '../uploads.slice';

const MB = 2 ** 20;
const mockDisk = new Map<string, Buffer>();
const mockDeleted: string[] = [];
const mockReads: { offset: number; length: number }[] = [];

jest.mock('../../utils/backoff', () => ({ backoffMs: () => 0 }));
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: { uri: 'file:///cache/' } },
  File: function (uri: string) {
    const content = mockDisk.get(uri);
    const handle = {
      offset: 0,
      close() {},
      readBytes(length: number) {
        mockReads.push({ offset: handle.offset, length });
        return content.subarray(handle.offset, handle.offset + length);
      },
    };
    return {
      size: content?.length,
      exists: !!content,
      open: () => handle,
      delete: () => mockDeleted.push(uri),
    };
  },
}));

const target = { call: 'addFinal', jobId: randomUUID() } as const;

function onDisk(name: string, bytes: number, modifiedAt = 1) {
  const uri = `file:///cache/${randomUUID()}`;
  mockDisk.set(uri, randomBytes(bytes));
  return { name, bytes, uri, modifiedAt, contentType: '' };
}

let api, store, added;
const queue = () => store.getState().uploads;
const untilEmpty = () => waitFor(() => expect(queue()).toEqual([]));
const arrivedWhole = (file) => added.at(-1).content.equals(mockDisk.get(file.uri));

beforeEach(() => {
  added = [];
  api = createFakeApi({ addFinal: ({ fileKey }) => void added.push(api.uploads.get(fileKey)) });
  store = createStore({ api });
});

/** Sends two chunks of a file, and then loses the network. */
async function interrupt(file) {
  let chunks = 0;
  api.network = (name) => (name === 'sendChunk' && ++chunks > 2 ? 'down' : 'up');
  store.dispatch(queueUploads([file], target));
  await waitFor(() => expect(isPaused(queue()[0])).toBe(true));
  api.network = () => 'up';
  mockReads.length = 0;
}

test('files join the job in the order chosen, whichever arrives first', async () => {
  const files = [4 * MB, 10, 2 * MB, 10, 10].map((bytes, index) => onDisk(`${index}.jpg`, bytes));
  store.dispatch(queueUploads(files, target));
  store.dispatch(queueUploads(files, target));
  await untilEmpty();
  expect(added.map(({ name }) => name)).toEqual(files.map(({ name }) => name));
});

test('after a restart, a video goes on from the confirmed byte, a chunk at a time', async () => {
  const video = onDisk('tour.mp4', 4.5 * MB);
  await interrupt(video);
  expect(added).toEqual([]);

  const saved = JSON.stringify(queue());
  store = createStore({ api });
  store.dispatch(uploadsAdded(JSON.parse(saved)));
  store.dispatch(unpauseUploads());
  await untilEmpty();

  expect(mockReads).toEqual([
    { offset: 2 * MB, length: MB },
    { offset: 3 * MB, length: MB },
    { offset: 4 * MB, length: MB / 2 },
  ]);
  expect(arrivedWhole(video)).toBe(true);
});

test.each(['startUpload', 'sendChunk', 'completeUpload', 'addFinal'])(
  'a lost reply to %s doubles nothing',
  async (lost) => {
    const file = onDisk('a.jpg', 2.5 * MB);
    let calls = 0;
    api.network = (name) => (name === lost && ++calls === 1 ? 'reply lost' : 'up');
    store.dispatch(queueUploads([file], target));
    await waitFor(() => expect(queue().every(isPaused)).toBe(true));
    store.dispatch(unpauseUploads());
    await untilEmpty();
    expect([added.length, arrivedWhole(file)]).toEqual([1, true]);
  },
);

test('a file that has gone resumes when chosen again, but a new export of it starts afresh', async () => {
  const file = onDisk('a.tif', 3 * MB);
  await interrupt(file);
  const content = mockDisk.get(file.uri);
  mockDisk.set(file.uri, content.subarray(0, MB));
  store.dispatch(unpauseUploads());
  await waitFor(() => expect(needsFile(queue()[0])).toBe(true));

  const exportedAgain = onDisk('a.tif', 3 * MB, 2);
  store.dispatch(queueUploads([exportedAgain], target));
  await waitFor(() => expect(arrivedWhole(exportedAgain)).toBe(true));

  mockDisk.set(file.uri, content);
  mockReads.length = 0;
  store.dispatch(queueUploads([file], target));
  await untilEmpty();
  expect([mockReads.length, arrivedWhole(file)]).toEqual([1, true]);
});

test('a picker’s copy is deleted once it has arrived, and any other file is left alone', async () => {
  const [copy, original] = [
    onDisk('copy.jpg', 10),
    { ...onDisk('own.jpg', 10), uri: 'file:///own' },
  ];
  mockDisk.set(original.uri, randomBytes(10));
  mockDeleted.length = 0;
  store.dispatch(queueUploads([copy, original], target));
  await untilEmpty();
  expect(mockDeleted).toEqual([copy.uri]);
});

test('a file that the server finds damaged is sent again from its start', async () => {
  const file = onDisk('front.jpg', 10);
  const { addFinal } = api.answers;
  api.answers.addFinal = () => Promise.reject(new Refusal('UPLOAD_DAMAGED', 'Upload it afresh.'));
  store.dispatch(queueUploads([file], target));
  await waitFor(() => expect(queue()[0].problem).toBeDefined());
  for (const { content } of api.uploads.values()) content.fill(0);

  api.answers.addFinal = addFinal;
  store.dispatch(retryUploads(queue()));
  await untilEmpty();
  expect(arrivedWhole(file)).toBe(true);
});

test.each([
  ['this release', () => store.dispatch(saveUnfinished())],
  [
    '0.1.0',
    (me) => {
      const snapshot = { format: 1, me, reads: [], slices: unfinishedOf(store.getState()) };
      return AsyncStorage.setItem('dormer/snapshot', JSON.stringify(snapshot));
    },
  ],
])(
  'an upload that %s left unfinished is there once, however often the app opens',
  async (_, save) => {
    const me = meAs('editor');
    api.answers.getMe = () => me;
    await AsyncStorage.clear();
    await store.dispatch(identify());
    await interrupt(onDisk('tour.mp4', 4.5 * MB));
    await save(me);

    for (let openings = 0; openings < 2; openings++) {
      store = createStore({ api });
      await store.dispatch(identify());
      expect(queue()).toMatchObject([{ file: { name: 'tour.mp4' }, offset: 2 * MB }]);
    }
  },
);

test('a refused file says why, and holds up no other', async () => {
  const accept = api.answers.addFinal;
  api.answers.addFinal = jest
    .fn(accept)
    .mockRejectedValueOnce(new Refusal('UNSUPPORTED_FILE', 'Export it as JPEG.'));
  store.dispatch(queueUploads([onDisk('a.heic', 9), onDisk('b.jpg', 9)], target));
  await waitFor(() =>
    expect(queue()).toMatchObject([{ problem: { message: 'Export it as JPEG.' } }]),
  );
  expect(added).toMatchObject([{ name: 'b.jpg' }]);
});

test.each([
  ['cancelling', () => cancelUploads(queue())],
  ['signing out', signedOut],
])('%s stops an upload part way', async (_, stop) => {
  let chunks = 0;
  api.network = (name) => {
    if (name === 'sendChunk' && ++chunks === 2) store.dispatch(stop());
    return 'up';
  };
  store.dispatch(queueUploads([onDisk('tour.mp4', 9 * MB)], target));
  await untilEmpty();
  expect([chunks, added]).toEqual([2, []]);
});

test('a denied photo library explains the need, and an allowed one uploads', async () => {
  const [job, me, file] = [aJob({ stage: 'shot' }), meAs('owner'), onDisk('IMG_1.jpg', 9)];
  const addSource = jest.fn();
  openApp(`/jobs/${job.id}`, {
    getMe: () => me,
    getJob: () => job,
    getPipeline: () => pipelineOf([job]),
    addSource,
  });
  const picker = jest.mocked(ImagePicker);
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  fireEvent.press(await screen.findByText('Photo library'));
  expect(await screen.findByText(/needs your photo library/)).toBeOnTheScreen();
  expect(screen.getByText('Open settings')).toBeOnTheScreen();

  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: file.uri }] });
  fireEvent.press(screen.getByText('Photo library'));
  await waitFor(() => expect(addSource).toHaveBeenCalledTimes(1));
});
