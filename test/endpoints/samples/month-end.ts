import type { monthEndEndpoints } from '@roundbook/contract';
import { addDays, addMonths, startOfMonth } from '@roundbook/domain';
import { cantComplete, tap } from '../../support/field';
import type { Cast } from '../cast';
import { onStartedVisit, reportedVisit } from './field';
import { everything, nothing, on, type Samples } from './sample';

function lastThirtyDays({ today }: Cast) {
  return { query: { from: addDays(today, -29), to: today } };
}

function forOurClient(cast: Cast) {
  const { client, contract } = cast.catalogue;
  return { query: { ...lastThirtyDays(cast).query, clientId: client.id, contractId: contract.id } };
}

async function deciding<const Body>({ admin }: Cast, id: string, body: Body) {
  const { version } = await admin.api.getVisitReview({ params: { id } });
  return { params: { id }, body: { ...body, version, reason: 'Agreed by phone' } };
}

let monthsTaken = 0;

function pastMonth({ today }: Cast) {
  return { params: { month: addMonths(startOfMonth(today), -++monthsTaken) } };
}

async function closedMonth(cast: Cast) {
  const month = pastMonth(cast);
  await cast.admin.api.closeMonth(month);
  return month;
}

export const monthEndSamples: Samples<typeof monthEndEndpoints> = {
  listReviewQueue: everything,
  getVisitReview: on(reportedVisit),
  validateReports: async (cast) => ({
    body: { reports: [{ visitId: (await reportedVisit(cast)).id, revision: 1 }] },
  }),
  sendReportBack: async (cast) => ({
    ...(await on(reportedVisit)(cast)),
    body: { revision: 1, comment: 'Add the serial number' },
  }),
  correctVisit: async (cast) => deciding(cast, (await reportedVisit(cast)).id, { km: 12.5 }),
  async decideVisitBilling(cast) {
    const visit = await onStartedVisit(cast);
    await cantComplete(cast.technician, visit);
    return deciding(cast, visit.visitId, { billed: true });
  },
  async acceptVisitFlags(cast) {
    const visit = await onStartedVisit(cast);
    for (const step of ['onsite', 'working', 'done'] as const) await tap(cast.technician, visit, step);
    return deciding(cast, visit.visitId, { flags: ['missingReport' as const].slice() });
  },

  getKpis: lastThirtyDays,
  listPeriodRows: lastThirtyDays,
  getBillingStatement: lastThirtyDays,
  getHoursStatement: lastThirtyDays,
  getSubcontractStatement: lastThirtyDays,
  listWorkedDays: (cast) => ({ ...lastThirtyDays(cast), params: { id: cast.technician.id } }),
  exportStatement: (cast) => ({ query: { ...lastThirtyDays(cast).query, statement: 'billing' } }),
  exportInterventions: forOurClient,
  exportPerformancePdf: forOurClient,
  exportReportPdf: on(reportedVisit),

  listMonths: nothing,
  closeMonth: pastMonth,
  reopenMonth: closedMonth,
  listLateArrivals: async (cast) => ({ ...(await closedMonth(cast)), query: {} }),
};
