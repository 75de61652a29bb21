import type { exportEndpoints } from '@roundbook/contract';
import type { Handlers } from '../../../platform/http/handlers';
import { interventionsCsv } from './interventions-csv';
import { performancePdf, visitReportPdf } from './pdf-files';
import { statementCsv } from './statement-csv';

export const exportHandlers: Handlers<typeof exportEndpoints> = {
  exportInterventions: (context, { query }) => interventionsCsv(context, query),
  exportStatement: (context, { query }) => statementCsv(context, query),
  exportPerformancePdf: (context, { query }) => performancePdf(context, query),
  exportReportPdf: (context, { params }) => visitReportPdf(context, params.id),
};
