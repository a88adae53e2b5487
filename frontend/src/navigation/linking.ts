import type { Role } from '@dormer/domain';
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ScreenName } from './screen';
import { screensFor } from './screens';
import { tabName, tabsFor } from './tabs';

interface Route {
  name: ScreenName;
  params?: { id?: string };
}

/** An address names only the screen on top. Opening one puts the usual screens under it. */
export function linkingFor(role: Role, origin: string): LinkingOptions<ParamListBase> {
  const screens = screensFor(role);
  const config = {
    path: 'app',
    screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
  };
  const roots = tabsFor(role).map(({ root }) => root);

  const screenNamed = (name: string) => screens.find((screen) => screen.name === name);

  function stackTo(top: Route): [Route, ...Route[]] {
    if (roots.some((root) => root === top.name)) return [top];
    const below = screenNamed(top.name)?.under?.map(screenNamed).find(Boolean);
    const params = below?.path.includes(':id') ? { id: top.params?.id } : undefined;
    return [...stackTo({ name: below?.name ?? 'Pipeline', params }), top];
  }

  return {
    prefixes: [`${Constants.expoConfig?.scheme ?? 'dormer'}://`, origin],

    getStateFromPath(address) {
      const route = getStateFromPath(address, config)?.routes[0];
      if (!route) return undefined;
      // By the time that there is a workspace, an invite's code has been used.
      const { invite: _, ...params } = (route.params ?? {}) as Record<string, string>;
      const routes = stackTo({ name: route.name as ScreenName, params });
      return { routes: [{ name: tabName(routes[0].name), state: { routes } }] };
    },

    getPathFromState(state) {
      const { name = 'Pipeline', params } = findFocusedRoute(state) ?? {};
      // A tab that has not been navigated in has no state of its own yet.
      const screen = roots.find((root) => tabName(root) === name) ?? name;
      return getPathFromState({ routes: [{ name: screen, params }] }, config);
    },
  };
}
