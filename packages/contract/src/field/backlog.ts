import { LIMITS, TECHNICIANS } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { visitReportEndpoints } from './reports';
import { visitEndpoints, visitReceipt } from './visits';

const calls = { ...visitEndpoints, ...visitReportEndpoints };

function callTo<Name extends Exclude<keyof typeof calls, 'getVisitReport'>>(name: Name) {
  return z.object({ endpoint: z.literal(name), body: calls[name].body as (typeof calls)[Name]['body'] });
}

const backlogCall = z.discriminatedUnion('endpoint', [
  callTo('postStatusEvent'),
  callTo('failVisit'),
  callTo('attachPosition'),
  callTo('markVisitOpened'),
  callTo('saveReportDraft'),
  callTo('submitReport'),
]);
export type BacklogCall = z.input<typeof backlogCall>;

export function fitsInBacklog(name: string): name is BacklogCall['endpoint'] {
  return backlogCall.options.some(({ shape }) => shape.endpoint.value === name);
}

export const backlogEndpoints = {
  sendBacklog: endpoint({
    method: 'POST',
    path: '/field/backlog',
    summary: 'Make several field calls in order, in one round trip. If one is refused, none is applied',
    roles: TECHNICIANS,
    body: z.object({ calls: z.array(backlogCall).min(1).max(LIMITS.backlogCalls) }),
    response: z.object({ receipts: z.array(visitReceipt.partial({ withdrawn: true })) }),
    changes: ['interventions', 'reports'],
  }),
};
