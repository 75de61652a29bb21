import type { visitReportEndpoints } from '@roundbook/contract';
import { found } from '../../../platform/app-error';
import type { Handlers } from '../../../platform/http/handlers';
import { reportsOfVisits } from './queries';
import { storeReport } from './store-report';

export const visitReportHandlers: Handlers<typeof visitReportEndpoints> = {
  saveReportDraft: (context, { body }) => storeReport(context, body, 'draft'),
  submitReport: (context, { body }) => storeReport(context, body, 'submitted'),

  async getVisitReport(context, { params: { id } }) {
    found(await context.db.table('visits').where({ id }).first('id'));
    const [report = null] = await reportsOfVisits(context, [id]);
    return { report };
  },
};
