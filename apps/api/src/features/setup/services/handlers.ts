import { withdrawRecurringVisitsOf } from '../../rollouts/recurring-plans/follow-records';
import { BY_NAME } from '../records/listing';
import { recordHandlers } from '../records/record-handlers';
import { requireNameFree } from '../records/restoring';
import { skillNames } from '../skills/skill-names';

export const serviceHandlers = recordHandlers('Service', {
  table: 'services',
  listing: {
    ...BY_NAME,
    select: (db) =>
      db
        .table('services as r')
        .select('r.*', db.raw(`${skillNames('required_skill_ids')} as required_skill_names`)),
  },
  toRow: (_, service) => service,
  afterArchive: withdrawRecurringVisitsOf('service'),
  beforeRestore: (db, service) => requireNameFree(db.table('services'), service),
});
