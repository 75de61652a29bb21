import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import type { NamedRoute, SiteMap } from './site-map';

/** The root stack's first route, which holds the tabs. */
export const TABS_ROUTE = 'Tabs';

function pathsOf(routes: NamedRoute[]): Record<string, Pick<NamedRoute, 'path' | 'parse'>> {
  return Object.fromEntries(routes.map(({ name, path, parse }) => [name, { path, parse }]));
}

export function linkingOf({
  tabs,
  pushed,
}: SiteMap): LinkingOptions<{ [TABS_ROUTE]: NavigatorScreenParams<ParamListBase> }> {
  return {
    prefixes: ['roundbook://'],
    // The tabs go under a screen opened by its address, so that Back has somewhere to go.
    config: {
      initialRouteName: TABS_ROUTE,
      screens: { [TABS_ROUTE]: { screens: pathsOf(tabs) }, ...pathsOf(pushed) },
    },
  };
}
