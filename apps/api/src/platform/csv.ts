import { Readable } from 'node:stream';
import type { Language } from '@roundbook/domain';
import { stringify, type Options } from 'csv-stringify/sync';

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

function optionsFor(language: Language): Options {
  const { delimiter, decimalMark } = DIALECTS[language];
  // Options returned with a cell are slow to apply, and only a minus sign needs any.
  const asNumber = (digits: string) => {
    const value = digits.replace('.', decimalMark);
    return value.startsWith('-') ? { value, escape_formulas: false } : value;
  };
  return {
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /^(?!-?\d+,\d+$).*?[\r\n,;\t]/s,
    cast: {
      number: (value) => asNumber(String(value)),
      object: (cell) => asNumber((cell as unknown as DecimalCell).decimal),
    },
  };
}

/** CSV as Excel expects it in that language. Text that starts like a formula stays text. */
export function csvStream(
  language: Language,
  rowBatches: Iterable<CsvCell[][]> | AsyncIterable<CsvCell[][]>,
): Readable {
  async function* stringifyBatches(): AsyncGenerator<string> {
    const options = { ...optionsFor(language), bom: true };
    for await (const rows of rowBatches) {
      yield stringify(rows, options);
      options.bom = false;
    }
  }
  return Readable.from(stringifyBatches(), { objectMode: false });
}
