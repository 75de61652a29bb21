import { groupBy } from '@roundbook/domain';
import type { LedgerLine } from './ledger';

interface Grouping<Line, Figures> {
  groupOf(line: Line): { key: string; name: string; detail?: string };
  itemOf(line: Line): { key: string; name: string; detail?: string };
  sum(lines: Line[]): Figures;
}

/** Lines under their group's subtotal. A group of one needs no subtotal, and becomes a single line. */
export function withSubtotals<Figures, Line extends Figures>(
  lines: Line[],
  { groupOf, itemOf, sum }: Grouping<Line, Figures>,
): LedgerLine<Figures>[] {
  return [...groupBy(lines, (line) => groupOf(line).key).values()].flatMap(
    (members): LedgerLine<Figures>[] => {
      const group = { ...groupOf(members[0]), kind: 'subtotal' as const, figures: sum(members) };
      const items = members.map((line) => ({ ...itemOf(line), kind: 'item' as const, figures: line }));
      if (items.length > 1) return [group, ...items];
      return [
        { ...group, detail: [items[0].name, items[0].detail, group.detail].filter(Boolean).join(' · ') },
      ];
    },
  );
}
