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
import { MAIN_ID, Rail } from './rail';
import type { RouteName } from './routes';
import { isInMenu, SiteMapContext } from './site-map';
import { useIsDesk } from '@/hooks';

interface ShellProps {
  state: NavigationState;
  navigation: { dispatch(action: NavigationAction): void };
  children: ReactNode;
}

/** Stands around the root stack, so that the rail stays in view on pushed screens. */
export function Shell({ state, navigation, children }: ShellProps): ReactNode {
  const { tabs, pushed } = use(SiteMapContext);
  const { left, right } = useSafeAreaInsets();
  const [tabsRoute, ...pushedRoutes] = state.routes;
  const current =
    pushedRoutes.findLast(({ name }) => isInMenu(name))?.name ??
    getFocusedRouteNameFromRoute(tabsRoute) ??
    pushed.find(({ name }) => name === pushedRoutes[0]?.name)?.under ??
    tabs[0].name;

  function open(name: RouteName): void {
    // Other destinations stay underneath, for the browser's Back. Details and forms close.
    const mustClose =
      !tabs.some((tab) => tab.name === name) && pushedRoutes.some((route) => !isInMenu(route.name));
    const routes = [tabsRoute as Route<string>, { name }];
    navigation.dispatch(
      mustClose
        ? CommonActions.reset({ index: 1, routes })
        : CommonActions.navigate(name, undefined, { pop: true }),
    );
  }

  return (
    <View className="flex-1 flex-row bg-night" style={{ paddingLeft: left, paddingRight: right }}>
      {useIsDesk() && <Rail current={current} onOpen={open} />}
      <KeyboardAvoidingView id={MAIN_ID} role="main" behavior="padding" className="flex-1 bg-page">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
