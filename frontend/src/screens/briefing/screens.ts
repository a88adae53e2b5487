import type { Screens } from '../../navigation/screen';
import { BriefingScreen } from './BriefingScreen';
import { InboxScreen } from './InboxScreen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Briefing: undefined;
    Inbox: undefined;
  }
}

export const briefingScreens: Screens = {
  Briefing: { component: BriefingScreen, title: 'Briefing', path: 'briefing' },
  Inbox: { component: InboxScreen, title: 'Inbox', path: 'inbox' },
};
