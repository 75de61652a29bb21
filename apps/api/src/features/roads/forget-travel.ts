import { addMinutes } from '@roundbook/domain';
import type { ScheduledJob } from '../../platform/scheduler';

const DAYS_KEPT = 60;

export const forgetStaleTravel: ScheduledJob = {
  name: 'forget stale travel times',
  cron: '40 3 * * *',
  async run({ db, now, services: { roads } }) {
    if (!roads.version) return;
    for (const table of ['road_legs', 'road_matrices']) {
      await db.rows(
        `delete from ${table}
         where company_id = :companyId and (roads_version <> :version or created_at < :oldest)`,
        { version: roads.version, oldest: addMinutes(now, -DAYS_KEPT * 24 * 60) },
      );
    }
  },
};
