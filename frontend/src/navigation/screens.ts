import type { Role } from '@dormer/domain';
import { bookingScreens } from '../screens/booking/screens';
import { briefingScreens } from '../screens/briefing/screens';
import { clientsScreens } from '../screens/clients/screens';
import { editsScreens } from '../screens/edits/screens';
import { galleryScreens } from '../screens/gallery/screens';
import { invoicesScreens } from '../screens/invoices/screens';
import { jobsScreens } from '../screens/jobs/screens';
import { messagesScreens } from '../screens/messages/screens';
import { numbersScreens } from '../screens/numbers/screens';
import { planScreens } from '../screens/plan/screens';
import { reelsScreens } from '../screens/reels/screens';
import { scheduleScreens } from '../screens/schedule/screens';
import { settingsScreens } from '../screens/settings/screens';
import { spreadsheetsScreens } from '../screens/spreadsheets/screens';
import type { Screen, ScreenName } from './screen';

const screens = Object.entries({
  ...bookingScreens,
  ...briefingScreens,
  ...clientsScreens,
  ...editsScreens,
  ...galleryScreens,
  ...invoicesScreens,
  ...jobsScreens,
  ...messagesScreens,
  ...numbersScreens,
  ...planScreens,
  ...reelsScreens,
  ...scheduleScreens,
  ...settingsScreens,
  ...spreadsheetsScreens,
}) as [ScreenName, Screen<ScreenName>][];

export const screensFor = (role: Role) =>
  screens
    .map(([name, screen]) => ({ name, ...screen }))
    .filter(({ roles }) => roles?.includes(role) ?? true);
