import type { SiteWork, Wording } from '@roundbook/contract';
import { LIMITS, type ContractTerm } from '@roundbook/domain';
import { AppError, invalidField } from '../../../platform/app-error';
import type { CompanyDb } from '../../../platform/database/company-db';
import { selectWithClient } from '../../setup/clients/client-owned';

const NOT_CURRENT: Wording = {
  en: 'This does not exist, or has been archived',
  fr: 'Cet élément n’existe pas ou a été archivé',
};
const NOT_THE_CLIENTS: Wording = {
  en: 'Choose only sites of this contract’s client',
  fr: 'Ne choisissez que des sites du client de ce contrat',
};
const NO_SITES: Wording = {
  en: 'There is no site to visit. Import or add some first',
  fr: 'Il n’y a aucun site à visiter. Importez-en ou ajoutez-en d’abord',
};

export interface ChosenContract extends ContractTerm {
  id: string;
  clientId: string;
  archived: boolean;
}

function current<Row extends { archived: boolean }>(path: string, row: Row | undefined): Row {
  if (!row || row.archived) throw invalidField(path, NOT_CURRENT);
  return row;
}

export async function chosenContract(db: CompanyDb, id: string): Promise<ChosenContract> {
  return current<ChosenContract>(
    'contractId',
    await selectWithClient(db, 'contracts').where('r.id', id).first(),
  );
}

export async function checkChosen(db: CompanyDb, kind: 'client' | 'service', id: string): Promise<void> {
  current(`${kind}Id`, await db.table(`${kind}s`).where({ id }).first('archived'));
}

/** In the order of their labels, without the archived ones. */
export async function chosenSiteIds(
  db: CompanyDb,
  clientId: string,
  { allSites, siteIds }: Pick<SiteWork, 'allSites' | 'siteIds'>,
): Promise<string[]> {
  const query = db.table('sites').where({ clientId }).orderBy(['sortKey', 'id']).select('id', 'archived');
  const sites: { id: string; archived: boolean }[] = await (allSites
    ? query
    : query.whereRaw('id = any(?)', [siteIds]));
  if (!allSites && sites.length < siteIds.length) throw invalidField('siteIds', NOT_THE_CLIENTS);
  const ids = sites.filter(({ archived }) => !archived).map(({ id }) => id);
  if (ids.length === 0) throw invalidField('siteIds', NO_SITES);
  return ids;
}

export function checkBatchSize(count: number): void {
  if (count > LIMITS.importRows)
    throw new AppError('tooManyInterventions', { count, limit: LIMITS.importRows });
}
