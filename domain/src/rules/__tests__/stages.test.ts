import { moveProblem, PIPELINE_STAGES, readinessProblem, stage } from '../..';

const allowedFor = (role, from) => stage.options.filter((to) => !moveProblem(role, from, to));

test.each(PIPELINE_STAGES.map((from, index) => [from, index] as const))(
  'from %s, crew go one forward, and an owner also back or to cancelled',
  (from, index) => {
    const forward = PIPELINE_STAGES.slice(index + 1, index + 2);
    expect(allowedFor('photographer', from)).toEqual(forward);
    expect(allowedFor('editor', from)).toEqual(forward);
    expect(allowedFor('owner', from)).toEqual([
      ...PIPELINE_STAGES.slice(0, index),
      ...forward,
      'cancelled',
    ]);
  },
);

test('each stage asks for its own piece of progress', () => {
  const codes = (progress) =>
    PIPELINE_STAGES.map((to) => readinessProblem(to, progress)?.code ?? 'ok');
  expect(codes({ hasOpenEdits: true, hasSentInvoice: false, hasPublishedFiles: false })).toEqual([
    'ok',
    'ok',
    'EDITS_NOT_DONE',
    'INVOICE_NOT_SENT',
    'NOTHING_PUBLISHED',
  ]);
  expect(codes({ hasOpenEdits: false, hasSentInvoice: true, hasPublishedFiles: true })).toEqual(
    Array(5).fill('ok'),
  );
});
