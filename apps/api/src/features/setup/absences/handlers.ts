import { randomUUID } from 'node:crypto';
import type { absenceEndpoints, AbsenceImpact } from '@roundbook/contract';
import type { Context } from '../../../platform/context';
import { fetchPage } from '../../../platform/database/listing';
import type { Handlers } from '../../../platform/http/handlers';
import { addAbsence, decideAbsence, withdrawAbsence } from './changes';
import { withImpact } from './impact';
import { loadAbsence, selectAbsences, selectAbsencesOf, type StoredAbsence } from './queries';

async function loadImpact(context: Context, id: string): Promise<AbsenceImpact> {
  const [impact] = await withImpact(context, [await loadAbsence(context, id)]);
  return impact;
}

export const absenceHandlers: Handlers<typeof absenceEndpoints> = {
  listMyAbsences: (context, { query }) => fetchPage(selectAbsencesOf(context, context.actor.id), query),

  async requestAbsence(context, { body: { operationId: id, ...request } }) {
    await addAbsence(context, { ...request, id, userId: context.actor.id });
    return { absence: await loadAbsence(context, id) };
  },

  async listAbsences(context, { query: { status, userId, from, to, ...paging } }) {
    const rows = selectAbsences(context).orderBy(['a.startDate', 'a.id']);
    if (status) rows.where('a.status', status);
    if (userId) rows.where('a.userId', userId);
    if (from) rows.where('a.endDate', '>=', from);
    if (to) rows.where('a.startDate', '<=', to);
    const page = await fetchPage<StoredAbsence>(rows, paging);
    return { ...page, items: await withImpact(context, page.items) };
  },

  getAbsence: (context, { params }) => loadImpact(context, params.id),

  async recordAbsence(context, { body }) {
    const id = randomUUID();
    await addAbsence(context, { ...body, id });
    return loadImpact(context, id);
  },

  async approveAbsence(context, { params: { id } }) {
    await decideAbsence(context, id, 'approved');
    return loadImpact(context, id);
  },

  async rejectAbsence(context, { params: { id } }) {
    await decideAbsence(context, id, 'rejected');
    return loadImpact(context, id);
  },

  withdrawAbsence: (context, { params }) => withdrawAbsence(context, params.id),
};
