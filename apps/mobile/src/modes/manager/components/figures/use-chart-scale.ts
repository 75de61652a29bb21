import { axisMarks } from '@roundbook/domain';
import { useTranslation } from 'react-i18next';
import type { Unit } from './measures';
import { useFormat } from '@/hooks';
import { colors, fonts } from '@/theme';

const MOST_MINUTES_ON_AXIS = 180;

/** SVG text ignores the user's text size, so charts apply `textScale` themselves. */
export function getAxisTextProps(textScale: number): { fontFamily: string; fontSize: number; fill: string } {
  return { fontFamily: fonts.medium, fontSize: 11 * textScale, fill: colors.ink.subtle };
}

export interface Bar {
  key: string;
  /** Read out, and shown where there is room. */
  label: string;
  value: number | null;
  text: string;
}

export interface ChartProps<Item extends Bar = Bar> {
  title: string;
  bars: Item[];
  unit: Unit;
  color: string;
}

interface ChartScale {
  marks: { share: number; text: string }[];
  /** How far along the axis a value lies, from 0 to 1. */
  shareOf(value: number): number;
  /** In a few characters, without its unit. */
  brief(value: number): string;
}

export function useChartScale({ bars, unit }: ChartProps): ChartScale {
  const { t } = useTranslation(['monthEnd', 'common']);
  const format = useFormat();
  const largest = unit === 'percent' ? 100 : Math.max(0, ...bars.map(({ value }) => value ?? 0));
  const perStep = unit === 'minutes' && largest > MOST_MINUTES_ON_AXIS ? 60 : 1;
  const marks = axisMarks(largest / perStep).map((mark) => mark * perStep);
  const shareOf = (value: number): number => value / marks[marks.length - 1];

  function brief(value: number): string {
    const steps = value / perStep;
    const rounded = (figure: number): string => format.number(figure, figure < 100 ? 1 : 0);
    if (steps >= 1e6) return t('charts.millions', { value: rounded(steps / 1e6) });
    return steps >= 1e3 ? t('charts.thousands', { value: rounded(steps / 1e3) }) : rounded(steps);
  }

  function withUnit(value: number): string {
    if (unit === 'percent') return format.percent(value);
    if (unit !== 'minutes') return brief(value);
    return perStep === 60
      ? t('common:units.hours', { hours: brief(value) })
      : t('common:units.minutes', { minutes: value });
  }

  return { shareOf, brief, marks: marks.map((mark) => ({ share: shareOf(mark), text: withUnit(mark) })) };
}
