import type { technicianEndpoints } from '@roundbook/contract';
import { isSamePosition } from '@roundbook/domain';
import { checkVersion } from '../../../platform/app-error';
import type { Handlers } from '../../../platform/http/handlers';
import { recalculateTravel } from '../open-work/affected-travel';
import { technicianRates } from '../rates/rate-history';
import { searchRecords } from '../records/listing';
import { lockRecord, saveNextVersion } from '../records/writing';
import { profileRow, termsOf } from './profile';
import { loadTechnician, technicianListing } from './queries';

export const technicianHandlers: Handlers<typeof technicianEndpoints> = {
  listTechnicians: ({ db }, { query }) =>
    searchRecords(db, technicianListing, query, (rows) =>
      rows.whereRaw('r.skill_ids @> ?', [query.skillIds ?? []]),
    ),

  getTechnician: ({ db }, { params }) => loadTechnician(db, params.id),

  async updateTechnician(context, { params: { id }, body }) {
    const { db } = context;
    await lockRecord(db, 'users', id);
    const before = await loadTechnician(db, id);
    checkVersion(before, body.version);

    await saveNextVersion(db, 'users', id, profileRow(body));
    await technicianRates.change(context, id, termsOf(body), body.effectiveFrom);
    if (!isSamePosition(before.base, body.base) || before.shiftStart !== body.shiftStart) {
      await recalculateTravel(context, 'base', [id]);
    }
    context.announce(['users'], [id]);
    return loadTechnician(db, id);
  },

  async previewTechnicianRates(context, { params: { id }, body }) {
    await lockRecord(context.db, 'users', id);
    return technicianRates.preview(context, id, termsOf(body), body.effectiveFrom);
  },
};
