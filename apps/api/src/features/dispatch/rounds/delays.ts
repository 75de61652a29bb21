import { absenceDelayedInto } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { Work } from '../interventions/queries';
import type { Round } from './read-rounds';

/** Whether the round takes deployed work into an approved absence, which with the stops `before` it did not. */
export function delaysIntoAbsence({ now, company }: CompanyContext, before: Work[], round: Round): boolean {
  const change = { ...round, before, after: round.stops };
  return absenceDelayedInto(change, { now, timeZone: company.timeZone }) === 'approved';
}
