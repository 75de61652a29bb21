import { rhythmMonths, WEEKS_OF_MONTH, type MonthlyRhythm } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRhythmWords } from './use-rhythm-words';
import { Columns, Field, Select } from '@/components/kit';
import { useFormat } from '@/hooks';

function oneTo(last: number): number[] {
  return Array.from({ length: last }, (_, index) => index + 1);
}

export const WEEKDAYS = oneTo(7);

export function MonthlyRhythmInput({
  value,
  onChange,
}: {
  value: MonthlyRhythm;
  onChange(rhythm: MonthlyRhythm): void;
}): ReactNode {
  const { t } = useTranslation('rollouts');
  const format = useFormat();
  const words = useRhythmWords();
  const { frequency, on } = value;
  const setOn = (chosen: MonthlyRhythm['on']): void => onChange({ ...value, on: chosen });

  return (
    <>
      {frequency !== 'monthly' && (
        <Field label={t('rhythm.months')}>
          <Select
            label={t('rhythm.months')}
            options={oneTo(12 / rhythmMonths(value).length).map((month) => ({
              value: month,
              label: words.months({ frequency, month }),
            }))}
            value={rhythmMonths(value)[0]}
            onChange={(month) => onChange({ ...value, month })}
          />
        </Field>
      )}
      <Columns>
        <Field label={t('rhythm.on')}>
          <Select
            label={t('rhythm.on')}
            options={[
              { value: null, label: t('rhythm.fixedDate') },
              ...WEEKS_OF_MONTH.map((week) => ({
                value: week,
                label: t('rhythm.theWeek', { week: t(`rhythm.weeks.${week}`) }),
              })),
            ]}
            value={'week' in on ? on.week : null}
            onChange={(week) =>
              setOn(week ? { week, weekday: 'weekday' in on ? on.weekday : 1 } : { day: 1 })
            }
          />
        </Field>
        {'day' in on ? (
          <Field label={t('rhythm.dayOfMonth')} hint={on.day > 28 ? t('rhythm.shortMonths') : undefined}>
            <Select
              label={t('rhythm.dayOfMonth')}
              options={oneTo(31).map((day) => ({ value: day, label: words.dayOfMonth(day) }))}
              value={on.day}
              onChange={(day) => setOn({ day })}
            />
          </Field>
        ) : (
          <Field label={t('rhythm.weekday')}>
            <Select
              label={t('rhythm.weekday')}
              options={WEEKDAYS.map((weekday) => ({
                value: weekday,
                label: format.weekday(weekday, 'long'),
              }))}
              value={on.weekday}
              onChange={(weekday) => setOn({ ...on, weekday })}
            />
          </Field>
        )}
      </Columns>
    </>
  );
}
