import type { Screens } from '../../navigation/screen';
import { ThreadScreen } from './ThreadScreen';
import { ThreadsScreen } from './ThreadsScreen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Threads: undefined;
    Thread: { threadId: string };
  }
}

export const messagesScreens: Screens = {
  Threads: { component: ThreadsScreen, title: 'Messages', path: 'messages' },
  Thread: {
    component: ThreadScreen,
    title: 'Messages',
    path: 'messages/:threadId',
    under: 'Threads',
  },
};
