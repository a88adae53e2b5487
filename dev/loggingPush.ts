import type { PushChannel } from '../backend/src/adapters/push.adapter';

/** The server's half of the local push channel. The dev app shows the notification itself. */
export const loggingPush = (): PushChannel => ({
  register: async (memberId) => console.log(`push: registered ${memberId}`),
  send: async (memberId, title, body) => console.log(`push: to ${memberId}: ${title}: ${body}`),
});
