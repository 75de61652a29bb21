import type { deployEndpoints, DeployFailure } from '@roundbook/contract';
import { endOfDay, indexById, isDeployed, LIMITS, startOfDay } from '@roundbook/domain';
import { invalidField } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import type { Handlers } from '../../../platform/http/handlers';
import { releaseWork } from '../assignments/release';
import { lockInterventions } from '../interventions/lock';
import { allOf, selectWork, type Work } from '../interventions/queries';
import { roundsOf } from '../rounds/read-rounds';
import { refreshRounds } from '../rounds/refresh-rounds';
import { withReadiness } from './readiness';

const UNKNOWN_ITEM = {
  en: 'One of these interventions does not exist',
  fr: 'L’une de ces interventions n’existe pas',
};

function wasDeployed({ status }: Work): boolean {
  return status === 'done' || isDeployed(status);
}

async function deploy(context: Context, works: readonly Work[]): Promise<void> {
  await context.db.updateMany(
    'interventions',
    works.map(({ id, version, scheduledDate, roundOrder, notBefore }) => ({
      id,
      version: version + 1,
      status: 'assigned',
      scheduledDate,
      roundOrder,
      notBefore,
    })),
  );
  await releaseWork(context, works);
}

export const deployHandlers: Handlers<typeof deployEndpoints> = {
  async listDeployable(context, { query }) {
    const { from, to, contractId, rolloutId } = query;
    const { timeZone } = context.company;
    // Work with no technician has no day yet, so its window stands in.
    const chosen = allOf(
      `i.status = 'planned'`,
      from && 'coalesce(i.scheduled_date >= :from, i.planned_end >= :start)',
      to && 'coalesce(i.scheduled_date <= :to, i.planned_start < :end)',
      contractId && 'i.contract_id = :contractId',
      rolloutId && 'i.rollout_id = :rolloutId',
    );
    const works = await selectWork(
      context.db,
      `${chosen} order by coalesce(i.scheduled_start, i.planned_start), i.number limit ${LIMITS.batchSize + 1}`,
      { ...query, start: from ? startOfDay(from, timeZone) : null, end: to ? endOfDay(to, timeZone) : null },
    );
    return {
      items: await withReadiness(context, works.slice(0, LIMITS.batchSize)),
      more: works.length > LIMITS.batchSize,
    };
  },

  async deployInterventions(context, { body }) {
    const seenVersions = new Map(body.items.map(({ id, version }) => [id, version]));
    const works = await lockInterventions(context.db, [...seenVersions.keys()]);
    if (works.length < seenVersions.size) throw invalidField('items', UNKNOWN_ITEM);

    const ready: Work[] = [];
    const failed: DeployFailure[] = [];
    for (const work of await withReadiness(
      context,
      works.filter((each) => !wasDeployed(each)),
    )) {
      const asSeen = work.status === 'planned' && work.version === seenVersions.get(work.id);
      const reason = asSeen ? work.obstacle : 'changed';
      if (reason) failed.push({ ...work, reason });
      else ready.push(work);
    }
    await deploy(context, ready);
    const deployed = indexById(ready);
    // Work brought out of a past day leaves one round and joins another.
    await refreshRounds(context, roundsOf([...works.filter(({ id }) => deployed.has(id)), ...ready]));
    return {
      assignedIds: ready.map(({ id }) => id),
      alreadyDeployedIds: works.filter(wasDeployed).map(({ id }) => id),
      failed,
      notified: Boolean(context.services.notifier),
    };
  },
};
