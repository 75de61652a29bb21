import type { technicianInput } from '@roundbook/contract';
import type { WorkingTerms } from '@roundbook/domain';
import type { z } from 'zod';

/** An employee keeps no firm or rate from a time as a subcontractor. */
export function termsOf({ employment, firm, dailyHours, subcontractRate }: WorkingTerms): WorkingTerms {
  return employment === 'employee'
    ? { employment, dailyHours, firm: '', subcontractRate: null }
    : { employment, dailyHours, firm, subcontractRate };
}

export function profileRow(profile: z.output<typeof technicianInput>): object {
  const { displayName, skillIds, shiftStart, workingWeekdays, base } = profile;
  return {
    ...termsOf(profile),
    displayName,
    skillIds,
    shiftStart,
    workingWeekdays,
    baseLat: base?.lat ?? null,
    baseLng: base?.lng ?? null,
  };
}
