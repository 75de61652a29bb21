import { atTime, dateIn, timeIn, type Instant } from '@roundbook/domain';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClockInput, type ClockInputProps } from './clock-input';
import { useIsNarrow } from '@/hooks';
import { useIdentity } from '@/stores/session';

interface Parts {
  date: string | null;
  time: string | null;
}

const NO_PARTS: Parts = { date: null, time: null };

interface DateTimeInputProps extends Omit<ClockInputProps, 'mode' | 'children'> {
  value: Instant | null | undefined;
}

/** An instant, entered as a date and a time in the company's zone. It is null until both are given. */
export function DateTimeInput({ label, value, onChange, ...state }: DateTimeInputProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useIdentity().company;
  const isNarrow = useIsNarrow();
  const [unfinished, setUnfinished] = useState(NO_PARTS);
  const parts = value ? { date: dateIn(value, timeZone), time: timeIn(value, timeZone) } : unfinished;

  function change({ date, time }: Parts): void {
    const instant = date && time && atTime(date, time, timeZone);
    setUnfinished(instant ? NO_PARTS : { date, time });
    onChange(instant);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <View className={clsx('grow-[3]', isNarrow ? 'basis-full' : 'basis-40')}>
        <ClockInput
          {...state}
          mode="date"
          label={t('dates.dateOf', { label })}
          value={parts.date}
          onChange={(date) => change({ ...parts, date })}
        />
      </View>
      <View className="shrink grow basis-[8.5rem]">
        <ClockInput
          {...state}
          mode="time"
          label={t('dates.timeOf', { label })}
          value={parts.time}
          onChange={(time) => change({ ...parts, time })}
        />
      </View>
    </View>
  );
}
