import type { PeriodFilter, Wording } from '@roundbook/contract';
import type { CompanyContext } from '../../../platform/context';
import { CSV_TYPE, csvStream, type CsvCell } from '../../../platform/csv';
import type { FileReply } from '../../../platform/http/handlers';
import { LABELS } from './labels';
import { periodFileName } from './period-scope';

/** Each column's cell, under the key of its heading, in the order of the file. */
export type CsvColumns<Row> = {
  [Heading in keyof typeof LABELS]?: (row: Row, context: CompanyContext) => CsvCell;
};

interface CsvContent<Row> {
  name: Wording;
  columns: CsvColumns<Row>;
  rowBatches: Iterable<Row[]> | AsyncIterable<Row[]>;
}

export async function csvFile<Row>(
  context: CompanyContext,
  filter: PeriodFilter,
  { name, columns, rowBatches }: CsvContent<Row>,
): Promise<FileReply> {
  const cells = Object.values(columns);
  async function* generateCellBatches(): AsyncGenerator<CsvCell[][]> {
    yield [Object.keys(columns).map((heading) => LABELS[heading as keyof typeof LABELS][context.language])];
    for await (const rows of rowBatches) yield rows.map((row) => cells.map((cell) => cell(row, context)));
  }
  return {
    filename: `${await periodFileName(context, filter, name)}.csv`,
    contentType: CSV_TYPE,
    body: csvStream(context.language, generateCellBatches()),
  };
}

export const BILL_COLUMNS: CsvColumns<Record<'labour' | 'overtimePremium' | 'travel' | 'billable', string>> =
  {
    labour: (row) => ({ decimal: row.labour }),
    overtimePremium: (row) => ({ decimal: row.overtimePremium }),
    travel: (row) => ({ decimal: row.travel }),
    billable: (row) => ({ decimal: row.billable }),
  };

export const COST_COLUMN: CsvColumns<{ subcontractCost: string }> = {
  subcontractCost: (row) => ({ decimal: row.subcontractCost }),
};

export const CURRENCY_COLUMN: CsvColumns<unknown> = { currency: (_, { company }) => company.currency };
