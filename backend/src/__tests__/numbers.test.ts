import { addMinutes } from '@dormer/domain';
import { costing, draftInvoice, paidInvoice, sentInvoice } from '../../../test/support/invoices';
import type { Studio } from '../../../test/support/studio';
import { asCompany } from '../services/caller.service';
import { getJob } from '../services/job.service';
import { ownerMoney } from '../services/numbers.service';
import { recordMove } from '../services/stage.service';
import { testServer } from './support/server';

const server = testServer();
let studio: Studio;
beforeEach(async () => {
  studio = await server.studio();
  await studio.owner.call('updateCompany', {
    revenueGoalYear: 2027,
    revenueGoalAmount: 12_000_000,
  });
});

const inCompany = () => asCompany(server.ctx, studio.company.id);

test('with 30,000 of 120,000 paid in April, 10,000 a month is needed', async () => {
  server.setTime('2027-04-30T23:30:00-04:00');
  await paidInvoice(studio, costing(3_000_000));
  await sentInvoice(studio);
  expect(await studio.owner.call('getGoal')).toMatchObject({
    goal: 12_000_000,
    paid: 3_000_000,
    monthsLeft: 9,
    neededPerMonth: 1_000_000,
    paidByDay: [{ day: '2027-04-30', total: 3_000_000 }],
  });
});

test('the company’s day of payment decides the year, and a goal lasts one year', async () => {
  await paidInvoice(studio, costing(100), '2027-01-01T04:59:59Z');
  await paidInvoice(studio, costing(20), '2027-01-01T05:00:00Z');
  await paidInvoice(studio, costing(3), '2027-01-01');
  expect((await studio.owner.call('getGoal')).paid).toBe(23);

  server.setTime('2028-01-01T05:00:00Z');
  expect(await studio.owner.call('getGoal')).toMatchObject({ goal: null, paid: 0, monthsLeft: 12 });
});

test.each([{}, { revenueGoalYear: null }])(
  'a goal set with %j is for this year alone',
  async (year) => {
    const goalOn = async (at: string) => {
      server.setTime(at);
      return (await studio.owner.call('getGoal')).goal;
    };
    server.setTime('2028-12-31T23:00:00-05:00');
    await studio.owner.call('updateCompany', { ...year, revenueGoalAmount: 500 });
    expect(await goalOn('2028-12-31T23:59:00-05:00')).toBe(500);
    expect(await goalOn('2029-01-01T00:00:00-05:00')).toBeNull();
  },
);

test('the briefing’s money is yesterday’s payments, what is overdue and the goal', async () => {
  await paidInvoice(studio, costing(500), '2027-05-31');
  await paidInvoice(studio, costing(70), '2027-05-30');
  await sentInvoice(studio, { ...costing(900), dueAt: '2027-05-31' });
  await sentInvoice(studio, { dueAt: '2027-06-01' });
  await draftInvoice(studio, { dueAt: '2027-05-01' });
  expect(await ownerMoney(await inCompany(), '2027-06-01')).toMatchObject({
    paidYesterday: { count: 1, total: 500 },
    overdue: { count: 1, total: 900 },
    paidThisYear: 570,
  });
  expect((await studio.owner.call('getUnpaid')).outstanding).toEqual({ count: 2, total: 20_900 });
});

test('services and clients are ranked by what was paid this year', async () => {
  const tobin = await studio.addClient('Tobin Vale');
  const lines = [
    { label: 'Video', qty: 2, unit: 35_000 },
    { label: 'Photos', qty: 1, unit: 20_000 },
    { label: 'Discount', qty: 1, unit: -5000 },
  ];
  await paidInvoice(studio, { id: (await studio.book({ clientId: tobin.id })).id, lines });
  await paidInvoice(studio);
  await paidInvoice(studio, costing(900_000), '2026-12-31');
  expect(await studio.owner.call('getYearNumbers')).toMatchObject({
    services: [
      { label: 'Video', count: 2, total: 70_000 },
      { label: 'Photos', count: 2, total: 40_000 },
    ],
    clients: [
      { name: 'Tobin Vale', total: 85_000 },
      { name: 'Mara Quinn', total: 20_000 },
    ],
    turnaround: { jobs: 0, medianMinutes: null },
  });
});

test('the time from shoot to delivery is a median', async () => {
  const ctx = await inCompany();
  for (const hours of [10, 24, 200]) {
    const job = await getJob(ctx, (await studio.book()).id);
    await recordMove(
      { ...ctx, now: () => addMinutes(job.endAt, hours * 60) },
      job,
      'delivered',
      null,
    );
  }
  server.setTime('2027-07-01T12:00:00Z');
  const { turnaround } = await studio.owner.call('getYearNumbers');
  expect(turnaround).toEqual({ jobs: 3, withinOneDay: 2, medianMinutes: 24 * 60 });
});
