import { FORGOTTEN_FINISH } from '@roundbook/domain';

const { timesEstimate, marginMin } = FORGOTTEN_FINISH;

/** `visits v`, of `interventions i`, is still open long after it should have ended. */
export const RUNNING_TOO_LONG = `(v.outcome is null and v.travelling_at is not null and
  v.travelling_at + (i.estimated_duration_min * ${timesEstimate} + ${marginMin}) * interval '1 minute' < :now)`;

/** Such visits have no time entry to carry a flag. Further conditions can follow with `and`. */
export const FORGOTTEN_VISITS = `
  visits v join interventions i on i.company_id = v.company_id and i.id = v.intervention_id
  where v.company_id = :companyId and ${RUNNING_TOO_LONG}`;
