import type { ImportPreview, Wording } from '@roundbook/contract';
import {
  askDateOrder,
  columnSample,
  columnsToRemember,
  findTable,
  knownHeaderCount,
  LIMITS,
  matchColumns,
  readTable,
  unusablePositionHeaders,
  type ColumnMatch,
  type DateOrder,
  type ImportKind,
  type ReadRow,
  type RememberedColumns,
  type SheetTable,
} from '@roundbook/domain';
import { AppError, invalidField } from '../../../platform/app-error';
import type { Company } from '../../../platform/context';
import { readCsv } from './read-csv';
import { isXlsx, readXlsx, type Tab } from './read-xlsx';
import { tooManyRows } from './sheet-limits';

const EXAMPLES = 3;
const NO_SUCH_TAB: Wording = { en: 'The file has no such tab', fr: 'Le fichier n’a pas cet onglet' };

export interface SheetRequest {
  file: Uint8Array;
  kind: ImportKind;
  company: Pick<Company, 'timeZone' | 'depot'>;
  remembered: RememberedColumns;
  choices: { tab?: number; headerRow?: number; columns?: ColumnMatch; dateOrder?: DateOrder };
}

export interface Sheet {
  layout: Pick<
    ImportPreview,
    'tabs' | 'tab' | 'headerRow' | 'columns' | 'unusablePositionHeaders' | 'dateQuestion'
  >;
  table: SheetTable;
  rows: ReadRow[];
  toRemember: RememberedColumns;
}

/** A cover page or a tab of notes often comes before the list. */
function likeliestTab(tabs: Tab[]): number {
  const tables = tabs.map(({ rows }) => findTable(rows));
  const filled = tables.filter(({ rows }) => rows.length > 0);
  const list = filled.find(({ headers }) => knownHeaderCount({ cells: headers }) >= 2) ?? filled[0];
  return Math.max(tables.indexOf(list), 0) + 1;
}

export async function readSheet({ file, kind, company, remembered, choices }: SheetRequest): Promise<Sheet> {
  const tabs = isXlsx(file) ? await readXlsx(file) : [{ name: '', rows: readCsv(file) }];
  const tab = choices.tab ?? likeliestTab(tabs);
  if (tab > tabs.length) throw invalidField('tab', NO_SUCH_TAB);
  const table = findTable(tabs[tab - 1].rows, choices.headerRow);
  if (table.rows.length === 0) throw new AppError('sheetEmpty');
  if (table.rows.length > LIMITS.importRows) throw tooManyRows();

  const guessed = matchColumns(table, kind, remembered, company.depot);
  const match = table.headers.map((_, column) => (choices.columns ?? guessed)[column] ?? null);
  const dateQuestion = askDateOrder(table, match, choices.dateOrder);
  return {
    layout: {
      tabs: isXlsx(file) ? tabs.map(({ name }) => name) : [],
      tab,
      headerRow: table.headerRow,
      columns: table.headers.map((header, column) => ({
        header,
        field: match[column],
        examples: columnSample(table, column, EXAMPLES),
      })),
      unusablePositionHeaders: unusablePositionHeaders(table, match),
      dateQuestion,
    },
    table,
    rows: readTable(table, match, { timeZone: company.timeZone, dateOrder: dateQuestion?.answer ?? null }),
    toRemember: columnsToRemember(table.headers, match, guessed),
  };
}
