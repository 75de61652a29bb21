import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type NavigationState,
  type Route,
} from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Rail } from './rail';
import type { RouteName } from './routes';
import { SiteMapContext } from './site-map';
import { useIsDesk } from '@/hooks';

interface ShellProps {
  state: NavigationState;
  navigation: { dispatch(action: NavigationAction): void };
  children: ReactNode;
}

/** Stands around the root stack, so that the rail stays in view on pushed screens. */
export function Shell({ state, navigation, children }: ShellProps): ReactNode {
  const { tabs, groups } = use(SiteMapContext);
  const { left, right } = useSafeAreaInsets();
  const [tabsRoute, ...pushedRoutes] = state.routes;
  const listed = groups.flatMap((group) => group.destinations.map(({ name }): string => name));
  const current =
    pushedRoutes.findLast(({ name }) => listed.includes(name))?.name ??
    getFocusedRouteNameFromRoute(tabsRoute) ??
    tabs[0].name;

  function open(name: RouteName): void {
    const isTab = tabs.some((tab) => tab.name === name);
    const routes = [tabsRoute as Route<string>, { name }];
    navigation.dispatch(isTab ? CommonActions.navigate(name) : CommonActions.reset({ index: 1, routes }));
  }

  return (
    <View className="flex-1 flex-row bg-night" style={{ paddingLeft: left, paddingRight: right }}>
      {useIsDesk() && <Rail current={current} onOpen={open} />}
      <KeyboardAvoidingView role="main" behavior="padding" className="flex-1 bg-page">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
