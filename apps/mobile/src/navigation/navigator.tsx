import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Role } from '@roundbook/domain';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Header, titleOf } from './header';
import { linkingOf, TABS_ROUTE } from './linking';
import { reachingTabs } from './reaching-tabs';
import { RouteView } from './route-view';
import { ROUTES } from './routes';
import { preloadScreens } from './screen-loader';
import { Shell } from './shell';
import { isInMenu, SiteMapContext, siteMapOf } from './site-map';
import { Tabs } from './tabs';
import { useIsDesk } from '@/hooks';
import { useAnyText } from '@/hooks/use-any-text';
import { colors } from '@/theme';

const Stack = createNativeStackNavigator();

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary.DEFAULT,
    background: colors.page,
    card: colors.card,
    border: colors.line.DEFAULT,
  },
};

export function Navigator({ role }: { role: Role }): ReactNode {
  const text = useAnyText();
  const isDesk = useIsDesk();
  const siteMap = useMemo(() => siteMapOf(ROUTES, role), [role]);
  const linking = useMemo(() => linkingOf(siteMap), [siteMap]);
  const { tabs, pushed } = siteMap;

  useEffect(() => preloadScreens([...tabs, ...pushed]), [tabs, pushed]);

  return (
    <SiteMapContext value={siteMap}>
      <NavigationContainer
        theme={THEME}
        linking={linking}
        documentTitle={{
          formatter: (options) => [titleOf(options), text('common:appName')].filter(Boolean).join(' · '),
        }}
      >
        <Stack.Navigator
          layout={(props) => <Shell {...props} />}
          UNSTABLE_router={(router) => reachingTabs(router, tabs)}
          screenOptions={{
            header: ({ options, navigation }) => {
              const [, ...pushedRoutes] = navigation.getState().routes;
              const startsFromRail = isDesk && pushedRoutes.every(({ name }) => isInMenu(name));
              return <Header options={options} onBack={startsFromRail ? undefined : navigation.goBack} />;
            },
          }}
        >
          <Stack.Screen name={TABS_ROUTE} component={Tabs} options={{ headerShown: false }} />
          {pushed.map(({ name, title }) => (
            <Stack.Screen key={name} name={name} component={RouteView} options={{ title: text(title) }} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </SiteMapContext>
  );
}
