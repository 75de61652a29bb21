import { addDays, addMonths, startOfMonth, startOfWeek, type LocalDate } from '@roundbook/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../content/text';
import { Button, IconButton } from '../controls/button';
import { ClockInput } from './clock-input';
import { useFormat, useIsNarrow, useToday } from '@/hooks';
import type { Format } from '@/i18n/format';

interface Step {
  startOf(date: LocalDate): LocalDate;
  move(date: LocalDate, steps: number): LocalDate;
  name(start: LocalDate, format: Format): string;
}

const STEPS = {
  day: { startOf: (date) => date, move: addDays, name: (start, format) => format.date(start, 'day') },
  week: {
    startOf: startOfWeek,
    move: (date, steps) => addDays(date, 7 * steps),
    name: (start, format) => format.dateRange(start, addDays(start, 6)),
  },
  month: { startOf: startOfMonth, move: addMonths, name: (start, format) => format.date(start, 'month') },
} satisfies Record<string, Step>;

interface DateStepperProps {
  value: LocalDate;
  onChange(date: LocalDate): void;
  step?: keyof typeof STEPS;
  className?: string;
}

export function DateStepper({ value, onChange, step = 'day', className }: DateStepperProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const { startOf, move, name } = STEPS[step];
  const todayButton = {
    variant: 'secondary',
    label: t('dates.today'),
    disabled: startOf(value) === startOf(today),
    onPress: () => onChange(today),
  } as const;
  return (
    <View className={clsx('max-w-full flex-row items-center gap-2', className)}>
      <View className="shrink grow flex-row items-center rounded-card border border-line bg-card">
        <IconButton
          icon="chevron-left"
          label={t(`dates.previous.${step}`)}
          onPress={() => onChange(move(value, -1))}
        />
        <ClockInput
          mode="date"
          label={t('dates.goTo')}
          value={value}
          onChange={(date) => date && onChange(date)}
        >
          <View className="min-h-[44px] justify-center tablet:min-w-32 tablet:px-2">
            <Text variant="strong" className="text-center">
              {name(startOf(value), format)}
            </Text>
          </View>
        </ClockInput>
        <IconButton
          icon="chevron-right"
          label={t(`dates.next.${step}`)}
          onPress={() => onChange(move(value, 1))}
        />
      </View>
      {isNarrow ? <IconButton icon="today" {...todayButton} /> : <Button compact {...todayButton} />}
    </View>
  );
}
