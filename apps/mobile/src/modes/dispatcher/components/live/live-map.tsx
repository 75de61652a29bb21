import type { LiveJob } from '@roundbook/contract';
import { isUnderWay } from '@roundbook/domain';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRouteLines } from '../../hooks/use-round';
import { workPin } from '../work/work-pin';
import type { LiveRow } from './live-rows';
import { Button } from '@/components/kit';
import { PinMap } from '@/device/map';

// Among more pins than this, only work that is under way or at risk is drawn full size.
const FEW_PINS = 20;

interface LiveMapProps {
  rows: LiveRow[];
  /** The one technician whose round the rows are. */
  followedId: string | undefined;
  frameKey: string;
  onUnfollow(): void;
  onOpen(job: LiveJob | undefined): void;
}

/** Pins drawn later lie on top. */
function prominence({ job }: LiveRow): number {
  return (
    Number(job.status !== 'done') + Number(job.lateRisks.length > 0) + 2 * Number(isUnderWay(job.status))
  );
}

export function LiveMap({ frameKey, onUnfollow, onOpen, ...latest }: LiveMapProps): ReactNode {
  const { t } = useTranslation('board');
  // The list shows a new status first, and the map catches up.
  const rows = useDeferredValue(latest.rows);
  const followedId = useDeferredValue(latest.followedId);
  const pins = useMemo(
    () =>
      [...rows]
        .sort((a, b) => prominence(a) - prominence(b))
        .flatMap((row) => workPin(row.job, row.place, rows.length > FEW_PINS && prominence(row) < 2) ?? []),
    [rows],
  );
  const routes = useRouteLines(followedId ? rows.flatMap(({ job }) => job.position ?? []) : []);
  return (
    <View className="flex-1">
      <PinMap
        label={t('live.map')}
        className="flex-1"
        pins={pins}
        routes={routes}
        frameKey={followedId ? undefined : frameKey}
        onPinPress={(id) => onOpen(rows.find(({ job }) => job.id === id)?.job)}
      />
      {followedId && (
        <Button
          compact
          icon="close"
          label={t('live.everyone')}
          onPress={onUnfollow}
          className="absolute left-3 top-3 shadow-floating"
        />
      )}
    </View>
  );
}
