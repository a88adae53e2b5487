import type { Studio } from '../../../test/support/studio';
import { clearOldBriefings, sendDueBriefings } from '../services/briefingRun.service';
import { clearOldNotifications } from '../services/inbox.service';
import { eventually, refusalOf, testServer } from './support/server';

const server = testServer();
let studio: Studio;
beforeEach(async () => void (studio = await server.studio()));

const unreadOf = async (person: Studio['owner']) =>
  (await person.call('countUnreadNotifications')).count;

test('the inbox pages from the newest, and each notification opens its job', async () => {
  const { photographer, book } = studio;
  const jobs = [await book(), await book(), await book()];
  const first = await photographer.call('listNotifications', { limit: 2 });
  const second = await photographer.call('listNotifications', { cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ path }) => path)).toEqual(
    jobs.reverse().map(({ id }) => `/jobs/${id}`),
  );
  expect(second.nextCursor).toBeNull();
});

test('reading is personal, and reaches the reader’s other devices', async () => {
  const { owner, photographer, book } = studio;
  const colleague = await studio.hire('photographer', 'Zoe Park');
  for (const { id } of [photographer, photographer, colleague]) await book({ photographerId: id });
  const [{ id }] = (await photographer.call('listNotifications')).items;
  const { heard } = await server.listen(photographer);

  for (const name of ['getNotification', 'markNotificationRead'])
    expect((await refusalOf(owner.call(name, { id }))).code).toBe('NOT_FOUND');
  await photographer.call('markNotificationRead', { id });
  expect(await unreadOf(photographer)).toBe(1);
  await photographer.call('markInboxRead');
  expect([await unreadOf(photographer), await unreadOf(colleague)]).toEqual([0, 1]);
  await eventually(() => expect(heard).toContainEqual({ type: 'notification.read', data: {} }));
});

test('only what cannot wait is also sent by e-mail', async () => {
  const { owner, photographer, book } = studio;
  await book({ accessNotes: 'Lockbox 4471' });
  await photographer.call('addTimeOff', {
    memberId: photographer.id,
    firstDay: '2027-08-02',
    lastDay: '2027-08-02',
  });
  await server.work();

  expect([await unreadOf(owner), server.mail.to(owner.email)]).toEqual([1, []]);
  expect(server.mail.to(photographer.email)).toMatchObject([
    { subject: 'New shoot for you', text: expect.not.stringContaining('Lockbox') },
  ]);
});

test('notifications are kept for 90 days, and the record of who was briefed for 7', async () => {
  await studio.book();
  await sendDueBriefings(server.ctx);
  async function keptOn(day: string) {
    server.setTime(`${day}T12:00:00Z`);
    await Promise.all([clearOldNotifications(server.ctx), clearOldBriefings(server.ctx)]);
    const briefed = await server.ctx.db.selectFrom('briefings').selectAll().execute();
    return [await unreadOf(studio.photographer), briefed.length > 0];
  }

  expect(await keptOn('2027-06-08')).toEqual([1, true]);
  expect(await keptOn('2027-08-30')).toEqual([1, false]);
  expect(await keptOn('2027-08-31')).toEqual([0, false]);
});
