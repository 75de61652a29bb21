import type { TimelineEntry } from '@roundbook/contract';
import { audit } from '../../../platform/audit';
import type { Context } from '../../../platform/context';

export const HISTORY_TYPES = [
  'pencilled',
  'moved',
  'unassigned',
  'override',
  'rescheduled',
  'edited',
] as const;

type Noted<Entry> = Entry extends { type: (typeof HISTORY_TYPES)[number] }
  ? Omit<Entry, 'at' | 'byName'>
  : never;

/** What a dispatcher did to the intervention `id`, beyond changing its status. */
export type HistoryNote = Noted<TimelineEntry> & { id: string };

export function historyAction(type: HistoryNote['type']): string {
  return `intervention.${type}`;
}

export function noteHistory(context: Context, notes: readonly HistoryNote[]): Promise<void> {
  return audit(
    context,
    notes.map(({ id, ...details }) => ({ action: historyAction(details.type), subjectId: id, details })),
  );
}
