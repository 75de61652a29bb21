import type { kpiEndpoints, statementEndpoints } from '@roundbook/contract';
import type { Handlers } from '../../../platform/http/handlers';
import { kpiReport } from './kpi-report';
import { listPeriodRows } from './period-rows';
import { billingStatement, hoursStatement, subcontractStatement, workedDaysOf } from './statements';

export const figureHandlers: Handlers<typeof kpiEndpoints & typeof statementEndpoints> = {
  getKpis: (context, { query }) => kpiReport(context, query),
  listPeriodRows: (context, { query }) => listPeriodRows(context, query),
  getBillingStatement: (context, { query }) => billingStatement(context, query),
  getHoursStatement: (context, { query }) => hoursStatement(context, query),
  listWorkedDays: async (context, { params, query }) => ({
    days: await workedDaysOf(context, query, params.id),
  }),
  getSubcontractStatement: (context, { query }) => subcontractStatement(context, query),
};
