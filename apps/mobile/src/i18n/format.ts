import {
  addDays,
  dateIn,
  remembered,
  timeIn,
  unique,
  type Instant,
  type Language,
  type LocalDate,
} from '@roundbook/domain';
import { i18n } from '.';

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };
const A_MONDAY = '2024-01-01';

const DATE_STYLES = {
  dayOfMonth: { day: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export interface Format {
  date(value: LocalDate | Instant, style?: DateStyle): string;
  dateRange(from: LocalDate | Instant, to: LocalDate | Instant): string;
  time(instant: Instant): string;
  dateTime(instant: Instant): string;
  /** Times alone within one day, and with their dates across days. */
  timeRange(from: Instant, to: Instant): string;
  dateTimeRange(from: Instant, to: Instant): string;
  /** 1 is Monday. */
  weekday(weekday: number, length?: 'short' | 'long'): string;
  duration(minutes: number): string;
  number(value: number, mostDecimals?: number): string;
  km(km: number): string;
  /** From 0 to 100. */
  percent(value: number): string;
  money(amount: string): string;
  megabytes(bytes: number): string;
}

function createFormat(language: Language, timeZone: string, currency: string): Format {
  const locale = LOCALES[language];
  const t = i18n.getFixedT(language);
  // Intl formatters are slow to construct, and a list uses the same few thousands of times.
  const dates = remembered(
    (style: DateStyle) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const numbers = remembered(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const amounts = new Intl.NumberFormat(locale, { style: 'currency', currency, minimumFractionDigits: 2 });

  const dayOf = (value: string): LocalDate => (value.includes('T') ? dateIn(value, timeZone) : value);
  const date: Format['date'] = (value, style = 'medium') => dates(style).format(new Date(dayOf(value)));
  const time: Format['time'] = (instant) => timeIn(instant, timeZone);
  const dateTime: Format['dateTime'] = (instant) => `${date(instant, 'day')}, ${time(instant)}`;
  const number: Format['number'] = (value, mostDecimals = 1) => numbers(mostDecimals).format(value);
  const dateTimeRange: Format['dateTimeRange'] = (from, to) =>
    from === to
      ? dateTime(from)
      : `${dateTime(from)} – ${dayOf(from) === dayOf(to) ? time(to) : dateTime(to)}`;

  return {
    date,
    time,
    dateTime,
    dateTimeRange,
    number,
    dateRange(from, to) {
      if (dayOf(from) === dayOf(to)) return date(from);
      const sameMonth = dayOf(from).slice(0, 7) === dayOf(to).slice(0, 7);
      if (sameMonth) return `${date(from, 'dayOfMonth')} – ${date(to)}`;
      const sameYear = dayOf(from).slice(0, 4) === dayOf(to).slice(0, 4);
      return `${date(from, sameYear ? 'short' : 'medium')} – ${date(to)}`;
    },
    timeRange: (from, to) =>
      dayOf(from) === dayOf(to) ? unique([time(from), time(to)]).join(' – ') : dateTimeRange(from, to),
    weekday: (weekday, length = 'short') =>
      date(addDays(A_MONDAY, weekday - 1), length === 'short' ? 'shortWeekday' : 'weekday'),
    duration(signedMinutes) {
      const total = Math.round(Math.abs(signedMinutes));
      const parts = { hours: number(Math.floor(total / 60)), minutes: total % 60 };
      const withHours = parts.minutes === 0 ? 'units.hours' : 'units.hoursAndMinutes';
      return (signedMinutes < 0 && total > 0 ? '−' : '') + t(total < 60 ? 'units.minutes' : withHours, parts);
    },
    km: (km) => t('units.km', { value: number(km) }),
    percent: (value) => t('units.percent', { value: number(value) }),
    money: (amount) => amounts.format(Number(amount)),
    megabytes: (bytes) => t('units.megabytes', { value: number(bytes / 2 ** 20) }),
  };
}

export const formatFor = remembered(createFormat);
