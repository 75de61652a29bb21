import { isDeepStrictEqual } from 'node:util';
import { EDITABLE_DETAILS, type InterventionInput } from '@roundbook/contract';
import { slaDueAtAfterEdit } from '@roundbook/domain';
import { NO_TRAVEL } from '../assignments/move';
import type { HistoryNote } from './history';
import type { FullWork, Place } from './queries';
import type { Terms } from './terms';

const WINDOW = ['plannedStart', 'plannedEnd'] as const;
const FIELDS = [...EDITABLE_DETAILS, ...WINDOW];
type Field = (typeof FIELDS)[number];

/** What is left out stays as it is, but a new service brings its own duration and skills. */
export type Amendment = { id: string } & Partial<InterventionInput>;

export interface Edit {
  before: FullWork;
  /** Still on the round that it was on. */
  after: FullWork;
  changed: Field[];
  /** Who is to have it. */
  technicianId: string | null;
}

export function movesWindow({ changed }: Edit): boolean {
  return WINDOW.some((field) => changed.includes(field));
}

export function editOf(
  before: FullWork,
  amendment: Amendment,
  { contract, service }: Terms,
  place: Place | undefined,
): Edit {
  const fromService: Partial<FullWork> =
    service.id === before.serviceId
      ? {}
      : { estimatedDurationMin: service.defaultDurationMin, requiredSkillIds: service.requiredSkillIds };
  const after: FullWork = {
    ...before,
    ...(place && place.siteId !== before.siteId && { ...place, ...NO_TRAVEL }),
    ...Object.fromEntries(
      FIELDS.map((field) => [field, amendment[field] ?? fromService[field] ?? before[field]]),
    ),
    clientId: contract.clientId,
    status: before.status === 'draft' ? (amendment.status ?? 'draft') : before.status,
  };
  const changed = FIELDS.filter((field) => !isDeepStrictEqual(before[field], after[field]));
  after.slaDueAt = slaDueAtAfterEdit(before, { ...after, slaHours: contract.slaHours });
  return { before, after, changed, technicianId: amendment.technicianId ?? before.technicianId };
}

export function editedColumns({ after }: Edit): Record<string, unknown> & { id: string } {
  return {
    ...Object.fromEntries(FIELDS.map((field) => [field, after[field]])),
    id: after.id,
    version: after.version + 1,
    status: after.status,
    clientId: after.clientId,
    slaDueAt: after.slaDueAt,
    firstPlannedStart: after.firstWindow.plannedStart,
    firstPlannedEnd: after.firstWindow.plannedEnd,
  };
}

export function notesOnEdit(edit: Edit): HistoryNote[] {
  const { id, plannedStart, plannedEnd } = edit.after;
  const fields = EDITABLE_DETAILS.filter((field) => edit.changed.includes(field));
  const notes: HistoryNote[] = [];
  if (fields.length > 0) notes.push({ id, type: 'edited', fields });
  if (movesWindow(edit)) notes.push({ id, type: 'rescheduled', plannedStart, plannedEnd });
  return notes;
}
