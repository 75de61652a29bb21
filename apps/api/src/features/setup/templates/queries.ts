import type { PinnedTemplate, TemplatePin, Template } from '@roundbook/contract';
import type { TemplateScope } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { BY_NAME, type Listing } from '../records/listing';

export const templateListing: Listing = {
  ...BY_NAME,
  select: (db) =>
    db
      .table('report_templates as r')
      .join('template_versions as v', {
        'v.companyId': 'r.companyId',
        'v.templateId': 'r.id',
        'v.version': 'r.version',
      })
      .leftJoin('clients as c', { 'c.companyId': 'r.companyId', 'c.id': 'r.clientId' })
      .leftJoin('contracts as k', { 'k.companyId': 'r.companyId', 'k.id': 'r.contractId' })
      .leftJoin('services as s', { 's.companyId': 'r.companyId', 's.id': 'r.serviceId' })
      .select('r.*', 'v.fields', 'c.name as clientName', 'k.name as contractName', 's.name as serviceName'),
  searchText: `fold(concat_ws(' ', r.name, c.name, k.name, s.name))`,
};

/** The latest version of each template that is not archived. */
export async function activeTemplates({ db }: Pick<CompanyContext, 'db'>): Promise<Template[]> {
  return templateListing.select(db).where('r.archived', false).orderBy('r.id');
}

/** The same, with only what `resolveTemplate` needs. */
export function listActiveTemplateScopes(db: CompanyDb): Promise<(TemplatePin & TemplateScope)[]> {
  return db.rows(
    `select id, version, client_id, contract_id, service_id
     from report_templates where company_id = :companyId and not archived`,
  );
}

/** Each distinct version among `pins`, once. */
export function readTemplateVersions(db: CompanyDb, pins: readonly TemplatePin[]): Promise<PinnedTemplate[]> {
  return db.rows(
    `select template_id as id, version, name, fields from template_versions
     where company_id = :companyId and (template_id, version) in
       (select * from unnest(cast(:ids as uuid[]), cast(:versions as integer[])))`,
    { ids: pins.map(({ id }) => id), versions: pins.map(({ version }) => version) },
  );
}

export async function templateHolding(
  db: CompanyDb,
  { clientId, contractId, serviceId }: TemplateScope,
): Promise<{ id: string; name: string } | undefined> {
  return db
    .table('report_templates')
    .where({ clientId, contractId, serviceId, archived: false })
    .first('id', 'name');
}
