import { toInstant } from '@roundbook/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LiveDay } from '../../components/live/live-day';
import { useLiveOperations } from '../../hooks/use-board';
import { useLive } from '@/api/use-live';
import { Chip, IconDisc, QueryView, Screen, SkeletonCards, Strip } from '@/components/kit';
import { useDebounced, useFormat, useIsNarrow } from '@/hooks';
import { ScreenHeader } from '@/navigation';

// Connecting takes a moment, which is not worth a warning.
const GRACE_MS = 1500;

// Setting the header redraws the navigator, which a new status has no need to do.
const ConnectionChip = memo(function ConnectionChip({ isConnected }: { isConnected: boolean }): ReactNode {
  const { t } = useTranslation('board');
  const isNarrow = useIsNarrow();
  const tone = isConnected ? 'success' : 'amber';
  const label = t(isConnected ? 'live.connected' : 'live.disconnected');
  return (
    <ScreenHeader>
      <View className="pr-2">
        {isNarrow ? (
          <View accessible role="img" aria-label={label}>
            <IconDisc name={isConnected ? 'sync' : 'sync-problem'} tone={tone} />
          </View>
        ) : (
          <Chip tone={tone} label={label} />
        )}
      </View>
    </ScreenHeader>
  );
});

export function LiveScreen(): ReactNode {
  const { t } = useTranslation('board');
  const format = useFormat();
  const query = useLiveOperations();
  const isConnected = useLive(({ connected }) => connected);
  const isStale = useDebounced(!isConnected && query.data !== undefined, GRACE_MS) && !isConnected;
  return (
    <Screen width="full" scroll={false}>
      <ConnectionChip isConnected={isConnected} />
      {isStale && (
        <Strip
          icon="sync-problem"
          message={t('live.disconnectedHint', { time: format.time(toInstant(query.dataUpdatedAt)) })}
        />
      )}
      <QueryView
        query={query}
        loading={
          <View className="p-4 desk:w-[26rem]">
            <SkeletonCards />
          </View>
        }
      >
        {(day) => <LiveDay day={day} refetch={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
