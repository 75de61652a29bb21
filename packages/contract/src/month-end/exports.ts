import { MANAGERS, OFFICE } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, queryFlag } from '../primitives';
import { periodFilter } from './period';
import { STATEMENTS } from './statements';

export const exportEndpoints = {
  exportInterventions: endpoint({
    method: 'GET',
    path: '/exports/interventions',
    summary: 'A period as CSV, one row for each intervention',
    roles: MANAGERS,
    query: periodFilter.safeExtend({ includeInternalCosts: queryFlag.default(false) }),
    download: 'text/csv',
  }),
  exportStatement: endpoint({
    method: 'GET',
    path: '/exports/statement',
    summary: 'One of the three statements as CSV',
    roles: MANAGERS,
    query: periodFilter.safeExtend({ statement: z.enum(STATEMENTS) }),
    download: 'text/csv',
  }),
  exportPerformancePdf: endpoint({
    method: 'GET',
    path: '/exports/performance',
    summary: 'A period’s performance report for a client: KPIs, a chart and the missed SLAs',
    roles: MANAGERS,
    query: periodFilter,
    download: 'application/pdf',
  }),
  exportReportPdf: endpoint({
    method: 'GET',
    path: '/visits/:id/report/pdf',
    summary: 'A visit’s report for the client: times, answers, photos and signatures',
    roles: OFFICE,
    params: byId,
    download: 'application/pdf',
  }),
};
