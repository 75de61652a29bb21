import type { BoardStop } from '@roundbook/contract';
import clsx from 'clsx';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionsContext, HighlightContext, useIsPending } from './board-context';
import type { Slot } from './drag/board-drag';
import { Movable } from './drag/movable';
import { STATUS_ICONS } from './status-icons';
import { Icon, Text, Touchable } from '@/components/kit';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';
import { colors, STATUS_TONES } from '@/theme';

export type TimeDetail = 'range' | 'start' | 'none';

interface StopBlockProps {
  stop: BoardStop;
  slot: Slot;
  height: number;
  /** How many lines of text fit. */
  lines: number;
  /** How much of the time fits. */
  timeDetail?: TimeDetail;
}

export function StopBlock({ stop, slot, height, lines, timeDetail = 'range' }: StopBlockProps): ReactNode {
  const { t } = useTranslation(['board', 'common']);
  const format = useFormat();
  const actions = use(ActionsContext);
  const isPending = useIsPending(stop.id);
  const isGreyed = use(HighlightContext)?.has(stop.id) === false;
  const tone = isGreyed || isPending ? 'neutral' : STATUS_TONES[stop.status];
  const isLate = stop.lateRisks.length > 0;
  const startTime = format.time(stop.scheduledStart);
  const times = `${startTime} – ${format.time(stop.scheduledEnd)}`;
  const timeLabel = { range: times, start: startTime, none: '' }[timeDetail];
  const number = formatInterventionNumber(stop.number);
  const status = isPending ? t('work.pending') : t(`common:statuses.${stop.status}`);

  const site = (
    <Text variant="caption" numberOfLines={lines > 4 ? 2 : 1} className="shrink font-bold text-ink">
      {stop.siteLabel}
    </Text>
  );
  return (
    <Movable work={stop} from={slot}>
      <Touchable
        role={actions ? 'button' : 'img'}
        disabled={!actions}
        aria-label={[
          `${number} ${stop.siteLabel}`,
          stop.clientName,
          times,
          status,
          ...stop.lateRisks.map((risk) => t(`work.risks.${risk}`)),
        ].join(', ')}
        onPress={() => actions?.openStop(stop, slot.day.date)}
        className={clsx(
          'overflow-hidden rounded-tag border-l-[3px] active:opacity-80',
          actions && 'web:hover:brightness-95',
          lines > 2 ? 'px-1.5 py-0.5' : 'justify-center px-1.5',
        )}
        style={{ height, backgroundColor: colors[tone].tint, borderLeftColor: colors[tone].edge }}
      >
        <View className="flex-row items-center gap-1">
          <Icon
            name={isPending ? 'cloud-upload' : STATUS_ICONS[stop.status]}
            size={12}
            color={colors[tone].DEFAULT}
          />
          {lines > 1 ? (
            <Text variant="caption" tabular tone={tone} numberOfLines={1} className="shrink font-semibold">
              {isPending ? status : timeLabel}
            </Text>
          ) : (
            site
          )}
          {(isLate || stop.pinned) && (
            <View className="ml-auto">
              <Icon
                name={isLate ? 'warning' : 'push-pin'}
                size={13}
                color={isLate ? colors.danger.DEFAULT : colors.ink.soft}
              />
            </View>
          )}
        </View>
        {lines > 1 && site}
        {[stop.serviceName, `${number} · ${stop.clientName}`].slice(0, Math.max(0, lines - 2)).map((line) => (
          <Text key={line} variant="caption" numberOfLines={1} className="font-normal">
            {line}
          </Text>
        ))}
      </Touchable>
    </Movable>
  );
}
