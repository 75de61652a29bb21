import type { templateEndpoints, Wording } from '@roundbook/contract';
import { rankTemplates, type TemplateField, type TemplateScope } from '@roundbook/domain';
import { AppError, invalidField } from '../../../platform/app-error';
import type { CompanyDb } from '../../../platform/database/company-db';
import type { Handlers } from '../../../platform/http/handlers';
import { recordHandlers } from '../records/record-handlers';
import { announceToTechnicians } from '../technicians/queries';
import { requireNoPossibleDraft } from './history';
import { activeTemplates, templateHolding, templateListing } from './queries';

const NOT_THE_CLIENTS: Wording = {
  en: 'Choose one of this client’s contracts',
  fr: 'Choisissez un des contrats de ce client',
};

/** A contract implies its client. */
async function completeScope(
  db: CompanyDb,
  { clientId = null, contractId = null, serviceId = null }: Partial<TemplateScope>,
): Promise<TemplateScope> {
  if (!contractId) return { clientId, contractId, serviceId };
  const contract = await db
    .table('contracts')
    .where({ id: contractId, ...(clientId && { clientId }) })
    .first('clientId');
  if (!contract) throw invalidField('contractId', NOT_THE_CLIENTS);
  return { clientId: contract.clientId, contractId, serviceId };
}

function storeVersion(
  db: CompanyDb,
  templateId: string,
  version: number,
  { name, fields }: { name: string; fields: TemplateField[] },
): Promise<void> {
  return db.insertMany('template_versions', [{ templateId, version, name, fields }]);
}

export const templateHandlers: Handlers<typeof templateEndpoints> = {
  ...recordHandlers('Template', {
    table: 'report_templates',
    listing: templateListing,
    async toRow({ db }, template, before) {
      const scope = await completeScope(db, template);
      await db.lock('template scopes');
      const holder = before?.archived ? undefined : await templateHolding(db, scope);
      if (holder && holder.id !== before?.id) throw new AppError('templateScopeTaken', holder);
      return { name: template.name, ...scope };
    },
    afterCreate: ({ db }, id, template) => storeVersion(db, id, 1, template),
    afterUpdate: ({ db }, { id, version }, template) => storeVersion(db, id, version + 1, template),
    async beforeRestore(db, template) {
      const holder = await templateHolding(db, template);
      if (holder && holder.id !== template.id) throw new AppError('restoreClashes', holder);
    },
    beforeDelete: requireNoPossibleDraft,
    afterWrite: (context) => announceToTechnicians(context, 'templates'),
  }),

  async matchTemplates(context, { query }) {
    return { matches: rankTemplates(await activeTemplates(context), await completeScope(context.db, query)) };
  },
};
