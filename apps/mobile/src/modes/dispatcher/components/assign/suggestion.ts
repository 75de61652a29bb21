import type { AssignmentWarningKind } from '@roundbook/domain';

interface Ranked {
  technician: { id: string };
  warnings: readonly { kind: AssignmentWarningKind }[];
}

/** Whoever has the work already, and otherwise the best placed. Never someone who is away, or has asked to be. */
export function suggestionOf(ranked: readonly Ranked[], holderId: string | null): string | undefined {
  const present = ranked
    .filter(
      ({ warnings }) =>
        !warnings.some(({ kind }) => kind === 'absenceApproved' || kind === 'absenceRequested'),
    )
    .map(({ technician }) => technician.id);
  return present.find((id) => id === holderId) ?? present[0];
}
