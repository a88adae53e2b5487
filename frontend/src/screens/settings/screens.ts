import { OWNERS } from '@dormer/domain';
import type { Screens } from '../../navigation/screen';
import { CompanyScreen } from './CompanyScreen';
import { PriceListScreen } from './PriceListScreen';
import { ServiceFormScreen } from './ServiceFormScreen';
import { SettingsHomeScreen } from './SettingsHomeScreen';
import { TeamScreen } from './TeamScreen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Settings: undefined;
    Company: undefined;
    PriceList: undefined;
    ServiceForm: { id?: string } | undefined;
    Team: undefined;
  }
}

const forOwners = { under: 'Settings', roles: OWNERS } as const;

export const settingsScreens: Screens = {
  Settings: { component: SettingsHomeScreen, title: 'Settings', path: 'settings' },
  Company: {
    ...forOwners,
    component: CompanyScreen,
    title: 'Company and brand',
    path: 'settings/company',
  },
  PriceList: {
    ...forOwners,
    component: PriceListScreen,
    title: 'Services and prices',
    path: 'settings/services',
  },
  ServiceForm: {
    ...forOwners,
    component: ServiceFormScreen,
    title: 'Service',
    path: 'settings/service/:id?',
  },
  Team: { ...forOwners, component: TeamScreen, title: 'Team', path: 'settings/team' },
};
