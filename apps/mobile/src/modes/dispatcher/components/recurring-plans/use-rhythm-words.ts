import { rhythmMonths, type MonthlyRhythm, type Rhythm } from '@roundbook/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks';

interface RhythmWords {
  /** "Every quarter on the first Monday (Feb, May, Aug, Nov)". */
  sentence(rhythm: Rhythm): string;
  dayOfMonth(day: number): string;
  months(rhythm: Pick<MonthlyRhythm, 'frequency' | 'month'>): string;
}

export function useRhythmWords(): RhythmWords {
  const { t } = useTranslation('rollouts');
  const format = useFormat();

  const dayOfMonth: RhythmWords['dayOfMonth'] = (day) => t('rhythm.day', { count: day, ordinal: true });
  const months: RhythmWords['months'] = (rhythm) =>
    rhythmMonths(rhythm)
      .map((month) =>
        format.date(
          `2000-${String(month).padStart(2, '0')}-01`,
          rhythm.frequency === 'quarterly' ? 'shortMonth' : 'monthName',
        ),
      )
      .join(', ');

  function listed(names: string[]): string {
    const last = names[names.length - 1];
    return names.length > 1 ? t('rhythm.and', { first: names.slice(0, -1).join(', '), last }) : last;
  }

  function sentence(rhythm: Rhythm): string {
    if ('weekdays' in rhythm) {
      const days = listed(rhythm.weekdays.map((weekday) => format.weekday(weekday, 'long')));
      return t(`rhythm.sentences.${rhythm.frequency}`, { days });
    }
    const { on } = rhythm;
    const day =
      'day' in on
        ? dayOfMonth(on.day)
        : `${t(`rhythm.weeks.${on.week}`)} ${format.weekday(on.weekday, 'long')}`;
    return t(`rhythm.sentences.${rhythm.frequency}`, { day, months: months(rhythm) });
  }

  return { sentence, dayOfMonth, months };
}
