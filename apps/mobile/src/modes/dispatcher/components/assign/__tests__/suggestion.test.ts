import type { AssignmentWarningKind } from '@roundbook/domain';
import { suggestionOf } from '../suggestion';

const person = (id: string, ...kinds: AssignmentWarningKind[]) => ({
  technician: { id },
  warnings: kinds.map((kind) => ({ kind })),
});

test('work is suggested for its holder, or else for the best placed', () => {
  const ranked = [person('ana'), person('ben', 'missingSkills')];
  expect(suggestionOf(ranked, 'ben')).toBe('ben');
  expect(suggestionOf(ranked, null)).toBe('ana');
});

test.each(['absenceApproved', 'absenceRequested'] as const)('nobody with an %s is suggested', (absence) => {
  expect(suggestionOf([person('ana'), person('ben', absence)], 'ben')).toBe('ana');
  expect(suggestionOf([person('ben', absence)], null)).toBeUndefined();
});
