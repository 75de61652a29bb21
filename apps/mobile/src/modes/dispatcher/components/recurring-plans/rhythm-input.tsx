import { RHYTHM_FREQUENCIES, withFrequency, type LocalDate, type Rhythm } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthlyRhythmInput, WEEKDAYS } from './monthly-rhythm-input';
import { ChipRow, Field, FilterChip, Select, toggled } from '@/components/kit';
import { useFormat } from '@/hooks';

interface RhythmInputProps {
  value: Rhythm;
  onChange(rhythm: Rhythm): void;
  /** Suggests the month when the frequency changes. */
  today: LocalDate;
}

export function RhythmInput({ value, onChange, today }: RhythmInputProps): ReactNode {
  const { t } = useTranslation('rollouts');
  const format = useFormat();
  return (
    <>
      <Field label={t('rhythm.frequency')}>
        <Select
          label={t('rhythm.frequency')}
          options={RHYTHM_FREQUENCIES.map((frequency) => ({
            value: frequency,
            label: t(`rhythm.frequencies.${frequency}`),
          }))}
          value={value.frequency}
          onChange={(frequency) => onChange(withFrequency(value, frequency, today))}
        />
      </Field>
      {'weekdays' in value ? (
        <Field
          label={t('rhythm.weekdays')}
          error={value.weekdays.length === 0 ? t('rhythm.noWeekday') : undefined}
        >
          <ChipRow label={t('rhythm.weekdays')}>
            {WEEKDAYS.map((weekday) => (
              <FilterChip
                key={weekday}
                label={format.weekday(weekday)}
                selected={value.weekdays.includes(weekday)}
                onPress={() => onChange({ ...value, weekdays: toggled(value.weekdays, weekday).sort() })}
              />
            ))}
          </ChipRow>
        </Field>
      ) : (
        <MonthlyRhythmInput value={value} onChange={onChange} />
      )}
    </>
  );
}
