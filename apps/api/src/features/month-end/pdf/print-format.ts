import type { SessionCompany, Wording } from '@roundbook/contract';
import {
  dateIn,
  timeIn,
  type Instant,
  type Language,
  type LocalDate,
  type Money,
  type ReportPeriod,
} from '@roundbook/domain';
import { translate } from '../../../platform/translate';

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

/** Who issues a document, when, and in which language. */
export interface Issuer {
  company: SessionCompany;
  language: Language;
  now: Instant;
}

export interface PrintFormat {
  say(wording: Wording, values?: Record<string, unknown>): string;
  date(date: LocalDate, style?: Intl.DateTimeFormatOptions): string;
  period(period: ReportPeriod): string;
  moment(instant: Instant): string;
  duration(minutes: number): string;
  number(value: number): string;
  percent(value: number): string;
  money(amount: Money): string;
}

export function printFormat({ company: { timeZone, currency }, language }: Issuer): PrintFormat {
  const locale = LOCALES[language];
  const days = (style: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...style, timeZone: 'UTC' });
  const defaultDateFormat = days({ dateStyle: 'medium' });
  const date: PrintFormat['date'] = (day, style) =>
    (style ? days(style) : defaultDateFormat).format(new Date(day));
  const number: PrintFormat['number'] = (value) =>
    value.toLocaleString(locale, { maximumFractionDigits: 20 });
  return {
    date,
    number,
    say: (wording, values) => translate(language, wording, values),
    period: ({ from, to }) => days({ dateStyle: 'long' }).formatRange(new Date(from), new Date(to)),
    moment: (instant) => `${date(dateIn(instant, timeZone))}, ${timeIn(instant, timeZone)}`,
    duration(minutes) {
      if (minutes < 60) return `${minutes} min`;
      const hours = `${number(Math.floor(minutes / 60))} h`;
      return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
    },
    percent: (value) => (value / 100).toLocaleString(locale, { style: 'percent', maximumFractionDigits: 1 }),
    money: (amount) =>
      Number(amount).toLocaleString(locale, { style: 'currency', currency, minimumFractionDigits: 2 }),
  };
}
