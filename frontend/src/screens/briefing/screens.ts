import { lazy } from 'react';
import type { Screens } from '../../navigation/screen';
import { BriefingScreen } from './BriefingScreen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Briefing: undefined;
    Inbox: undefined;
  }
}

export const briefingScreens: Screens = {
  Briefing: { component: BriefingScreen, title: 'Briefing', path: 'briefing' },
  Inbox: { component: lazy(() => import('./InboxScreen')), title: 'Inbox', path: 'inbox' },
};
