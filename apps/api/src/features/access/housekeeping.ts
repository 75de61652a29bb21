import { addMinutes, LIMITS, type Instant } from '@roundbook/domain';
import type { ScheduledJob } from '../../platform/scheduler';

export const housekeeping: ScheduledJob = {
  name: 'housekeeping',
  cron: '17 3 * * *',
  async run({ db, now }) {
    const daysAgo = (days: number): Instant => addMinutes(now, -days * 24 * 60);
    // An expired session is kept as long as a replay record: it tells a returning phone of a deactivation.
    await db.table('sessions').where('lastActiveAt', '<', daysAgo(LIMITS.replayRecordDays)).delete();
    await db.table('operation_results').where('createdAt', '<', daysAgo(LIMITS.replayRecordDays)).delete();
    await db
      .table('files')
      .where('createdAt', '<', daysAgo(LIMITS.unattachedFileDays))
      .whereNotExists(db.table('attachments').whereRaw('attachments.id = files.id'))
      .delete();
    await db.rows('delete from sign_in_attempts where expire < :ms', { ms: Date.now() });
  },
};
