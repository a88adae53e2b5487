import { authContracts } from './auth.contract';
import { bookingDeskContracts } from './bookingDesk.contract';
import { briefingContracts } from './briefing.contract';
import { calendarFeedContracts } from './calendarFeed.contract';
import { clientContracts } from './client.contract';
import { companyContracts } from './company.contract';
import { exportContracts } from './export.contract';
import { importContracts } from './import.contract';
import { invoiceContracts } from './invoice.contract';
import { jobContracts } from './job.contract';
import { mediaContracts } from './media.contract';
import { memberContracts } from './member.contract';
import { messageContracts } from './message.contract';
import { notificationContracts } from './notification.contract';
import { numbersContracts } from './numbers.contract';
import { planContracts } from './plan.contract';
import { reelScriptContracts } from './reelScript.contract';
import { scheduleContracts } from './schedule.contract';
import { serviceContracts } from './service.contract';
import { shareLinkContracts } from './shareLink.contract';
import { sourceContracts } from './source.contract';
import { taskContracts } from './task.contract';
import { uploadContracts } from './upload.contract';
import { voiceNoteContracts } from './voiceNote.contract';

export const teamTable = {
  ...authContracts,
  ...companyContracts,
  ...planContracts,
  ...memberContracts,
  ...serviceContracts,
  ...clientContracts,
  ...jobContracts,
  ...uploadContracts,
  ...voiceNoteContracts,
  ...messageContracts,
  ...briefingContracts,
  ...scheduleContracts,
  ...calendarFeedContracts,
  ...notificationContracts,
  ...mediaContracts,
  ...sourceContracts,
  ...shareLinkContracts,
  ...invoiceContracts,
  ...numbersContracts,
  ...bookingDeskContracts,
  ...taskContracts,
  ...reelScriptContracts,
  ...importContracts,
  ...exportContracts,
};
