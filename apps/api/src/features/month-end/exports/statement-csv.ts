import type { BillingLine, PeriodFilter, StatementKind, SubcontractLine } from '@roundbook/contract';
import type { CompanyContext } from '../../../platform/context';
import type { DecimalCell } from '../../../platform/csv';
import type { FileReply } from '../../../platform/http/handlers';
import {
  billingStatement,
  streamWorkedDays,
  subcontractStatement,
  type PayrollDay,
} from '../figures/statements';
import { BILL_COLUMNS, COST_COLUMN, csvFile, CURRENCY_COLUMN, type CsvColumns } from './csv-file';
import { LABELS } from './labels';

function inHours(minutes: number): DecimalCell {
  return { decimal: (minutes / 60).toFixed(2) };
}

const TIME_COLUMNS: CsvColumns<{ visits: number; travelMin: number; workMin: number }> = {
  visits: (line) => line.visits,
  travelMin: (line) => line.travelMin,
  workMin: (line) => line.workMin,
  totalMin: (line) => line.travelMin + line.workMin,
};

const BILLING: CsvColumns<BillingLine> = {
  client: (line) => line.clientName,
  billingRef: (line) => line.billingRef,
  contract: (line) => line.contractName,
  visits: (line) => line.visits,
  workMin: (line) => line.workMin,
  overtimeMin: (line) => line.overtimeMin,
  km: (line) => line.km,
  ...BILL_COLUMNS,
  ...CURRENCY_COLUMN,
};

const HOURS: CsvColumns<PayrollDay> = {
  technician: (day) => day.technicianName,
  username: (day) => day.username,
  employment: (day, { language }) => LABELS[day.employment][language],
  date: (day) => day.date,
  dailyHours: (day) => day.dailyHours,
  ...TIME_COLUMNS,
  overtimeMin: (day) => day.overtimeMin,
  totalHours: (day) => inHours(day.travelMin + day.workMin),
  overtimeHours: (day) => inHours(day.overtimeMin),
};

const SUBCONTRACTING: CsvColumns<SubcontractLine> = {
  firm: (line) => line.firm,
  subcontractor: (line) => line.technicianName,
  ...TIME_COLUMNS,
  hourlyRate: (line) => ({ decimal: line.subcontractRate }),
  ...COST_COLUMN,
  ...CURRENCY_COLUMN,
};

export async function statementCsv(
  context: CompanyContext,
  query: PeriodFilter & { statement: StatementKind },
): Promise<FileReply> {
  switch (query.statement) {
    case 'billing':
      return csvFile(context, query, {
        name: { en: 'billing', fr: 'facturation' },
        columns: BILLING,
        rowBatches: [(await billingStatement(context, query)).lines],
      });
    case 'hours':
      return csvFile(context, query, {
        name: { en: 'hours', fr: 'heures' },
        columns: HOURS,
        rowBatches: streamWorkedDays(context, query),
      });
    case 'subcontracting':
      return csvFile(context, query, {
        name: { en: 'subcontracting', fr: 'sous-traitance' },
        columns: SUBCONTRACTING,
        rowBatches: [(await subcontractStatement(context, query)).lines],
      });
  }
}
