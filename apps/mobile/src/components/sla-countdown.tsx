import { minutesBetween, type Instant } from '@roundbook/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useServerNow } from '@/hooks/use-server-now';
import { colors, type Tone } from '@/theme';

interface SlaCountdownProps {
  createdAt: Instant;
  slaDueAt: Instant;
  /** Stops the clock. */
  doneAt?: Instant | null;
}

const DAY_MIN = 24 * 60;
const URGENT_MIN = 120;
const TICK_MS = 15_000;
const TONES = { left: 'info', overdue: 'danger', met: 'success', missed: 'danger' } satisfies Record<
  string,
  Tone
>;

export const SlaCountdown = memo(function SlaCountdown({
  createdAt,
  slaDueAt,
  doneAt,
}: SlaCountdownProps): ReactNode {
  const { t } = useTranslation('dispatch');
  const format = useFormat();
  const now = useServerNow(TICK_MS);
  const moment = doneAt ?? now;
  const [inTime, late] = doneAt ? (['met', 'missed'] as const) : (['left', 'overdue'] as const);
  const standing = moment < slaDueAt ? inTime : late;
  const minutes = Math.max(1, Math.abs(minutesBetween(moment, slaDueAt)));
  const tone = standing === 'left' && minutes <= URGENT_MIN ? 'warning' : TONES[standing];
  const time =
    minutes < 2 * DAY_MIN
      ? format.duration(minutes)
      : t('sla.days', { days: Math.floor(minutes / DAY_MIN), hours: Math.floor((minutes % DAY_MIN) / 60) });
  const used = minutesBetween(createdAt, moment) / Math.max(1, minutesBetween(createdAt, slaDueAt));

  return (
    <View
      className="gap-2 rounded-card border p-4"
      style={{ backgroundColor: colors[tone].faint, borderColor: colors[tone].tint }}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="overline" tone={tone}>
          {t('sla.title')}
        </Text>
        <Text variant="label" tone={tone} tabular>
          {format.dateTime(slaDueAt)}
        </Text>
      </View>
      <Text variant="display" tone={tone} tabular>
        {t(`sla.${standing}`, { time })}
      </Text>
      <ProgressBar value={standing === late ? 1 : used} label={t('sla.used')} tone={tone} />
    </View>
  );
});
