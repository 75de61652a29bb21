import { companiesAndUsers } from './001-companies-and-users';
import { setup } from './002-setup';
import { interventions } from './003-interventions';
import { fieldWork } from './004-field-work';
import { monthEnd } from './005-month-end';
import { roads } from './006-roads';
import { planning } from './007-planning';
import { rollouts } from './008-rollouts';
import { impliedCompanyKeys } from './009-implied-company-keys';

/** Run in this order, each once. A released migration never changes: add another. */
export const migrations: Record<string, string> = {
  '001-companies-and-users': companiesAndUsers,
  '002-setup': setup,
  '003-interventions': interventions,
  '004-field-work': fieldWork,
  '005-month-end': monthEnd,
  '006-roads': roads,
  '007-planning': planning,
  '008-rollouts': rollouts,
  '009-implied-company-keys': impliedCompanyKeys,
};
