import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { isTransient, problemOf, unwrap, type CallName } from '@dormer/domain';
import type { Actor } from '../../support/actor';
import { freshEmail, type Studio } from '../../support/studio';

const MAX_TRIES = 240;
const MAX_ROUNDS = 45;

/** Tries again through faults, as the app does. */
async function insist<T>(attempt: () => Promise<T>, tries = MAX_TRIES): Promise<T> {
  try {
    return await attempt();
  } catch (error) {
    if (tries === 0 || !isTransient(problemOf(error))) throw error;
    await pause(250);
    return insist(attempt, tries - 1);
  }
}

function callOnce(person: Actor, name: CallName, input: object) {
  const key = randomUUID();
  return insist(async () =>
    unwrap((await person.send(name, input).set('Idempotency-Key', key).timeout(15_000)).body),
  );
}

/** A steady mix of work, until `finish`. It records each write that the server acknowledged. */
export function startLoad({ owner, photographer, client, service }: Studio, photo: Buffer) {
  const acknowledged = { jobs: [], files: [], messages: [], invited: [] };
  let isRunning = true;

  async function round(number: number) {
    const job = await callOnce(owner, 'createJob', {
      clientId: client.id,
      serviceIds: [service.id],
      address: `${number} Load St`,
      startAt: new Date(Date.now() + (number + 24) * 7_200_000).toISOString(),
    });
    acknowledged.jobs.push(
      (
        await callOnce(photographer, 'moveJob', {
          id: job.id,
          updatedAt: job.updatedAt,
          to: 'shot',
        })
      ).id,
    );
    acknowledged.messages.push(
      (
        await callOnce(photographer, 'sendMessage', {
          threadId: 'general',
          body: `Round ${number}`,
        })
      ).id,
    );
    acknowledged.invited.push(
      (await callOnce(owner, 'createInvite', { role: 'editor', email: freshEmail('Lee') })).email,
    );
    const fileKey = await insist(() => owner.upload('front.jpg', photo));
    acknowledged.files.push((await callOnce(owner, 'addFinal', { id: job.id, fileKey })).id);
  }

  const rounds = (async () => {
    const begun = [];
    for (let number = 1; isRunning && number <= MAX_ROUNDS; number++) {
      begun.push(round(number));
      await pause(1000);
    }
    await Promise.all(begun);
  })();

  return {
    async finish() {
      isRunning = false;
      await rounds;
      return acknowledged;
    },
  };
}
