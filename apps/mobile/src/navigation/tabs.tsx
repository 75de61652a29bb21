import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Header } from './header';
import { RouteView } from './route-view';
import { SiteMapContext } from './site-map';
import { Icon } from '@/components/kit';
import { useTextScale } from '@/device/use-text-scale';
import { useIsDesk, useIsNarrow } from '@/hooks';
import { useAnyText } from '@/hooks/use-any-text';
import { colors, fonts } from '@/theme';

// Off by default in browsers, where the keyboard would then wander into the tabs that are out of view.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator();
const ICON_ROW_HEIGHT = 42;
const LABEL = { fontSize: 10.5, lineHeight: 14, maxWidth: 120 };
// iOS keeps tab labels at one size, and enlarges them on a long press.
const MAX_LABEL_SCALE = Platform.OS === 'ios' ? 1 : 2;
/** With large text, a tab's share of the bar is this plus the length of its visible label. */
const BASE_TAB_FLEX = 5;

function isSelected({ routes, index }: NavigationState, { key }: { key: string }): boolean {
  return routes[index].key === key;
}

export function Tabs(): ReactNode {
  const text = useAnyText();
  const isDesk = useIsDesk();
  const insets = useSafeAreaInsets();
  const labelScale = Math.min(useTextScale(), MAX_LABEL_SCALE);
  const fitsOneLabel = useIsNarrow() && labelScale > 1;
  const labelStyle = {
    fontFamily: fonts.semibold,
    fontSize: LABEL.fontSize * labelScale,
    lineHeight: LABEL.lineHeight * labelScale,
    marginHorizontal: -5,
    maxWidth: LABEL.maxWidth * labelScale,
  };

  function getLabelOptions(label: string, isVisible: boolean): BottomTabNavigationOptions {
    return {
      tabBarLabel: label,
      tabBarAccessibilityLabel: isVisible ? undefined : label,
      tabBarLabelStyle: isVisible ? labelStyle : { display: 'none' },
      tabBarItemStyle: labelScale > 1 && { flex: BASE_TAB_FLEX + (isVisible ? label.length : 0) },
    };
  }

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
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: ICON_ROW_HEIGHT + labelStyle.lineHeight + insets.bottom },
      }}
    >
      {use(SiteMapContext).tabs.map(({ name, title, menu }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={RouteView}
          options={({ navigation, route }) => ({
            title: text(title),
            tabBarIcon: ({ color }) => <Icon name={menu.icon} size={26} color={color} />,
            ...getLabelOptions(
              text(menu.label ?? title),
              !fitsOneLabel || isSelected(navigation.getState(), route),
            ),
          })}
        />
      ))}
    </Tab.Navigator>
  );
}
