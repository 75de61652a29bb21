import type { SiteFinding, TemplatePin } from '@roundbook/contract';
import { LIMITS, type ReportValue, type TemplateField } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import { TEMPLATE_PIN_JSON } from '../reports/queries';
import { asVisited } from '../visits/as-visited';

interface FindingRow extends Omit<SiteFinding, 'answers'> {
  values: Record<string, ReportValue>;
  template: TemplatePin | null;
}

/** SQL that changes with the findings at the site of an open visit `v` of `interventions i`. */
export const FINDINGS_REVISION = `(
  select revision from finding_revisions where company_id = :companyId and site_id = i.site_id and v.outcome is null)`;

/** What the last few visits to each site found: their submitted reports, or why they could not be completed. */
export async function readFindingRows(
  { db, actor }: Context,
  siteIds: readonly string[],
): Promise<FindingRow[]> {
  if (actor.employment !== 'employee' || siteIds.length === 0) return [];
  return db.rows(
    `select earlier.visit_id, site.id as site_id, earlier.ended_at, earlier.failure_reason,
       (select display_name from users where company_id = :companyId and id = earlier.technician_id) as technician_name,
       (select name from services where company_id = :companyId and id = earlier.service_id) as service_name,
       concat_ws(chr(10), nullif(earlier.failure_note, ''), nullif(r.notes, '')) as notes,
       coalesce(r."values", '{}') as "values", ${TEMPLATE_PIN_JSON} as template
     from unnest(cast(:siteIds as uuid[])) site (id)
     cross join lateral (
       select v.id as visit_id, v.ended_at, v.failure_reason, v.failure_note, v.technician_id,
         ${asVisited('service_id')} as service_id
       from interventions i join visits v on (v.company_id, v.intervention_id) = (i.company_id, i.id)
       where i.company_id = :companyId and i.site_id = site.id and v.ended_at is not null
         and ${asVisited('site_id')} = site.id
         and (v.failure_reason is not null or v.report_status <> 'draft')
       order by i.number desc, v.ended_at desc limit :perSite
     ) earlier
     left join reports r on r.company_id = :companyId and r.visit_id = earlier.visit_id and r.status <> 'draft'
     order by earlier.ended_at desc, earlier.visit_id`,
    { siteIds, perSite: LIMITS.findingsPerSite },
  );
}

export function toSiteFinding(row: FindingRow, fields: readonly TemplateField[] = []): SiteFinding {
  const answers = fields
    .filter(({ key }) => Object.hasOwn(row.values, key))
    .map(({ key, label }) => ({ label, value: row.values[key] }));
  return { answers, ...row };
}
