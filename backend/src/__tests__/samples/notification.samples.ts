import type { Studio } from '../../../../test/support/studio';
import { none, type Samples } from './samples';

async function ownersNotification({ owner, client, book }: Studio) {
  await client.call('cancelOwnJob', await book());
  return { id: (await owner.call('listNotifications')).items[0].id };
}

export const notificationSamples: Samples = {
  listNotifications: (studio) => ownersNotification(studio).then(none),
  countUnreadNotifications: none,
  getNotification: ownersNotification,
  markNotificationRead: ownersNotification,
  markInboxRead: none,
};
