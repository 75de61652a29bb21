import { useIsFocused, useRoute } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LazyScreen } from './screen-loader';
import { SiteMapContext } from './site-map';
import { slots } from './slots';
import { InView } from '@/api/in-view';
import { BottomInset, ErrorBoundary, Screen, SkeletonCards } from '@/components/kit';
import { useIsDesk } from '@/hooks';
import { useIdentity } from '@/stores/session';

const SKELETON = (
  <Screen>
    <SkeletonCards />
  </Screen>
);

/** Any route's screen, with what surrounds them all. */
export function RouteView(): ReactNode {
  const { name } = useRoute();
  const { tabs, pushed } = use(SiteMapContext);
  const { user } = useIdentity();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDesk = useIsDesk();
  const tab = tabs.find((route) => route.name === name);
  const route = tab ?? pushed.find((other) => other.name === name);

  return (
    <View className="flex-1 bg-page">
      {isFocused && user.role === 'technician' && <slots.RunningJobBar />}
      {isFocused && <slots.OfflineStrip />}
      <BottomInset value={tab && !isDesk ? 0 : insets.bottom}>
        <ErrorBoundary>
          <InView value={isFocused}>{route && <LazyScreen load={route.load} fallback={SKELETON} />}</InView>
        </ErrorBoundary>
      </BottomInset>
    </View>
  );
}
