import type { KpiReport, Wording } from '@roundbook/contract';
import { axisMarks, type SeriesStep } from '@roundbook/domain';
import { LABELS } from '../exports/labels';
import { INK, PAGE, STYLES } from './print-theme';
import type { Printer } from './printer';

const TITLES: Record<SeriesStep, Wording> = {
  day: { en: 'Interventions done by day', fr: 'Interventions terminées par jour' },
  week: { en: 'Interventions done by week', fr: 'Interventions terminées par semaine' },
  month: { en: 'Interventions done by month', fr: 'Interventions terminées par mois' },
};
const LEGEND = [
  { color: INK.primary, label: LABELS.slaMet },
  { color: INK.danger, label: { en: 'SLA missed', fr: 'SLA dépassé' } },
];

const CHART = { legend: 28, plot: 120, dates: 18, axis: 34, widestBar: 36, mostDates: 12 };

/** Bars of the interventions done, with the missed SLAs on top of the met ones. */
export function printDoneChart(printer: Printer, { series, step }: KpiReport): void {
  const { pdf, format } = printer;
  printer.heading(format.say(TITLES[step]), CHART.legend + CHART.plot + CHART.dates);
  const top = pdf.y;
  const left = PAGE.margin + CHART.axis;
  const floor = top + CHART.legend + CHART.plot;
  const marks = axisMarks(Math.max(...series.map(({ done }) => done)));
  const yOf = (count: number): number => floor - (count / marks[marks.length - 1]) * CHART.plot;

  LEGEND.forEach(({ color, label }, index) => {
    const x = left + index * 80;
    pdf.circle(x + 3, top + 4.5, 3).fill(color);
    printer.write(format.say(label), STYLES.caption, { x: x + 10, y: top });
  });
  for (const mark of marks) {
    printer.rule(yOf(mark), left);
    printer.write(format.number(mark), STYLES.caption, {
      x: 0,
      y: yOf(mark) - 4.5,
      width: left - 5,
      align: 'right',
    });
  }

  const slot = (PAGE.contentWidth - CHART.axis) / series.length;
  const bar = Math.min(slot * 0.7, CHART.widestBar);
  const longestValue = Math.max(...series.map(({ done }) => format.number(done).length));
  const valueStyle = { ...STYLES.cell, size: Math.min(STYLES.caption.size, (1.55 * slot) / longestValue) };
  series.forEach(({ from, done, slaMet }, index) => {
    const middle = left + (index + 0.5) * slot;
    const centred = { x: middle - 30, width: 60, align: 'center' } as const;
    if (done > slaMet) pdf.rect(middle - bar / 2, yOf(done), bar, yOf(slaMet) - yOf(done)).fill(INK.danger);
    if (slaMet > 0) pdf.rect(middle - bar / 2, yOf(slaMet), bar, floor - yOf(slaMet)).fill(INK.primary);
    if (done > 0)
      printer.write(format.number(done), valueStyle, { ...centred, y: yOf(done) - valueStyle.size - 3 });
    if (index % Math.ceil(series.length / CHART.mostDates) > 0) return;
    const date = format.date(
      from,
      step === 'month' ? { month: 'short', year: '2-digit' } : { day: 'numeric', month: 'short' },
    );
    printer.write(date, STYLES.caption, { ...centred, y: floor + 5 });
  });
  pdf.y = floor + CHART.dates + PAGE.gap;
}
