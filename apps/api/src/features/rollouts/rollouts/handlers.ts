import type { rolloutEndpoints } from '@roundbook/contract';
import { found } from '../../../platform/app-error';
import { fetchPage, whereMatches } from '../../../platform/database/listing';
import type { Handlers } from '../../../platform/http/handlers';
import { selectWork } from '../../dispatch/interventions/queries';
import { cancelRollout, rescheduleRollout } from './bulk-changes';
import { createRollout } from './create-rollout';
import { findRollout, readRollout, readRollouts } from './queries';
import { selectedInterventions } from './stages';

const IS_RUNNING = `exists (
  select from interventions i
  where (i.company_id, i.rollout_id) = (r.company_id, r.id) and i.status not in ('done', 'cancelled'))`;

export const rolloutHandlers: Handlers<typeof rolloutEndpoints> = {
  async listRollouts(context, { query }) {
    const rows = context.db
      .table('rollouts as r')
      .join('clients as c', { 'c.companyId': 'r.companyId', 'c.id': 'r.clientId' })
      .orderBy([{ column: 'r.createdAt', order: 'desc' }, 'r.id'])
      .pluck('r.id');
    if (query.state) rows.whereRaw(query.state === 'running' ? IS_RUNNING : `not ${IS_RUNNING}`);
    const page = await fetchPage<string>(
      whereMatches(rows, `fold(r.name || ' ' || c.name)`, query.search),
      query,
    );
    return { ...page, items: await readRollouts(context, page.items) };
  },

  getRollout: (context, { params }) => readRollout(context, params.id),

  async listRolloutInterventions(context, { params, query }) {
    await findRollout(context.db, params.id);
    const page = await fetchPage<string>(
      selectedInterventions(context, params.id, query).pluck('i.id'),
      query,
    );
    const interventionIds = page.items;
    const lateIds = await selectedInterventions(context, params.id, {
      stage: 'late',
      search: '',
      interventionIds,
    }).pluck<string[]>('i.id');
    const works = await selectWork(context.db, 'i.id = any(:interventionIds) order by i.number', {
      interventionIds,
    });
    const [{ count }] = await selectedInterventions(context, params.id, query).clearOrder().count();
    return {
      ...page,
      total: Number(count),
      items: works.map((work) => ({ ...work, late: lateIds.includes(work.id) })),
    };
  },

  async listContractSiteIds({ db }, { params, query }) {
    const { clientId } = found<{ clientId: string }>(
      await db.table('contracts').where(params).first('clientId'),
    );
    const sites = db.table('sites').where({ clientId, archived: false });
    return { siteIds: await whereMatches(sites, 'search_text', query.search).pluck('id') };
  },

  createRollout,

  async renameRollout(context, { params, body }) {
    await context.db.table('rollouts').where(params).update(body);
    return readRollout(context, params.id);
  },

  rescheduleRollout: (context, { params, body }) => rescheduleRollout(context, params.id, body),
  cancelRollout: (context, { params, body }) => cancelRollout(context, params.id, body),
};
