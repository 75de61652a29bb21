import type { Wording } from '@roundbook/contract';
import { indexById, unique, type LocalDate } from '@roundbook/domain';
import { invalidField } from '../../../platform/app-error';
import type { CompanyDb } from '../../../platform/database/company-db';

export interface Terms {
  contract: {
    id: string;
    clientId: string;
    slaHours: number;
    startDate: LocalDate;
    endDate: LocalDate | null;
    archived: boolean;
  };
  service: { id: string; defaultDurationMin: number; requiredSkillIds: string[]; archived: boolean };
}

interface UnderTerms {
  contractId: string;
  serviceId: string;
}

const UNKNOWN: Wording = { en: 'This does not exist', fr: 'Cet élément n’existe pas' };

/** Reads the contracts and services of these interventions, and returns a way to look each one's up. */
export async function readTerms(
  db: CompanyDb,
  works: readonly UnderTerms[],
): Promise<(work: UnderTerms) => Terms> {
  const read = async <Row extends { id: string }>(
    table: string,
    key: keyof UnderTerms,
  ): Promise<Map<string, Row>> =>
    indexById<Row>(await db.table(table).whereRaw('id = any(?)', [unique(works.map((work) => work[key]))]));
  const contracts = await read<Terms['contract']>('contracts', 'contractId');
  const services = await read<Terms['service']>('services', 'serviceId');

  return ({ contractId, serviceId }) => {
    const contract = contracts.get(contractId);
    const service = services.get(serviceId);
    if (!contract) throw invalidField('contractId', UNKNOWN);
    if (!service) throw invalidField('serviceId', UNKNOWN);
    return { contract, service };
  };
}
