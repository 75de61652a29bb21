import { randomUUID } from 'node:crypto';
import { slaDueAt, type Instant, type LocalDate } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { recordStatusEvents } from '../../field/visits/status-events';
import { readTerms } from './terms';

export interface NewIntervention {
  id?: string;
  contractId: string;
  siteId: string;
  serviceId: string;
  plannedStart: Instant;
  plannedEnd: Instant;
  status?: 'draft' | 'planned';
  /** The service's when left out, like the skills. */
  estimatedDurationMin?: number;
  requiredSkillIds?: string[];
  subcontracted?: boolean;
  bookedAhead?: boolean;
  reference?: string;
  instructions?: string;
  rolloutId?: string | null;
  recurringPlanId?: string | null;
  occurrenceDate?: LocalDate | null;
}

/** The first of `count` numbers in a row. The counter stays locked until commit, so none is skipped. */
export async function takeNumbers(db: CompanyDb, count: number): Promise<number> {
  const [{ lastNumber }] = await db.rows<{ lastNumber: number }>(
    `insert into intervention_counters as counter (last_number) values (:count)
     on conflict (company_id) do update set last_number = counter.last_number + :count
     returning last_number`,
    { count },
  );
  return lastNumber - count + 1;
}

/** Creates interventions with no technician, planned unless told otherwise. Answers in the order given. */
export async function insertInterventions(
  context: CompanyContext,
  inputs: readonly NewIntervention[],
  firstReservedNumber?: number,
): Promise<{ id: string; number: number }[]> {
  if (inputs.length === 0) return [];
  const { db, now } = context;
  const termsOf = await readTerms(db, inputs);
  const firstNumber = firstReservedNumber ?? (await takeNumbers(db, inputs.length));
  const rows = inputs.map((input, index) => {
    const { contract, service } = termsOf(input);
    const { plannedStart, plannedEnd, bookedAhead = false } = input;
    const timing = { createdAt: now, plannedStart, plannedEnd, bookedAhead };
    return {
      ...timing,
      id: input.id ?? randomUUID(),
      number: firstNumber + index,
      status: input.status ?? 'planned',
      clientId: contract.clientId,
      contractId: contract.id,
      serviceId: service.id,
      siteId: input.siteId,
      slaDueAt: slaDueAt({ ...timing, slaHours: contract.slaHours }),
      estimatedDurationMin: input.estimatedDurationMin ?? service.defaultDurationMin,
      requiredSkillIds: input.requiredSkillIds ?? service.requiredSkillIds,
      subcontracted: input.subcontracted ?? false,
      reference: input.reference ?? '',
      instructions: input.instructions ?? '',
      rolloutId: input.rolloutId ?? null,
      recurringPlanId: input.recurringPlanId ?? null,
      occurrenceDate: input.occurrenceDate ?? null,
    };
  });
  await db.insertMany('interventions', rows);
  recordStatusEvents(
    context,
    rows.map(({ id, status }) => ({ interventionId: id, status })),
  );
  return rows.map(({ id, number }) => ({ id, number }));
}
