import type { importEndpoints } from '@roundbook/contract';
import type { Handlers } from '../../../platform/http/handlers';
import { chosenContract } from '../bulk-work/choices';
import { importInterventions, importSites } from './confirm';
import { refusedRowsFile, templateFile } from './downloads';
import { prepareInterventionImport, prepareSiteImport } from './preview';

export const importHandlers: Handlers<typeof importEndpoints> = {
  async previewSiteImport(context, { file, query }) {
    return (await prepareSiteImport(context, file, query)).preview;
  },
  async downloadRefusedSites(context, { file, query }) {
    return refusedRowsFile(context.language, await prepareSiteImport(context, file, query));
  },
  importSites,
  async previewInterventionImport(context, { file, query }) {
    const contract = await chosenContract(context.db, query.contractId);
    return (await prepareInterventionImport(context, file, query, contract)).preview;
  },
  async downloadRefusedInterventions(context, { file, query }) {
    const contract = await chosenContract(context.db, query.contractId);
    return refusedRowsFile(context.language, await prepareInterventionImport(context, file, query, contract));
  },
  importInterventions,
  downloadImportTemplate: ({ language }, { params }) => templateFile(language, params.kind),
};
