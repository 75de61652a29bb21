import type { TemplatePin } from '@roundbook/contract';
import {
  addMinutes,
  LIMITS,
  listResolvedTemplates,
  resolveTemplate,
  type TemplateChange,
  type TemplateScope,
} from '@roundbook/domain';
import { AppError } from '../../../platform/app-error';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { asVisited } from '../../field/visits/as-visited';

/** Each row of `visits v` with every `TemplateScope` that it has had. Conditions can follow with `and`. */
const VISIT_SCOPES = `
  v.template_sequence, v.previous_scopes || jsonb_build_object(
    'clientId', k.client_id, 'contractId', k.id, 'serviceId', ${asVisited('service_id')}) as scopes
  from visits v
  join interventions i on (i.company_id, i.id) = (v.company_id, v.intervention_id)
  join contracts k on k.company_id = v.company_id and k.id = ${asVisited('contract_id')}
  where v.company_id = :companyId`;

interface VisitScopes {
  templateSequence: number;
  scopes: TemplateScope[];
}

/** Whether the visit's phone can have been sent this template version, or no template if `pin` is null. */
export async function isTemplateAllowed(
  db: CompanyDb,
  visitId: string,
  pin: TemplatePin | null,
): Promise<boolean> {
  const [[visit], changes] = await Promise.all([
    db.rows<VisitScopes>(`select ${VISIT_SCOPES} and v.id = :visitId`, { visitId }),
    // Of the changes that precede the visit, only each template's latest matters.
    db.rows<TemplateChange>(
      `select distinct on (c.template_id, greatest(c.sequence, v.template_sequence)) c.*
       from template_changes c join visits v on v.company_id = c.company_id and v.id = :visitId
       where c.company_id = :companyId
       order by c.template_id, greatest(c.sequence, v.template_sequence), c.sequence desc`,
      { visitId },
    ),
  ]);
  return visit.scopes
    .flatMap((scope) => listResolvedTemplates(changes, scope, visit.templateSequence))
    .some((template) => template?.templateId === pin?.id && template?.version === pin?.version);
}

/** No foreign key protects a template that only an unsent draft pins. Deleting it would strand that draft. */
export async function requireNoPossibleDraft({ db, now }: CompanyContext, templateId: string): Promise<void> {
  const changes: TemplateChange[] = await db.table('template_changes').where({ templateId });
  const visits = await db.rows<VisitScopes>(
    `select distinct ${VISIT_SCOPES} and v.report_status is null and (v.unfinished or v.ended_at > :cutoff)`,
    { cutoff: addMinutes(now, -LIMITS.replayRecordDays * 24 * 60) },
  );
  if (visits.some(({ scopes }) => scopes.some((scope) => resolveTemplate(changes, scope))))
    throw new AppError('inUse');
}
