import { addMinutes, GENERAL_THREAD } from '@dormer/domain';
import type { MemberContext } from '../../backend/src/context';
import { sendMessage } from '../../backend/src/services/message.service';
import { addVoiceNote } from '../../backend/src/services/voiceNote.service';
import { chimes } from './chimes';
import { after, cycle, type Demo } from './demo';
import { upload } from './upload';

type Speaker = 'owner' | 'photographer' | 'editor';

const GENERAL: [hoursAgo: number, Speaker, string][] = [
  [50, 'owner', 'Twilight shoots are picking up. Tell me which evenings you cannot do.'],
  [49, 'photographer', 'Any evening but Thursday works for me.'],
  [
    27,
    'editor',
    'The new window-pull preset is ready. Five brackets give it the most to work with.',
  ],
  [26, 'owner', 'The last two galleries looked great. Both agents have already booked again.'],
  [3, 'photographer', 'The spare drone battery is charged and back on the office shelf.'],
  [1, 'editor', 'I have room for one more rush edit today.'],
];

const ON_JOBS: [Speaker, string][][] = [
  [
    ['photographer', 'Bins were stuck in the driveway. Can they come out of the front shot?'],
    ['editor', 'No problem. I will swap the sky too.'],
  ],
  [
    ['owner', 'The agent wants the kitchen as the lead photo.'],
    ['photographer', 'Got it from three angles. The one from the pantry door is the best.'],
    ['editor', 'I will put that one first.'],
  ],
  [
    [
      'photographer',
      'The back bedroom was still being painted, so I left it out. See my voice note.',
    ],
  ],
];

async function recordNote(ctx: MemberContext, jobId: string, seconds: number) {
  const fileKey = await upload(ctx, 'note.wav', chimes(seconds));
  await addVoiceNote(ctx, { id: jobId, fileKey, seconds });
}

export async function seedTalk({ owner, photographers, editors, jobs }: Demo) {
  const cast = { owner, photographer: cycle(photographers, 0), editor: cycle(editors, 0) };
  for (const [hoursAgo, speaker, body] of GENERAL) {
    const then = addMinutes(owner.now(), -60 * hoursAgo);
    await sendMessage({ ...cast[speaker], now: () => then }, { threadId: GENERAL_THREAD, body });
  }

  const justShot = jobs.filter(({ stage }) => stage === 'shot').slice(0, ON_JOBS.length);
  for (const [index, { job }] of justShot.entries()) {
    const photographer = photographers.find(({ member }) => member.id === job.photographerId);
    const crew = { ...cast, photographer: photographer ?? owner };
    await recordNote(after(crew.photographer, job, 0), job.id, 6 + 4 * index);
    for (const [turn, [speaker, body]] of cycle(ON_JOBS, index).entries())
      await sendMessage(after(crew[speaker], job, turn / 4), { threadId: job.id, body });
  }
}
