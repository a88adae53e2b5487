import { addDays, instantAt } from '@dormer/domain';
import { assignEdit } from '../../../test/support/edits';
import { costing, paidInvoice, sentInvoice } from '../../../test/support/invoices';
import type { Studio } from '../../../test/support/studio';
import { productionAdapters } from '../adapters/production';
import { openContext } from '../backend';
import { briefingsCommand } from '../commands/briefings.command';
import { queueBriefings, sendDueBriefings } from '../services/briefingRun.service';
import { testServer } from './support/server';

const server = testServer();
let studio: Studio;
beforeEach(async () => {
  await server.ctx.db.updateTable('companies').set({ plan: 'expired' }).execute();
  studio = await server.studio();
});

const DAY = '2027-06-02';
const at = (time: string, day = DAY) => instantAt(day, time, 'America/New_York');
const briefingsOf = async (person: Studio['owner']) =>
  (await person.call('listNotifications')).items.filter(({ kind }) => kind === 'briefing');
const mailedTo = ({ email }) =>
  server.mail.to(email).filter(({ subject }) => subject.includes('briefing'));

async function runAt(time: string) {
  server.setTime(at(time));
  await server.runScheduled('queue_briefings');
  await server.work();
}

test('with the app closed at 07:00, a photographer finds one notification and the route at 07:30', async () => {
  const { photographer, book } = studio;
  await photographer.call('updateMember', {
    id: photographer.id,
    homeBase: { lat: 40.6, lng: -74 },
  });
  await book({ address: '2 Elm St', startAt: at('13:00'), lat: 40.9, lng: -74 });
  await book({
    address: '1 Oak St',
    startAt: at('09:00'),
    lat: 40.7,
    lng: -74,
    accessNotes: 'Lockbox 4471',
  });
  const { id, updatedAt } = await book({ startAt: at('11:00') });
  await studio.owner.call('moveJob', { id, updatedAt, to: 'cancelled' });

  await runAt('06:45');
  expect(await briefingsOf(photographer)).toEqual([]);
  for (const time of ['07:00', '07:15', '07:30']) await runAt(time);

  const body = [
    'Your route: 2 shoots',
    '9:00 AM, 1 Oak St. Leave by 8:42 AM, about 18 min drive',
    '1:00 PM, 2 Elm St. Leave by 12:31 PM, about 29 min drive',
  ].join('\n');
  expect(await briefingsOf(photographer)).toMatchObject([
    { title: 'Your briefing for Wed, Jun 2', body, path: '/briefing', createdAt: at('07:00') },
  ]);
  expect(mailedTo(photographer)).toHaveLength(1);
  expect(await photographer.call('getBriefing')).toEqual({
    day: DAY,
    edits: [],
    route: [
      expect.objectContaining({
        accessNotes: 'Lockbox 4471',
        leg: { driveMin: 18, leaveBy: at('08:42'), shortByMin: 0 },
      }),
      expect.objectContaining({ address: '2 Elm St' }),
    ],
  });
});

test('an editor gets what is due and overdue, and an owner who shoots and edits gets it all in one', async () => {
  const { owner, editor, book } = studio;
  await owner.call('updateCompany', { revenueGoalYear: 2027, revenueGoalAmount: 120_000 });
  const { id } = await book({
    address: '1 Oak St',
    startAt: at('09:00'),
    photographerId: owner.id,
  });
  await book({ startAt: at('09:00'), photographerId: null });
  await assignEdit(studio, server, { id, deadline: at('17:00'), editorId: owner.id });
  await assignEdit(studio, server, { id, deadline: at('15:00') });
  await assignEdit(studio, server, { id, deadline: at('18:00', '2027-06-01') });
  await assignEdit(studio, server, { id, deadline: at('00:00', '2027-06-03') });
  const declined = await assignEdit(studio, server, { id, deadline: at('12:00', '2027-06-04') });
  await editor.call('declineTask', { id: declined.id, reason: 'Away' });
  await paidInvoice(studio, costing(30_000), '2027-06-01');
  await sentInvoice(studio, { dueAt: '2027-06-01' });

  await runAt('07:00');
  const linesOf = async (person) => (await briefingsOf(person)).map(({ body }) => body.split('\n'));
  expect(await linesOf(editor)).toEqual([
    [
      'Your edits: 2 due',
      '1 Oak St, overdue since Tue, Jun 1, 6:00 PM EDT',
      '1 Oak St, by 3:00 PM EDT',
    ],
  ]);
  expect(await linesOf(owner)).toEqual([
    [
      'Your route: 1 shoot',
      '9:00 AM, 1 Oak St. Drive time unknown',
      'Your edits: 1 due',
      '1 Oak St, by 5:00 PM EDT',
      'The company: 2 shoots today, 1 with no photographer',
      '2 edits due, 1 overdue, 1 unassigned',
      '$300.00 paid yesterday, $200.00 overdue',
      '$300.00 paid this year, 25% of the goal',
    ],
  ]);
  expect(await editor.call('getBriefing')).not.toHaveProperty('numbers');
});

test('whoever has nothing at 07:00 is skipped for the day', async () => {
  await studio.owner.call('updateCompany', { revenueGoalYear: 2027, revenueGoalAmount: 120_000 });
  await runAt('07:00');
  await studio.book({ startAt: at('15:00') });
  await runAt('09:00');
  for (const role of ['owner', 'photographer', 'editor'])
    expect(await briefingsOf(studio[role])).toEqual([]);
  expect((await studio.photographer.call('getBriefing')).route).toHaveLength(1);
});

test.each([
  ['11:59', 'Sent 2 briefings.'],
  ['12:00', 'Sent 0 briefings.'],
])('for briefings missed at 07:00, the operator’s command at %s says: %s', async (time, line) => {
  await studio.book({ startAt: at('15:00') });
  server.setTime(at(time));
  expect(await briefingsCommand.run(server.ctx, [])).toBe(line);
  expect(await briefingsCommand.run(server.ctx, [])).toBe('Sent 0 briefings.');
});

test('with notifications off, the briefing only goes to the inbox', async () => {
  const { photographer } = studio;
  await photographer.call('updateMember', { id: photographer.id, pushEnabled: false });
  await studio.book({ startAt: at('15:00') });
  await runAt('07:00');
  expect(await briefingsOf(photographer)).toHaveLength(1);
  expect([photographer, studio.owner].map((person) => mailedTo(person).length)).toEqual([0, 1]);
});

test('each company is briefed at its own 07:00, and none after its trial', async () => {
  const [western, lapsed] = [
    await server.studio({ timeZone: 'America/Denver' }),
    await server.studio(),
  ];
  const studios = [studio, western, lapsed];
  for (const { book } of studios) await book({ startAt: at('15:00') });
  await server.ctx.db
    .updateTable('companies')
    .set({ plan: 'trial', trialEndsAt: at('06:00') })
    .where('id', '=', lapsed.company.id)
    .execute();

  for (const time of ['07:00', '08:00', '09:00']) await runAt(time);
  const sent = await Promise.all(studios.map(({ photographer }) => briefingsOf(photographer)));
  expect(sent).toMatchObject([[{ createdAt: at('07:00') }], [{ createdAt: at('09:00') }], []]);
});

test.each(['2027-03-14', '2027-11-07'])(
  'two servers send each member one briefing a day at 07:00, across the clock change of %s',
  async (change) => {
    const days = [-1, 0, 1].map((offset) => addDays(change, offset));
    server.setTime(at('00:00', days[0]));
    for (const day of days) {
      const { id } = await studio.book({ startAt: at('10:00', day) });
      await assignEdit(studio, server, { id, deadline: at('17:00', day) });
    }
    const { settings } = server.ctx;
    const clock = () => Date.parse(server.ctx.now());
    const second = openContext(settings, { ...productionAdapters(settings), clock });

    for (; server.ctx.now() < at('23:59', days[2]); server.passMinutes(15)) {
      await Promise.all(
        [server.ctx, second].flatMap((ctx) => [queueBriefings(ctx), sendDueBriefings(ctx)]),
      );
    }
    await second.db.destroy();
    await server.work();

    for (const person of [studio.owner, studio.photographer, studio.editor]) {
      const times = (await briefingsOf(person)).map(({ createdAt }) => createdAt);
      expect(times.reverse()).toEqual(days.map((day) => at('07:00', day)));
      expect(mailedTo(person)).toHaveLength(3);
    }
  },
);
