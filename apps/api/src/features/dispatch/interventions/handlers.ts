import type { interventionEndpoints } from '@roundbook/contract';
import type { Handlers } from '../../../platform/http/handlers';
import { cancelInterventions } from './cancel';
import { readDetail } from './detail';
import { createIntervention, editIntervention } from './editing';
import { lockAsSeen } from './lock';
import { readIntervention } from './queries';
import { searchInterventions } from './search';

export const interventionHandlers: Handlers<typeof interventionEndpoints> = {
  createIntervention: (context, { body }) => createIntervention(context, body),
  searchInterventions: ({ db }, { query }) => searchInterventions(db, query),
  updateIntervention: (context, { params, body }) => editIntervention(context, { ...body, ...params }),
  rescheduleIntervention: (context, { params, body }) => editIntervention(context, { ...body, ...params }),
  getIntervention: (context, { params }) => readDetail(context, params.id),

  async cancelIntervention(context, { params, body }) {
    const { id } = await lockAsSeen(context.db, params.id, body);
    await cancelInterventions(context, [id], body.reason);
    return readIntervention(context.db, id);
  },
};
