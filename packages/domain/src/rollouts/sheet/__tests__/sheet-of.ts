import { matchColumns } from '../column-match';
import { askDateOrder, readTable } from '../read-table';
import { findTable } from '../sheet-table';

export function tableOf(...lines) {
  return findTable(lines.map((line, index) => ({ row: index + 1, cells: line.split(';') })));
}

export function rowsOf(kind, ...lines) {
  const table = tableOf(...lines);
  const match = matchColumns(table, kind, []);
  const dateOrder = askDateOrder(table, match, undefined)?.answer ?? null;
  return readTable(table, match, { timeZone: 'Europe/Paris', dateOrder });
}
