import type { RowSelection } from '@roundbook/contract';
import type { Format } from '@/i18n/format';
import type { Tone } from '@/theme';

export type Unit = 'count' | 'percent' | 'minutes' | 'money';

interface Measure {
  unit: Unit;
  tone: Tone;
  /** Which way is good news, where that can be said. */
  better?: 'up' | 'down';
  rows: RowSelection;
}

const measures = {
  done: { unit: 'count', tone: 'info', better: 'up', rows: 'done' },
  slaCompliance: { unit: 'percent', tone: 'success', better: 'up', rows: 'slaMissed' },
  openOverdue: { unit: 'count', tone: 'danger', better: 'down', rows: 'openOverdue' },
  averageOnsiteMin: { unit: 'minutes', tone: 'cyan', rows: 'onsite' },
  overtimeMin: { unit: 'minutes', tone: 'orange', better: 'down', rows: 'overtime' },
  billable: { unit: 'money', tone: 'info', better: 'up', rows: 'billable' },
  subcontractCost: { unit: 'money', tone: 'violet', rows: 'subcontractCost' },
} satisfies Record<string, Measure>;

export type MeasureName = keyof typeof measures;
export const MEASURES: Record<MeasureName, Measure> = measures;

export function formatFigure(format: Format, unit: Unit, value: string | number | null): string {
  if (value === null) return '–';
  if (unit === 'money') return format.money(String(value));
  return { count: format.number, percent: format.percent, minutes: format.duration }[unit](Number(value));
}
