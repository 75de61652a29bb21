import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Header } from './header';
import { RouteView } from './route-view';
import { SiteMapContext } from './site-map';
import { Icon } from '@/components/kit';
import { useIsDesk } from '@/hooks';
import { useAnyText } from '@/hooks/use-any-text';
import { colors, fonts } from '@/theme';

// Off by default in browsers, where the keyboard would then wander into the tabs that are out of view.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;

export function Tabs(): ReactNode {
  const text = useAnyText();
  const isDesk = useIsDesk();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={(props) => !isDesk && <BottomTabBar {...props} />}
      screenOptions={{
        header: ({ options }) => <Header options={options} />,
        tabBarActiveTintColor: colors.primary.DEFAULT,
        tabBarInactiveTintColor: colors.ink.subtle,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fonts.semibold,
          fontSize: 10.5,
          lineHeight: 14,
          marginHorizontal: -5,
          maxWidth: 120,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {use(SiteMapContext).tabs.map(({ name, title, menu }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={RouteView}
          options={{
            title: text(title),
            tabBarLabel: text(menu.label ?? title),
            tabBarIcon: ({ color }) => <Icon name={menu.icon} size={26} color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
