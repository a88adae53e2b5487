import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Threads: undefined;
    Thread: { threadId: string };
  }
}

export const messagesScreens: Screens = {
  Threads: { component: () => null, title: 'Messages', path: 'messages' },
  Thread: {
    component: () => null,
    title: 'Messages',
    path: 'messages/:threadId',
    under: 'Threads',
  },
};
