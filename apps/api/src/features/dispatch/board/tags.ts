import { hash } from 'node:crypto';
import { TECHNICIAN_TAG_LENGTH } from '@roundbook/contract';
import { MINUTE_MS } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { Technician } from '../rounds/technicians';

interface View {
  /** SQL for which of `interventions i` it shows. */
  work: string;
  bindings: Record<string, unknown>;
  known: string;
}

// Joined, the two large tables would be read whole.
const LAST_WRITES = `concat_ws(' ', i.number, i.xmin, c.xmin, sv.xmin,
  (select xmin from sites where company_id = :companyId and id = i.site_id),
  array(select xmin from visits where company_id = :companyId and intervention_id = i.id))`;

/**
 * Tags each technician without reading their work: a row's `xmin` changes with every write, and
 * expected times with every minute. Someone deactivated is kept only while work is on them.
 */
export async function tagTechnicians<Shown extends Technician>(
  { db, now }: CompanyContext,
  technicians: readonly Shown[],
  { work, bindings, known }: View,
): Promise<{ tags: string[]; unknown: (Shown & { tag: string })[] }> {
  const rows = await db.rows<{ technicianId: string; writes: string }>(
    `select i.technician_id, sum(hashtextextended(${LAST_WRITES}, 0)) as writes
     from interventions i
     join clients c on (c.company_id, c.id) = (i.company_id, i.client_id)
     join services sv on (sv.company_id, sv.id) = (i.company_id, i.service_id)
     where i.company_id = :companyId and ${work} group by 1`,
    bindings,
  );
  const writes = new Map(rows.map((row) => [row.technicianId, row.writes]));
  const minute = Math.ceil(Date.parse(now) / MINUTE_MS);
  const shown = technicians.filter(({ id, active }) => active || writes.has(id));
  const tags = shown.map((technician) =>
    hash(
      'sha256',
      JSON.stringify([technician, writes.get(technician.id), bindings, minute]),
      'base64url',
    ).slice(0, TECHNICIAN_TAG_LENGTH),
  );
  return {
    tags,
    unknown: shown.flatMap((technician, index) =>
      known.includes(tags[index]) ? [] : { ...technician, tag: tags[index] },
    ),
  };
}
