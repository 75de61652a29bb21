import type { RoundStop } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LateRiskTags } from '../work/late-risk-tags';
import { Card, IconButton, StatusChip, Tag, Text, Touchable } from '@/components/kit';
import { PinFace } from '@/device/map';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';
import { STATUS_TONES } from '@/theme';

interface StopCardProps {
  stop: RoundStop;
  number: number;
  canGoEarlier: boolean;
  canGoLater: boolean;
  onShift(places: number): void;
  onPress(): void;
}

export function StopCard({
  stop,
  number,
  canGoEarlier,
  canGoLater,
  onShift,
  onPress,
}: StopCardProps): ReactNode {
  const { t } = useTranslation(['board', 'dispatch']);
  const format = useFormat();
  const tone = STATUS_TONES[stop.status];
  return (
    <Card flush tone={tone} className="flex-row items-center">
      <Touchable
        onPress={onPress}
        className="flex-1 flex-row items-start gap-1.5 py-2.5 pl-2 pr-3 -outline-offset-2 active:opacity-70"
      >
        <PinFace tone={tone} number={number} />
        <View className="flex-1 gap-0.5 pt-1.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="label" tabular>
              {format.timeRange(stop.expectedStart, stop.expectedEnd)}
            </Text>
            <StatusChip status={stop.status} />
          </View>
          <Text variant="heading">{stop.siteLabel}</Text>
          <Text variant="secondary">{stop.address}</Text>
          <Text variant="caption" className="font-normal">
            {formatInterventionNumber(stop.number)} · {stop.clientName} · {stop.serviceName}
          </Text>
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            <Tag
              icon="event"
              label={t('round.window', { times: format.timeRange(stop.plannedStart, stop.plannedEnd) })}
            />
            {stop.pinned && <Tag icon="push-pin" label={t('dispatch:detail.pinned')} />}
            <LateRiskTags risks={stop.lateRisks} />
          </View>
        </View>
      </Touchable>
      {(canGoEarlier || canGoLater) && (
        <View className="pr-1">
          <IconButton
            icon="arrow-upward"
            label={t('round.earlier', { site: stop.siteLabel })}
            disabled={!canGoEarlier}
            onPress={() => onShift(-1)}
          />
          <IconButton
            icon="arrow-downward"
            label={t('round.later', { site: stop.siteLabel })}
            disabled={!canGoLater}
            onPress={() => onShift(1)}
          />
        </View>
      )}
    </Card>
  );
}
