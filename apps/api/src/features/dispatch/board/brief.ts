import type { InterventionBrief } from '@roundbook/contract';

/** Copying all of a row's columns, only for the reply to strip them, doubles the cost of a large board. */
export function briefOf(work: InterventionBrief): InterventionBrief {
  const { id, number, version, status, clientName, siteLabel, serviceName, estimatedDurationMin } = work;
  return { id, number, version, status, clientName, siteLabel, serviceName, estimatedDurationMin };
}
