import { portalContracts } from './portal.contract';
import { portalAssistantContracts } from './portalAssistant.contract';
import { portalBookingContracts } from './portalBooking.contract';
import { portalGalleryContracts } from './portalGallery.contract';
import { portalInvoiceContracts } from './portalInvoice.contract';
import { portalJobContracts } from './portalJob.contract';

export const portalTable = {
  ...portalContracts,
  ...portalBookingContracts,
  ...portalAssistantContracts,
  ...portalJobContracts,
  ...portalGalleryContracts,
  ...portalInvoiceContracts,
};
