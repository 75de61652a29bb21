import { canonicalTimeZone, LIMITS, normaliseTypedNumber, toInstant, unique } from '@roundbook/domain';
import { z } from 'zod';
import { NOT_A_NUMBER, says } from './validation';

export const id = z.uuid().toLowerCase();
export const byId = z.object({ id });

export function idList(max: number): z.ZodArray<typeof id> {
  return z.array(id).max(max).overwrite(unique);
}

/** Rises with each save. A save that carries an older one gets 409 and the current record. */
export const version = z.int32().min(1);

export function text(max: number = LIMITS.noteLength): z.ZodString {
  return z.string().trim().max(max);
}

export function requiredText(max: number = LIMITS.nameLength): z.ZodString {
  return text(max).min(1);
}

function isInSupportedYears(value: string): boolean {
  const year = Number(value.slice(0, 4));
  return year >= LIMITS.earliestYear && year <= LIMITS.latestYear;
}

const OUTSIDE_YEARS = {
  ...says(
    {
      en: 'Must be between the years {{from}} and {{to}}',
      fr: 'Doit être entre les années {{from}} et {{to}}',
    },
    { from: LIMITS.earliestYear, to: LIMITS.latestYear },
  ),
  abort: true,
};

export const localDate = z.iso.date({ abort: true }).refine(isInSupportedYears, OUTSIDE_YEARS);
export const timeOfDay = z.iso.time({ precision: -1, abort: true });

/** In a reply, always UTC. */
export const instant = z.iso.datetime();

/** In a request: any offset, but there must be one. */
export const instantInput = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInSupportedYears, OUTSIDE_YEARS)
  .transform((value) => toInstant(value));

export const timeZone = requiredText()
  .overwrite((name) => canonicalTimeZone(name) ?? name)
  .refine(
    canonicalTimeZone,
    says({ en: 'Use a time zone such as Europe/Paris', fr: 'Indiquez un fuseau comme Europe/Paris' }),
  );

export const currency = text()
  .toUpperCase()
  .refine(
    (code) => /^[A-Z]{3}$/.test(code),
    says({ en: 'Use a three-letter code such as EUR', fr: 'Indiquez un code de trois lettres comme EUR' }),
  );

export const position = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });

/** A number, or what someone typed for one ("7,5"). */
export function typedNumber(range: z.ZodNumber): z.ZodType<number, number | string> {
  return z
    .union([z.number(), text(LIMITS.nameLength).min(1).refine(normaliseTypedNumber, says(NOT_A_NUMBER))])
    .transform((value) => (typeof value === 'number' ? value : Number(normaliseTypedNumber(value))))
    .pipe(range);
}

/** An amount in a reply: text with two decimals, never a float. */
export const money = z.string().regex(/^-?\d+\.\d{2}$/);

/** A rate as typed ("45,5"), which becomes "45.50". */
export const moneyInput = text(LIMITS.nameLength)
  .min(1, { abort: true })
  .overwrite((typed) => normaliseTypedNumber(typed) ?? typed)
  .refine((amount) => /^\d+(\.\d{1,2})?$/.test(amount), {
    ...says({ en: 'Enter an amount such as 45.50', fr: 'Saisissez un montant comme 45,50' }),
    abort: true,
  })
  .refine(
    (amount) => Number(amount) <= LIMITS.rate,
    says({ en: 'Must be {{limit}} or less', fr: '{{limit}} au maximum' }, { limit: LIMITS.rate }),
  )
  .transform((amount) => Number(amount).toFixed(2));

/** A yes or no in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const pageQuery = z.object({
  offset: z.coerce.number<number>().int().min(0).max(10_000_000).default(0),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export const searchQuery = pageQuery.extend({ search: text(LIMITS.searchLength).default('') });

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextOffset: z.ZodNullable<z.ZodInt> }> {
  return z.object({ items: z.array(item), nextOffset: z.int().nullable() });
}
