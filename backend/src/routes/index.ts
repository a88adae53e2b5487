import { authRoutes } from './auth.routes';
import { bookingDeskRoutes } from './bookingDesk.routes';
import { briefingRoutes } from './briefing.routes';
import { calendarFeedRoutes } from './calendarFeed.routes';
import { clientRoutes } from './client.routes';
import { companyRoutes } from './company.routes';
import { exportRoutes } from './export.routes';
import { importRoutes } from './import.routes';
import { invoiceRoutes } from './invoice.routes';
import { jobRoutes } from './job.routes';
import { mediaRoutes } from './media.routes';
import { memberRoutes } from './member.routes';
import { messageRoutes } from './message.routes';
import { notificationRoutes } from './notification.routes';
import { numbersRoutes } from './numbers.routes';
import { planRoutes } from './plan.routes';
import { portalRoutes } from './portal.routes';
import { portalAssistantRoutes } from './portalAssistant.routes';
import { portalBookingRoutes } from './portalBooking.routes';
import { portalGalleryRoutes } from './portalGallery.routes';
import { portalInvoiceRoutes } from './portalInvoice.routes';
import { portalJobRoutes } from './portalJob.routes';
import { reelScriptRoutes } from './reelScript.routes';
import { scheduleRoutes } from './schedule.routes';
import { serviceRoutes } from './service.routes';
import { shareLinkRoutes } from './shareLink.routes';
import { sourceRoutes } from './source.routes';
import { taskRoutes } from './task.routes';
import { uploadRoutes } from './upload.routes';
import { voiceNoteRoutes } from './voiceNote.routes';

export const routes = [
  ...authRoutes,
  ...companyRoutes,
  ...planRoutes,
  ...memberRoutes,
  ...serviceRoutes,
  ...clientRoutes,
  ...jobRoutes,
  ...uploadRoutes,
  ...voiceNoteRoutes,
  ...messageRoutes,
  ...briefingRoutes,
  ...scheduleRoutes,
  ...calendarFeedRoutes,
  ...notificationRoutes,
  ...mediaRoutes,
  ...sourceRoutes,
  ...shareLinkRoutes,
  ...invoiceRoutes,
  ...numbersRoutes,
  ...bookingDeskRoutes,
  ...taskRoutes,
  ...reelScriptRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...portalRoutes,
  ...portalBookingRoutes,
  ...portalAssistantRoutes,
  ...portalJobRoutes,
  ...portalGalleryRoutes,
  ...portalInvoiceRoutes,
];
