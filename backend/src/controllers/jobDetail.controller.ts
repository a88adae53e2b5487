import { isOwner } from '@dormer/domain';
import { getClient } from '../services/client.service';
import { findInvoiceOfJob } from '../services/invoice.service';
import { getJob } from '../services/job.service';
import { findRestoreStage, listStageEvents } from '../services/stage.service';
import type { Controller } from './controller';
import { showJob } from './job.controller';
import { filesOfJob } from './media.controller';
import { reelScriptsOfJob } from './reelScript.controller';
import { tasksOfJob } from './task.controller';
import { voiceNotesOfJob } from './voiceNote.controller';

export const get: Controller<'getJob'> = async (ctx, { id }) => {
  const job = await getJob(ctx, id);
  const [client, stageEvents, voiceNotes, reelScripts, editTasks, files, invoice] =
    await Promise.all([
      getClient(ctx, job.clientId),
      listStageEvents(ctx, id),
      voiceNotesOfJob(ctx, id),
      reelScriptsOfJob(ctx, id),
      tasksOfJob(ctx, id),
      filesOfJob(ctx, id),
      isOwner(ctx.member) ? findInvoiceOfJob(ctx, id) : undefined,
    ]);
  return {
    ...showJob(ctx, job),
    client,
    stageEvents,
    restoreTo: await findRestoreStage(ctx, job),
    voiceNotes,
    reelScripts,
    editTasks,
    files,
    invoice,
  };
};
