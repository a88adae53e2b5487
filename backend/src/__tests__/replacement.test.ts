import { publishedJob } from '../../../test/support/delivery';
import { addFinal } from '../../../test/support/media';
import type { Studio } from '../../../test/support/studio';
import { testServer } from './support/server';

const server = testServer();
let studio: Studio;
let id: string, front: string, kitchen: string, yard: string;
beforeEach(async () => {
  studio = await server.studio();
  const job = await publishedJob(studio, server.work, [
    ['front.jpg'],
    ['kitchen.jpg'],
    ['yard.jpg'],
  ]);
  id = job.id;
  [front, kitchen, yard] = job.fileIds;
});

const act = (call, input = {}) => studio.owner.call(call, { id, ...input });
const publish = (fileIds?: string[]) => act('publishFiles', { fileIds, replaceRevised: true });
const gallery = () => studio.client.call('getPortalJob', { id });
const seen = async () => (await gallery()).files.map((file) => file.id);

async function ask(fileId: string) {
  await studio.client.call('askForRevision', { id, fileId, notes: 'No kettle' });
  const { editTasks } = await studio.owner.call('getJob', { id });
  return editTasks.find((task) => task.revisionFileId === fileId && task.state !== 'done').id;
}

async function upload(taskId: string, name = 'kitchen.jpg') {
  const final = await addFinal(studio.owner, id, name, undefined, taskId);
  await server.work();
  return final.id;
}

async function changeMails() {
  await server.work();
  return server.mail.to(studio.client.email, /Your change/);
}

test('a revised photo takes the old one’s place and the cover, and the client is told once', async () => {
  await act('arrangeGallery', { coverId: kitchen });
  const fix = await upload(await ask(kitchen), 'kitchen-v2.jpg');
  expect(await publish([fix])).toEqual({ published: 1, notReady: 0, mailed: true });
  expect(await seen()).toEqual([front, fix, yard]);
  expect((await gallery()).coverId).toBe(fix);

  await act('unpublishFiles');
  await publish();
  expect(await seen()).toEqual([front, fix, yard]);
  expect(await changeMails()).toMatchObject([{ text: expect.stringContaining('kitchen-v2.jpg') }]);
});

test('without the flag, a revised photo is only added', async () => {
  const fix = await upload(await ask(kitchen));
  await act('publishFiles');
  expect(await seen()).toEqual([front, kitchen, yard, fix]);
  expect(await changeMails()).toEqual([]);
});

test('a replaced photo comes back only by name, even once its replacement is deleted', async () => {
  const fix = await upload(await ask(kitchen));
  await publish();
  await act('removeFinals', { fileIds: [fix] });
  await act('publishFiles');
  expect(await seen()).toEqual([front, yard]);
  await publish([kitchen]);
  expect(await seen()).toEqual([front, kitchen, yard]);
});

test('of a revision’s finals, the last with the photo’s name replaces it and other names are added', async () => {
  const task = await ask(kitchen);
  const pantry = await upload(task, 'pantry.jpg');
  await upload(task);
  const second = await upload(task);
  expect(await publish()).toMatchObject({ published: 4 });
  expect(await seen()).toEqual([front, second, yard, pantry]);

  const hall = await upload(task, 'hall.jpg');
  expect(await publish()).toMatchObject({ mailed: false });
  const third = await upload(task);
  await publish();
  expect(await seen()).toEqual([front, third, yard, pantry, hall]);
});

test('a replacement is replaced in its turn', async () => {
  const first = await upload(await ask(kitchen));
  await publish();
  const second = await upload(await ask(first), 'kitchen-v3.jpg');
  await publish();
  await act('removeFinals', { fileIds: [first] });
  await publish();
  expect(await seen()).toEqual([front, second, yard]);
  expect(await changeMails()).toHaveLength(2);
});

test('two revisions of one photo that are published together leave the later', async () => {
  const task = await ask(kitchen);
  await act('updateTask', { id: task, editorId: studio.editor.id });
  await upload(task, 'a.jpg');
  await act('completeTask', { id: task });
  const later = await upload(await ask(kitchen), 'b.jpg');
  await publish();
  expect(await seen()).toEqual([front, later, yard]);
});

test('a hidden original gives up its place, and a deleted one’s revision goes last', async () => {
  const newFront = await upload(await ask(front), 'front.jpg');
  const newKitchen = await upload(await ask(kitchen));
  await act('unpublishFiles', { fileIds: [front] });
  await act('removeFinals', { fileIds: [kitchen] });
  await publish();
  expect(await seen()).toEqual([newFront, yard, newKitchen]);
  expect(await changeMails()).toMatchObject([
    { text: expect.stringContaining('front.jpg, kitchen.jpg') },
  ]);
});
