import fc from 'fast-check';
import { aJob } from '../../../../test/support/records';
import { saveSnapshot } from '../snapshot';
import { touch } from './fieldDay';
import { aPhone } from './phone';

const fate = fc.constantFrom('up', 'up', 'up', 'down', 'reply lost');
const step = fc.record({
  act: fc.constantFrom('move', 'move', 'note', 'edit elsewhere', 'signal', 'cut', 'wait', 'kill'),
  job: fc.nat(1),
  fates: fc.array(fate, { minLength: 1 }),
  lifeLeft: fc.nat(25),
});

test('through lost replies, restarts and others’ edits, no change is lost or doubled', async () => {
  const day = fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
    const jobs = [aJob(), aJob()];
    const phone = await aPhone(jobs);
    const made = [];
    // `sqft` counts other people's edits, so a move records how many of them its maker had seen.
    const editsAtArrival = new Map();
    const { moveJob } = phone.api.answers;
    phone.api.answers.moveJob = (input, options) => {
      editsAtArrival.set(options.idempotencyKey, jobs.find(({ id }) => id === input.id).sqft);
      return moveJob(input, options);
    };

    for (const [index, { act, fates, lifeLeft, ...chosen }] of steps.entries()) {
      const job = jobs[chosen.job];
      const { stage, sqft: editsSeen } = phone.shows(job);
      const sound = `Note ${index}`;
      let calls = 0;
      const patchy = () => fates[calls++ % fates.length];

      if (act === 'move') {
        const key = await phone.move(job, stage === 'shot' ? 'pending' : 'shot');
        made.push({ key, job, editsSeen });
      }
      if (act === 'note') made.push({ key: await phone.record(job, sound), sound });
      if (act === 'edit elsewhere') touch(job).sqft += 1;
      if (act === 'cut') phone.api.network = () => 'down';
      if (act === 'wait') await phone.settle();
      if (act === 'signal') await phone.reconnect(patchy);
      if (act === 'kill') {
        await phone.store.dispatch(saveSnapshot());
        phone.dieAfter(lifeLeft);
        await phone.reconnect(patchy);
        await phone.restart();
      }
    }
    await phone.reconnect();
    await phone.reconnect();

    const arrival = ({ key }) => phone.applied.find((each) => each.key === key);
    expect(phone.applied.map(({ key }) => key)).toEqual(made.filter(arrival).map(({ key }) => key));
    expect(phone.queue().filter(({ refusal }) => refusal?.code !== 'JOB_CHANGED')).toEqual([]);

    for (const note of made.filter(({ sound }) => sound))
      expect(String(phone.api.uploads.get(arrival(note)?.fileKey)?.content)).toBe(note.sound);

    for (const job of jobs) {
      let followsConflict = false;
      for (const move of made.filter((each) => each.job === job)) {
        // A move fails only by meeting an edit that it had not seen, or by following one that did.
        const wasSent = editsAtArrival.has(move.key);
        const isStale = wasSent && editsAtArrival.get(move.key) !== move.editsSeen;
        expect(arrival(move) ? !isStale : isStale || followsConflict).toBe(true);
        followsConflict = !arrival(move);
      }
      expect(phone.shows(job)).toEqual(job);
    }
  });
  await fc.assert(day, { numRuns: 60 });
}, 60_000);
