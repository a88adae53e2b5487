import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Briefing: undefined;
    Inbox: undefined;
  }
}

export const briefingScreens: Screens = {
  Briefing: { component: () => null, title: 'Briefing', path: 'briefing' },
  Inbox: { component: () => null, title: 'Inbox', path: 'inbox' },
};
