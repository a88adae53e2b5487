import type { PushChannel } from '@dormer/frontend/src/services/pushChannel';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

async function openPressed({ type, detail }: Event) {
  if (type === EventType.PRESS)
    await Linking.openURL(`dormer-dev://app${detail.notification?.data?.path}`);
}

notifee.onForegroundEvent(openPressed);
notifee.onBackgroundEvent(openPressed);

// On Android, notifee reads a title and a body as HTML.
const asShown = (text: string) =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;

/** The app's half of the local push channel. It can only show what arrives while the app is open. */
export const localPush: PushChannel = {
  async register() {
    const { authorizationStatus } = await notifee.requestPermission();
    return { denied: authorizationStatus === AuthorizationStatus.DENIED };
  },

  async send(_memberId, title, body, path) {
    const channelId = await notifee.createChannel({
      id: 'work',
      name: 'Briefings, bookings and assignments',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      title: asShown(title),
      body: asShown(body),
      data: { path },
      android: {
        channelId,
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: asShown(body) },
      },
    });
  },
};
