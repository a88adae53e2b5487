import * as media from '../controllers/media.controller';
import { route } from './route';

export const mediaRoutes = [
  route('addFinal', media.add),
  route('removeFinals', media.remove),
  route('publishFiles', media.publish),
  route('unpublishFiles', media.unpublish),
  route('getJobGallery', media.gallery),
  route('arrangeGallery', media.arrange),
  route('mailGallery', media.mail, { name: 'gallery mail', max: 60, minutes: 60 }),
  route('getFinalContent', media.content),
  route('getFinalsArchive', media.archive),
];
