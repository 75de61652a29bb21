import type { KpiReport, PeriodKpis, PeriodRow, Wording } from '@roundbook/contract';
import { minutesBetween } from '@roundbook/domain';
import { LABELS, STATUS_LABELS } from '../exports/labels';
import { printDoneChart } from './done-chart';
import type { Issuer, PrintFormat } from './print-format';
import { printTable, type PrintColumn } from './print-table';
import { INK, PAGE, STYLES } from './print-theme';
import { Printer } from './printer';

const WORDS = {
  title: { en: 'Performance report', fr: 'Rapport de performance' },
  allClients: { en: 'All clients', fr: 'Tous les clients' },
  before: { en: 'Before: {{value}}', fr: 'Avant\u00a0: {{value}}' },
  comparedWith: { en: 'Compared with {{period}}.', fr: 'Période comparée\u00a0: {{period}}.' },
  provisional: {
    en: 'Some visits are still being checked, so these figures may change.',
    fr: 'Certaines visites sont encore en cours de vérification\u00a0: ces chiffres peuvent évoluer.',
  },
  missed: { en: 'Missed SLAs ({{total}})', fr: 'SLA dépassés ({{total}})' },
  noneMissed: {
    en: 'No intervention was finished late in this period.',
    fr: 'Aucune intervention n’a été terminée en retard sur cette période.',
  },
  overdue: { en: 'Open and overdue ({{total}})', fr: 'Ouvertes en retard ({{total}})' },
  lateBy: { en: 'Late by', fr: 'Retard' },
  more: {
    en: 'Not shown here, but in the CSV export: {{rest}} more.',
    fr: 'Non affichées ici, mais dans l’export CSV\u00a0: {{rest}} de plus.',
  },
} satisfies Record<string, Wording>;

const DASH = '–';
const TILE = { height: 62, edge: 3, padding: 9 };

const TILES: { label: Wording; value(kpis: PeriodKpis, format: PrintFormat): string }[] = [
  {
    label: { en: 'Interventions done', fr: 'Interventions terminées' },
    value: ({ done }, format) => format.number(done),
  },
  {
    label: { en: 'SLA compliance', fr: 'Respect des SLA' },
    value: ({ slaCompliance }, format) => (slaCompliance === null ? DASH : format.percent(slaCompliance)),
  },
  { label: LABELS.openOverdue, value: ({ openOverdue }, format) => format.number(openOverdue) },
  {
    label: { en: 'Average on-site time', fr: 'Temps moyen sur site' },
    value: ({ averageOnsiteMin }, format) =>
      averageOnsiteMin === null ? DASH : format.duration(averageOnsiteMin),
  },
  {
    label: { en: 'Overtime hours', fr: 'Heures supplémentaires' },
    value: ({ overtimeMin }, format) => format.duration(overtimeMin),
  },
  { label: LABELS.billable, value: ({ billable }, format) => format.money(billable) },
];

interface PerformanceContent {
  issuer: Issuer;
  /** The client and the contract, when the report is narrowed to them. */
  scope: string[];
  kpis: KpiReport;
  missed: PeriodRow[];
  overdue: PeriodRow[];
}

function printTiles(printer: Printer, { current, previous, inReview, closed }: KpiReport): void {
  const { pdf, format } = printer;
  printer.grid(
    TILES,
    3,
    () => TILE.height,
    ({ label, value }, { x, y, width }) => {
      const inside = { x: x + TILE.edge + TILE.padding, width: width - TILE.edge - TILE.padding };
      pdf.rect(x, y, width, TILE.height).fill(INK.panel).rect(x, y, TILE.edge, TILE.height).fill(INK.primary);
      printer.write(
        format.say(label).toUpperCase(),
        { ...STYLES.label, color: INK.body },
        { ...inside, y: y + TILE.padding },
      );
      printer.write(value(current, format), STYLES.figure, inside);
      printer.write(
        format.say(WORDS.before, { value: value(previous, format) }),
        { ...STYLES.caption, color: INK.body },
        inside,
      );
    },
  );
  printer.write(format.say(WORDS.comparedWith, { period: format.period(previous) }), STYLES.caption);
  if (inReview.flagged > 0 && !closed) printer.write(format.say(WORDS.provisional), STYLES.caption);
  pdf.y += PAGE.gap;
}

function printInterventions(
  printer: Printer,
  title: Wording,
  rows: PeriodRow[],
  total: number,
  lastColumns: PrintColumn<PeriodRow>[],
): void {
  const { say, number, moment } = printer.format;
  printer.heading(say(title, { total: number(total) }));
  printTable<PeriodRow>(
    printer,
    [
      { title: say(LABELS.number), share: 3, text: (row) => `${row.number}\n${row.reference}` },
      {
        title: say(LABELS.site),
        share: 8,
        text: (row) => `${row.siteLabel} · ${row.serviceName}\n${row.siteAddress}`,
      },
      { title: say(LABELS.slaDueAt), share: 4.5, text: (row) => moment(row.slaDueAt) },
      ...lastColumns,
    ],
    rows,
  );
  if (total > rows.length)
    printer.write(say(WORDS.more, { rest: number(total - rows.length) }), STYLES.caption);
}

export function renderPerformance({
  issuer,
  scope,
  kpis,
  missed,
  overdue,
}: PerformanceContent): Promise<Uint8Array> {
  const printer = new Printer(issuer);
  const { say, period, moment, duration } = printer.format;
  const { done, slaMet, openOverdue } = kpis.current;

  printer.banner(say(WORDS.title), `${scope.join(' · ') || say(WORDS.allClients)} · ${period(kpis.current)}`);
  printTiles(printer, kpis);
  if (done > 0) printDoneChart(printer, kpis);
  printInterventions(printer, WORDS.missed, missed, done - slaMet, [
    { title: say(LABELS.doneAt), share: 4.5, text: (row) => moment(row.doneAt!) },
    {
      title: say(WORDS.lateBy),
      share: 3.2,
      text: (row) => duration(minutesBetween(row.slaDueAt, row.doneAt!)),
    },
  ]);
  if (done === slaMet) printer.write(say(WORDS.noneMissed), STYLES.body);
  if (openOverdue > 0) {
    printInterventions(printer, WORDS.overdue, overdue, openOverdue, [
      { title: say(LABELS.plannedStart), share: 4.5, text: (row) => moment(row.plannedStart) },
      { title: say(LABELS.status), share: 3.2, text: (row) => say(STATUS_LABELS[row.status]) },
    ]);
  }
  return printer.finish();
}
