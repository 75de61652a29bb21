import type { InterventionInput, Wording } from '@roundbook/contract';
import { dateIn } from '@roundbook/domain';
import { invalidField } from '../../../platform/app-error';
import type { CompanyContext } from '../../../platform/context';
import { selectWithClient } from '../../setup/clients/client-owned';
import { readTerms } from './terms';

type Choices = Pick<InterventionInput, 'contractId' | 'serviceId' | 'siteId' | 'plannedStart' | 'plannedEnd'>;

const ARCHIVED: Wording = { en: 'This has been archived', fr: 'Cet élément est archivé' };
const NOT_THE_CLIENTS: Wording = {
  en: 'Choose one of this client’s sites',
  fr: 'Choisissez un site de ce client',
};
const BEFORE_CONTRACT: Wording = {
  en: 'The contract starts on {{date}}',
  fr: 'Le contrat commence le {{date}}',
};
const AFTER_CONTRACT: Wording = {
  en: 'The contract ends on {{date}}',
  fr: 'Le contrat se termine le {{date}}',
};

/** Checks what a dispatcher chose. An edit may keep a choice that could no longer be made. */
export async function checkChoices(
  { db, company, language }: CompanyContext,
  chosen: Choices,
  before?: Choices,
): Promise<void> {
  const isNew = (...keys: (keyof Choices)[]): boolean => keys.some((key) => chosen[key] !== before?.[key]);
  const { contract, service } = (await readTerms(db, [chosen]))(chosen);
  const site: { archived: boolean } | undefined = await selectWithClient(db, 'sites')
    .where({ 'r.id': chosen.siteId, 'r.clientId': contract.clientId })
    .first();
  if (!site) throw invalidField('siteId', NOT_THE_CLIENTS);

  const records = [
    ['contractId', contract],
    ['serviceId', service],
    ['siteId', site],
  ] as const;
  for (const [key, { archived }] of records) if (archived && isNew(key)) throw invalidField(key, ARCHIVED);

  if (!isNew('contractId', 'plannedStart', 'plannedEnd')) return;
  const outside = (wording: Wording, date: string): Error =>
    invalidField('plannedStart', wording, {
      date: new Date(date).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' }),
    });
  if (dateIn(chosen.plannedEnd, company.timeZone) < contract.startDate)
    throw outside(BEFORE_CONTRACT, contract.startDate);
  if (contract.endDate && dateIn(chosen.plannedStart, company.timeZone) > contract.endDate)
    throw outside(AFTER_CONTRACT, contract.endDate);
}
