import type { Actor } from '../../../test/support/actor';
import type { Studio } from '../../../test/support/studio';
import { eventually, refusalOf, testServer } from './support/server';

const server = testServer();

let studio: Studio;
beforeEach(async () => void (studio = await server.studio()));

const say = (by: Actor, body: string, threadId = 'general') =>
  by.call('sendMessage', { threadId, body });
const unreadOf = async (person: Actor) => (await person.call('countUnreadMessages')).count;

test('a message reaches the team at once, with its sender and time, as it was written', async () => {
  const { heard } = await server.listen(studio.owner);
  const job = await studio.book();
  const body = '<b>Gate’s open</b> 🏠\n100%; --';
  const message = await say(studio.editor, ` ${body}\n`, job.id.toUpperCase());

  expect(message).toMatchObject({ body, memberName: 'Edie Tran', sentAt: server.ctx.now() });
  expect((await studio.owner.call('listMessages', { threadId: job.id })).items).toEqual([message]);
  expect((await studio.owner.call('getJob', job)).updatedAt).toBe(job.updatedAt);
  await eventually(() =>
    expect(heard).toContainEqual({
      type: 'message.created',
      data: { threadId: job.id, messageId: message.id },
    }),
  );
});

test('the general thread comes first, then jobs’ threads by their latest message', async () => {
  const [first, second, silent] = [await studio.book(), await studio.book(), await studio.book()];
  for (const { id } of [first, second, first]) {
    server.passMinutes(1);
    await say(studio.photographer, 'Done here', id);
  }

  const page = await studio.owner.call('listThreads', { limit: 1 });
  const rest = await studio.owner.call('listThreads', { cursor: page.nextCursor });
  expect([...page.items, ...rest.items]).toMatchObject([
    { id: 'general', title: 'General', unread: 0, latest: null },
    { title: first.address, unread: 2, latest: { memberName: 'Pavel Reyes', body: 'Done here' } },
    { title: second.address, unread: 1 },
  ]);
  expect(await studio.owner.call('getThread', { threadId: silent.id })).toMatchObject({
    title: silent.address,
    latest: null,
  });
});

test('unread counts leave out what was read, one’s own, and what came before joining', async () => {
  const { owner, editor, photographer, hire } = studio;
  for (const body of ['One', 'Two', 'Three']) await say(editor, body);
  const newcomer = await hire('editor', 'Lee Park');
  for (const number of [2, 1]) await owner.call('markThreadRead', { threadId: 'general', number });
  const counts = () => Promise.all([owner, editor, photographer, newcomer].map(unreadOf));
  expect(await counts()).toEqual([1, 0, 3, 0]);

  await owner.call('markThreadRead', { threadId: 'general', number: 999 });
  await say(photographer, 'Four');
  expect(await counts()).toEqual([1, 1, 0, 1]);
});

test('messages sent at the same moment page back with none missed or repeated', async () => {
  const team = [studio.owner, studio.editor, studio.photographer];
  await Promise.all(Array.from({ length: 30 }, (_, index) => say(team[index % 3], `${index}`)));

  const seen = [];
  let cursor: string | undefined;
  do {
    const page = await studio.owner.call('listMessages', { threadId: 'general', limit: 7, cursor });
    seen.push(...page.items);
    cursor = page.nextCursor;
    await say(studio.editor, 'Meanwhile');
  } while (cursor);
  expect(seen.map(({ number }) => number)).toEqual(Array.from({ length: 30 }, (_, at) => 30 - at));
  expect(new Set(seen.map(({ body }) => body)).size).toBe(30);
});

test('each company has a general thread of its own, which outlasts a member', async () => {
  const rival = await server.studio();
  await say(studio.editor, 'Goodbye');
  await studio.owner.call('removeMember', { id: studio.editor.id });

  const general = async ({ owner }: Studio) =>
    (await owner.call('listMessages', { threadId: 'general' })).items;
  expect(await general(studio)).toMatchObject([{ memberName: 'Edie Tran' }]);
  expect([await general(rival), await unreadOf(rival.owner)]).toEqual([[], 0]);
});

test.each([
  ['  \n', 'general', 'INVALID_INPUT'],
  ['x'.repeat(4001), 'general', 'INVALID_INPUT'],
  ['Hello', 'random', 'INVALID_INPUT'],
  ['Hello', crypto.randomUUID(), 'NOT_FOUND'],
])('a blank, overlong or misdirected message is refused (%#)', async (body, threadId, code) => {
  expect((await refusalOf(say(studio.owner, body, threadId))).code).toBe(code);
});
