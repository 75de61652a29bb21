import type { correctionEndpoints, reviewEndpoints } from '@roundbook/contract';
import type { Handlers } from '../../../platform/http/handlers';
import { acceptVisitFlags, correctVisit, decideVisitBilling } from './corrections';
import { sendReportBack, validateReports } from './report-decisions';
import { reviewQueue } from './review-items';
import { visitReview } from './visit-review';

export const reviewHandlers: Handlers<typeof reviewEndpoints & typeof correctionEndpoints> = {
  listReviewQueue: (context, { query }) => reviewQueue(context, query),
  getVisitReview: (context, { params }) => visitReview(context, params.id),
  validateReports: async (context, { body }) => ({ results: await validateReports(context, body.reports) }),
  sendReportBack: (context, { params, body }) =>
    sendReportBack(context, { visitId: params.id, revision: body.revision }, body.comment),
  correctVisit: (context, { params, body }) => correctVisit(context, params.id, body),
  decideVisitBilling: (context, { params, body }) => decideVisitBilling(context, params.id, body),
  acceptVisitFlags: (context, { params, body }) => acceptVisitFlags(context, params.id, body),
};
