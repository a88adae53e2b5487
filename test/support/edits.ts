import { addMinutes, DAY_MINUTES, type EditTask, type Input } from '@dormer/domain';
import { addFinal } from './media';
import type { Host, Studio } from './studio';

/** By default on a new job, for the studio's editor, due in 24 hours. */
export const assignEdit = async (
  studio: Studio,
  { ctx }: Host,
  draft: Partial<Input<'createTask'>> = {},
) =>
  studio.owner.call('createTask', {
    id: draft.id ?? (await studio.book()).id,
    editorId: studio.editor.id,
    deadline: addMinutes(ctx.now(), DAY_MINUTES),
    ...draft,
  });

export const uploadFinal = (person: Studio['owner'], task: EditTask) =>
  addFinal(person, task.jobId, 'kitchen.jpg', undefined, task.id);

export const HANDWRITTEN_REEL: Omit<Input<'createReelScript'>, 'id'> = {
  answers: {
    highlights: 'Walk-in closet, roof deck',
    targetBuyer: 'Commuters',
    tone: 'Calm',
    seconds: 15,
  },
  hook: 'The best room here has no ceiling',
  shots: [
    { shotType: 'Wide', subject: 'The wheelchair ramp and porch', seconds: 5 },
    { shotType: 'Pan', subject: 'The walk-in closet', seconds: 4 },
    { shotType: 'Reveal', subject: 'The roof deck', seconds: 6 },
  ],
};
