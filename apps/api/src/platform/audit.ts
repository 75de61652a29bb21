import type { Context } from './context';

export interface AuditEntry {
  /** Such as `report.validated`. */
  action: string;
  /** The record whose history shows this entry. */
  subjectId: string;
  details?: object;
}

export async function audit({ db, actor, now }: Context, entries: AuditEntry[]): Promise<void> {
  await db.insertMany(
    'audit_entries',
    entries.map(({ action, subjectId, details = {} }) => ({
      at: now,
      byUserId: actor.id,
      action,
      subjectId,
      details,
    })),
  );
}
