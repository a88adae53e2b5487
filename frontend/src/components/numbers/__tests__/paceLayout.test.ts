import { addDays, sum } from '@dormer/domain';
import fc from 'fast-check';
import { paceLayout } from '../paceLayout';

test('on any day, both lines stay inside the axes, which have short labels that fit', () => {
  fc.assert(
    fc.property(
      fc.option(fc.nat(1e11)),
      fc.array(fc.nat(1e8), { minLength: 1, maxLength: 365, size: 'max' }),
      fc.constantFrom('month' as const, 'year' as const),
      (goal, totals, until) => {
        const paidByDay = totals.map((total, at) => ({ day: addDays('2027-01-01', at), total }));
        const figures = { goal, paidByDay, paid: sum(totals), today: paidByDay.at(-1).day };
        const chart = paceLayout(figures, { until, room: 5, decimals: 2 });

        expect(chart.paidLine.at(-2)).toEqual([totals.length, figures.paid]);
        expect(totals.length).toBeLessThanOrEqual(chart.days);
        expect(Math.max(figures.paid, chart.target)).toBeLessThanOrEqual(chart.top);
        expect(chart.dayTicks.length).toBeLessThanOrEqual(5);
        for (const { label } of chart.amountTicks) expect(label).toMatch(/^[\d.]{1,3}[kMB]?$/);
      },
    ),
  );
});
