import type { PeriodFilter } from '@roundbook/contract';
import type { CompanyContext } from '../../../platform/context';
import type { FileReply } from '../../../platform/http/handlers';
import { streamPeriodRows, type ExportRow } from '../figures/period-rows';
import { BILL_COLUMNS, COST_COLUMN, csvFile, CURRENCY_COLUMN, type CsvColumns } from './csv-file';
import { STATUS_LABELS } from './labels';

// Yes and no are 1 and 0, so that a column's sum is its tile.
const COLUMNS: CsvColumns<ExportRow> = {
  number: (row) => row.number,
  reference: (row) => row.reference,
  client: (row) => row.clientName,
  billingRef: (row) => row.billingRef,
  contract: (row) => row.contractName,
  service: (row) => row.serviceName,
  site: (row) => row.siteLabel,
  address: (row) => row.siteAddress,
  technician: (row) => row.technicianName,
  status: (row, { language }) => STATUS_LABELS[row.status][language],
  plannedStart: (row) => row.plannedStart,
  slaDueAt: (row) => row.slaDueAt,
  doneAt: (row) => row.doneAt,
  done: (row) => Number(row.doneAt !== null),
  slaMet: (row) => (row.slaMet === null ? null : Number(row.slaMet)),
  openOverdue: (row) => Number(row.openOverdue),
  visits: (row) => row.visits,
  travelMin: (row) => row.travelMin,
  workMin: (row) => row.workMin,
  onsiteMin: (row) => row.onsiteMin,
  overtimeMin: (row) => row.overtimeMin,
  km: (row) => row.km,
  ...BILL_COLUMNS,
};

export async function interventionsCsv(
  context: CompanyContext,
  query: PeriodFilter & { includeInternalCosts: boolean },
): Promise<FileReply> {
  // Enough to sort 100,000 rows without going to disk.
  await context.db.rows(`set local work_mem = '64MB'`);
  return csvFile<ExportRow>(context, query, {
    name: { en: 'interventions', fr: 'interventions' },
    columns: { ...COLUMNS, ...(query.includeInternalCosts && COST_COLUMN), ...CURRENCY_COLUMN },
    rowBatches: streamPeriodRows(context, query),
  });
}
