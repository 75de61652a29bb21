import { ASSIGNMENT_WARNING_KINDS, type AssignmentWarning } from './assignment-checks';
import type { LateRisk } from './round-schedule';

/** Between technicians who fit equally well, a full day weighs as much as this many minutes of driving. */
const FULL_DAY_AS_TRAVEL_MIN = 20;

interface RankableCandidate {
  warnings: readonly AssignmentWarning[];
  lateRisks: readonly LateRisk[];
  loadMin: number;
  capacityMin: number;
  /** Null when it is not known. */
  addedTravelMin: number | null;
}

/** Orders two lists of numbers by their first difference. */
export function compareKeys(a: readonly number[], b: readonly number[]): number {
  const at = a.findIndex((value, index) => value !== b[index]);
  return at < 0 ? 0 : a[at] - b[at];
}

function rankKey({ warnings, lateRisks, loadMin, capacityMin, addedTravelMin }: RankableCandidate): number[] {
  return [
    ...ASSIGNMENT_WARNING_KINDS.map((kind) => Number(warnings.some((warning) => warning.kind === kind))),
    Number(lateRisks.includes('deadline')),
    Number(addedTravelMin === null),
    (addedTravelMin ?? 0) + (FULL_DAY_AS_TRAVEL_MIN * loadMin) / capacityMin,
  ];
}

/** Best first: by skills and availability, then by meeting the deadline, then by added travel and load. */
export function rankCandidates<Candidate extends RankableCandidate>(
  candidates: readonly Candidate[],
): Candidate[] {
  return candidates
    .map((candidate) => ({ candidate, key: rankKey(candidate) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ candidate }) => candidate);
}
