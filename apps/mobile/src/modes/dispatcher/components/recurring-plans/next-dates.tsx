import type { LocalDate } from '@roundbook/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/kit';
import { useFormat } from '@/hooks';

/** Leaves of a calendar, the nearest in blue. */
export function NextDates({ dates }: { dates: LocalDate[] }): ReactNode {
  const { t } = useTranslation('rollouts');
  const format = useFormat();
  return (
    <View
      accessible
      role="img"
      aria-label={t('plans.nextDates', { dates: dates.map((date) => format.date(date)).join(', ') })}
      className="flex-row flex-wrap gap-2"
    >
      {dates.map((date, index) => (
        <View
          key={date}
          className={clsx(
            'min-w-[84px] grow items-center rounded-input border px-2 py-1.5',
            index === 0 ? 'border-primary-edge bg-primary-faint' : 'border-line bg-card',
          )}
        >
          <Text variant="caption">{format.date(date, 'shortWeekday')}</Text>
          <Text tabular variant="strong" tone={index === 0 ? 'info' : undefined}>
            {format.date(date, 'short')}
          </Text>
          <Text tabular variant="caption" className="font-normal">
            {date.slice(0, 4)}
          </Text>
        </View>
      ))}
    </View>
  );
}
