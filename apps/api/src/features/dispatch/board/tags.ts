import { splitTags } from '@roundbook/contract';
import type { LocalDate } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { Bindings } from '../../../platform/database/statement';
import { buildTagSql, ROW_WRITES_HASH } from '../../../platform/database/tag-sql';
import { allOf } from '../interventions/queries';
import { readTechnicians, type Technician } from '../rounds/technicians';

interface View {
  /** SQL for which of `interventions i` it shows. */
  workCondition: string;
  /** SQL for which of `users u` it shows. */
  technicianCondition?: string;
  /** SQL expressions for whatever else it shows of `users u`. */
  extraExpressions?: string[];
  bindings: Bindings;
  firstDate: LocalDate;
  known: string;
}

// Subqueries, since joins would read the two large tables whole. Opening a visit is the one step shown that
// does not write its intervention.
const WORK_WRITES = `concat_ws(' ', i.number, i.xmin, c.xmin, sv.xmin,
  (select xmin from sites where company_id = :companyId and id = i.site_id),
  case when i.status = 'assigned' then
    (select xmin from visits where company_id = :companyId and intervention_id = i.id and outcome is null) end)`;

// Expected times move with the clock. Each technician's minute starts at another second, to spread the refreshes.
const STAGGERED_MINUTE = `(cast(:epochSeconds as bigint) + get_byte(uuid_send(u.id), 0)) / 60`;

/** A row's `xmin` changes with every write. Someone deactivated is listed only while work is on them. */
function listTags(
  { db, now, company }: CompanyContext,
  { workCondition, technicianCondition, extraExpressions = [], bindings, firstDate }: View,
): Promise<{ id: string; tag: string }[]> {
  const shown = ['u.id', 'u.xmin', 'work.writes', 'absence.writes', ...extraExpressions];
  return db.rows(
    `select u.id, ${buildTagSql(...shown, STAGGERED_MINUTE, 'cast(:viewKey as text)')} as tag
     from users u
     left join (
       select i.technician_id, sum(hashtextextended(${WORK_WRITES}, 0)) as writes
       from interventions i
       join clients c on (c.company_id, c.id) = (i.company_id, i.client_id)
       join services sv on (sv.company_id, sv.id) = (i.company_id, i.service_id)
       where i.company_id = :companyId and ${workCondition} group by 1
     ) work on work.technician_id = u.id
     left join (
       select user_id, ${ROW_WRITES_HASH} as writes
       from absences where company_id = :companyId and end_date >= :firstDate group by 1
     ) absence on absence.user_id = u.id
     where u.company_id = :companyId
       and ${allOf(`u.role = 'technician'`, '(u.active or work.writes is not null)', technicianCondition)}
     order by fold(u.display_name), u.id`,
    {
      ...bindings,
      firstDate,
      epochSeconds: Math.floor(Date.parse(now) / 1000),
      viewKey: JSON.stringify([bindings, company.timeZone, company.depot]),
    },
  );
}

/** Tags every technician of a view without reading their work, and reads those whose tag is not `known`. */
export async function tagTechnicians(
  context: CompanyContext,
  view: View,
): Promise<{ tags: string[]; unknown: (Technician & { tag: string })[] }> {
  const rows = await listTags(context, view);
  const knownTags = new Set(splitTags(view.known));
  const unknownTagsById = new Map(
    rows.filter(({ tag }) => !knownTags.has(tag)).map(({ id, tag }) => [id, tag]),
  );
  const technicians = await readTechnicians(context, view.firstDate, [...unknownTagsById.keys()]);
  return {
    tags: rows.map(({ tag }) => tag),
    unknown: technicians.map((technician) => ({ tag: unknownTagsById.get(technician.id)!, ...technician })),
  };
}
