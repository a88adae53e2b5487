import type { Role } from '@dormer/domain';
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import Constants from 'expo-constants';
import { screensFor } from './screens';
import { tabName, tabsFor } from './tabs';

/** An address names only the screen on top. Opening one puts that screen on its usual tab. */
export function linkingFor(role: Role, origin: string): LinkingOptions<ParamListBase> {
  const screens = screensFor(role);
  const config = {
    path: 'app',
    screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
  };
  const roots = tabsFor(role).map(({ root }) => root);

  return {
    prefixes: [`${Constants.expoConfig?.scheme ?? 'dormer'}://`, origin],

    getStateFromPath(address) {
      const route = getStateFromPath(address, config)?.routes[0];
      const screen = screens.find(({ name }) => name === route?.name);
      if (!route || !screen) return undefined;

      const root =
        [screen.name, screen.under].find((name) => name && roots.includes(name)) ?? 'Pipeline';
      const top = { name: route.name, params: route.params };
      const routes = root === screen.name ? [top] : [{ name: root }, top];
      return { routes: [{ name: tabName(root), state: { routes } }] };
    },

    getPathFromState(state) {
      const { name = 'Pipeline', params } = findFocusedRoute(state) ?? {};
      // A tab that has not been navigated in has no state of its own yet.
      const screen = roots.find((root) => tabName(root) === name) ?? name;
      return getPathFromState({ routes: [{ name: screen, params }] }, config);
    },
  };
}
