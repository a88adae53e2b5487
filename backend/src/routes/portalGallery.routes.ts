import * as delivery from '../controllers/delivery.controller';
import * as shared from '../controllers/sharedGallery.controller';
import * as shareLink from '../controllers/shareLink.controller';
import { route } from './route';

const revisions = { name: 'revisions', max: 100, minutes: 60 };
const sharedVisits = { name: 'shared visits', max: 300, minutes: 5 };
const sharedFiles = { name: 'shared files', max: 5000, minutes: 5 };

export const portalGalleryRoutes = [
  route('getPortalJob', delivery.job),
  route('prepareDownload', delivery.prepare),
  route('getDeliveredFile', delivery.file),
  route('getDeliveredArchive', delivery.archive),
  route('askForRevision', delivery.revise, revisions),
  route('shareOwnGallery', shareLink.createOwn),
  route('unshareOwnGallery', shareLink.revokeOwn),
  route('getSharedGallery', shared.gallery, sharedVisits),
  route('prepareSharedDownload', shared.prepare, sharedVisits),
  route('getSharedArchive', shared.archive, sharedVisits),
  route('getSharedFile', shared.file, sharedFiles),
];
