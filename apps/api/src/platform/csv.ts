import { Readable } from 'node:stream';
import type { Language } from '@roundbook/domain';
import { stringify } from 'csv-stringify';

/** A decimal held as text, such as an amount, to be written as a number. */
export interface DecimalCell {
  decimal: string;
}

export type CsvCell = string | number | DecimalCell | null;

export const CSV_TYPE = 'text/csv; charset=utf-8';

const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  fr: { delimiter: ';', decimalMark: ',' },
};

/** CSV as Excel expects it in that language. Text that starts like a formula stays text. */
export function csvStream(
  language: Language,
  rows: Iterable<CsvCell[]> | AsyncIterable<CsvCell[]>,
): Readable {
  const { delimiter, decimalMark } = DIALECTS[language];
  const asNumber = (digits: string) => ({ value: digits.replace('.', decimalMark), escape_formulas: false });
  return Readable.from(rows).compose(
    stringify({
      bom: true,
      delimiter,
      record_delimiter: 'windows',
      escape_formulas: true,
      quoted_match: /[\r\n,;\t]/,
      cast: {
        number: (value) => ({ ...asNumber(String(value)), quoted_match: null }),
        object: (cell) => ({ ...asNumber((cell as unknown as DecimalCell).decimal), quoted_match: null }),
      },
    }),
  );
}
