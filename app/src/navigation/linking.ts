import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../types/navigation';
import { TABS } from './tabs';

/** A path whose `params` is not JSON, such as a truncated link, leads to the tabs. */
function parseRoute(path: string): { name: string; params?: object } {
  const query = new URLSearchParams(path.split('?')[1]);
  const paramsJson = query.get('params');
  try {
    const params = paramsJson ? (JSON.parse(paramsJson) as object) : undefined;
    return { name: query.get('screen') ?? 'Tabs', params };
  } catch {
    return { name: 'Tabs' };
  }
}

/**
 * Keeps the focused screen in the query string after `basePath`, so that Back, Forward and
 * Reload work in a browser. Params are JSON, which preserves numbers and arrays.
 */
export function createLinking(basePath: string): LinkingOptions<StackRoutes> {
  return {
    prefixes: [],
    getPathFromState(state) {
      const route = findFocusedRoute(state);
      const query = new URLSearchParams({ screen: route?.name ?? 'Tabs' });
      if (route?.params) {
        query.set('params', JSON.stringify(route.params));
      }
      return `${basePath}?${query}`;
    },
    getStateFromPath(path) {
      const route = parseRoute(path);
      if (route.name in TABS) {
        return { routes: [{ name: 'Tabs', state: { routes: [route] } }] };
      }
      // The navigator drops whichever root the current session does not have.
      const roots = [{ name: 'SignIn' }, { name: 'Tabs' }];
      return { routes: [...roots.filter(root => root.name !== route.name), route] };
    },
  };
}
