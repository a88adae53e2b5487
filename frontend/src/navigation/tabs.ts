import type { Role } from '@dormer/domain';
import type { IconName } from '../components/common/Icon';
import type { ScreenName } from './screen';

export interface Tab {
  root: ScreenName;
  label: string;
  icon: IconName;
  roles?: Role[];
  /** A phone's bar has no room for it, so there it is reached through the last tab. */
  railOnly?: boolean;
}

const TABS: Tab[] = [
  { root: 'Pipeline', label: 'Pipeline', icon: 'view-column-outline' },
  {
    root: 'Schedule',
    label: 'Schedule',
    icon: 'calendar-month-outline',
    roles: ['owner', 'photographer'],
  },
  { root: 'EditQueue', label: 'Edits', icon: 'image-edit-outline', roles: ['owner'] },
  { root: 'EditorDay', label: 'My edits', icon: 'image-edit-outline', roles: ['editor'] },
  {
    root: 'Invoices',
    label: 'Invoices',
    icon: 'receipt-text-outline',
    roles: ['owner'],
    railOnly: true,
  },
  {
    root: 'Clients',
    label: 'Clients',
    icon: 'account-tie-outline',
    roles: ['owner'],
    railOnly: true,
  },
  {
    root: 'Numbers',
    label: 'Goal & Numbers',
    icon: 'chart-line',
    roles: ['owner'],
    railOnly: true,
  },
  { root: 'Threads', label: 'Messages', icon: 'message-text-outline' },
  { root: 'Settings', label: 'Settings', icon: 'cog-outline' },
];

export const tabsFor = (role: Role) => TABS.filter(({ roles }) => roles?.includes(role) ?? true);

export const tabName = (root: ScreenName) => `${root}Tab`;
