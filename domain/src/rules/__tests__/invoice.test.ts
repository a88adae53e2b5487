import fc from 'fast-check';
import { addDays, invoiceDraft, invoiceTotals, MAX_AMOUNT, reminderDue } from '../..';

const line = (unit: number, qty = 1) => ({ label: 'Photos', qty, unit });

test.each([
  ['half a cent rounds up, where floating point would not', [line(18_000)], 9.975, 1796, 19_796],
  ['tax is applied once, not line by line', Array(3).fill(line(14_900)), 8.25, 3688, 48_388],
  ['yen have no decimals to round to', [line(25_005)], 10, 2501, 27_506],
  ['a discount comes off before tax', [line(10_000, 2), line(-5000)], 10, 1500, 16_500],
])('%s', (_, lines, percent, tax, total) => {
  expect(invoiceTotals(lines, percent)).toMatchObject({ tax, total });
});

test('totals agree with exact arithmetic, up to the largest invoice', () => {
  const unit = fc.oneof(fc.integer({ min: -500, max: 50_000 }), fc.nat(MAX_AMOUNT / 50));
  const anyLines = fc
    .array(fc.tuple(unit, fc.integer({ min: 1, max: 5 })).map((pair) => line(...pair)))
    .filter((lines) => invoiceDraft.shape.lines.safeParse(lines).success);

  fc.assert(
    fc.property(anyLines, fc.nat(99), fc.stringMatching(/^\d{3}$/), (lines, whole, decimals) => {
      const subtotal = lines.reduce((all, each) => all + BigInt(each.qty) * BigInt(each.unit), 0n);
      // As on paper: multiply, move the point five places, and look at the first digit after it.
      const digits = String(subtotal * BigInt(`${whole}${decimals}`)).padStart(6, '0');
      const tax = BigInt(digits.slice(0, -5)) + (digits.at(-5) >= '5' ? 1n : 0n);

      const totals = invoiceTotals(lines, Number(`${whole}.${decimals}`));
      expect([totals.subtotal, totals.tax, totals.total].map(BigInt)).toEqual([
        subtotal,
        tax,
        subtotal + tax,
      ]);
    }),
    { numRuns: 1000 },
  );
});

test('whenever runs happen, each reminder goes at most once, and none before its day', () => {
  const dueAt = '2027-06-15';
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -3, max: 12 })), (runs) => {
      const invoice = { state: 'sent' as const, dueAt, nextReminderOn: dueAt };
      const sent = [];
      for (const late of runs.sort((a, b) => a - b)) {
        const due = reminderDue(invoice, addDays(dueAt, late));
        if (due) sent.push(due.daysAfterDue);
        Object.assign(invoice, due);
      }
      const reached = runs.flatMap((late) => [7, 3, 0].find((days) => days <= late) ?? []);
      expect(sent).toEqual([...new Set(reached)]);
    }),
  );
});
