import { BY_NAME } from '../records/listing';
import { recordHandlers } from '../records/record-handlers';
import { requireNameFree } from '../records/restoring';

const TECHNICIAN_COUNT = `(select count(*) from users u
  where u.company_id = r.company_id and u.role = 'technician' and u.active and r.id = any (u.skill_ids))`;

export const skillHandlers = recordHandlers('Skill', {
  table: 'skills',
  listing: {
    ...BY_NAME,
    select: (db) => db.table('skills as r').select('r.*', db.raw(`${TECHNICIAN_COUNT} as technician_count`)),
  },
  toRow: (_, { name }) => ({ name }),
  beforeRestore: (db, skill) => requireNameFree(db.table('skills'), skill),
});
