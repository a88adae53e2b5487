import { STAGE_LABELS } from '@dormer/domain';
import { aJob } from '../../../../../test/support/records';
import { workOrder } from '../workOrder';

const shown = (job, memberId, hasSources = false) =>
  workOrder({ ...aJob(), lat: null, photographerId: 'pavel', ...job }, memberId, hasSources)
    .map(({ part, isQuiet }) => (isQuiet ? `(${part})` : part))
    .join(' ');

test('a job leads with what its stage waits for from the one who looks', () => {
  expect(shown({ stage: 'pending' }, 'pavel')).toMatch(/^voice \(pin\) \(reels\) \(sources\)/);
  expect(shown({ stage: 'pending' }, 'olive')).toBe(
    '(voice) (pin) (reels) (sources) (edits) (finals) (invoice)',
  );
  expect(shown({ stage: 'shot' }, 'pavel')).toMatch(/^edits sources voice \(/);
  expect(shown({ stage: 'edited' }, 'olive')).toMatch(/^invoice \(/);
});

test.each(Object.keys(STAGE_LABELS))('an empty %s job still offers every part', (stage) => {
  expect(shown({ stage }, 'pavel').split(' ')).toHaveLength(7);
});

test.each(Object.keys(STAGE_LABELS))('whatever a %s job holds is shown in full', (stage) => {
  const held = { voiceNotes: [{}], reelScripts: [{}], editTasks: [{}], files: [{}], invoice: {} };
  expect(shown({ ...held, stage, lat: 40 }, 'olive', true)).toMatch(/^\w+( \w+){6}$/);
});
