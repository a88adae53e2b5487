import { authSamples } from './auth.samples';
import { bookingSamples } from './booking.samples';
import { clientSamples } from './client.samples';
import { companySamples } from './company.samples';
import { deliverySamples } from './delivery.samples';
import { invoiceSamples } from './invoice.samples';
import { jobSamples } from './job.samples';
import { mediaSamples } from './media.samples';
import { messageSamples } from './message.samples';
import { notificationSamples } from './notification.samples';
import { reelScriptSamples } from './reelScript.samples';
import { scheduleSamples } from './schedule.samples';
import { spreadsheetSamples } from './spreadsheet.samples';
import { taskSamples } from './task.samples';
import { uploadSamples } from './upload.samples';
import { voiceNoteSamples } from './voiceNote.samples';

export const samples = {
  ...authSamples,
  ...bookingSamples,
  ...clientSamples,
  ...companySamples,
  ...deliverySamples,
  ...invoiceSamples,
  ...jobSamples,
  ...mediaSamples,
  ...messageSamples,
  ...notificationSamples,
  ...reelScriptSamples,
  ...scheduleSamples,
  ...spreadsheetSamples,
  ...taskSamples,
  ...uploadSamples,
  ...voiceNoteSamples,
};
