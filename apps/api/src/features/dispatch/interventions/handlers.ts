import type { interventionEndpoints } from '@roundbook/contract';
import type { Handlers } from '../../../platform/http/handlers';
import { cancelInterventions } from './cancel';
import { createIntervention, editIntervention } from './editing';
import { lockAsSeen } from './lock';
import { readIntervention, readSkillNames } from './queries';
import { searchInterventions } from './search';
import { readTimeline } from './timeline';

export const interventionHandlers: Handlers<typeof interventionEndpoints> = {
  createIntervention: (context, { body }) => createIntervention(context, body),
  searchInterventions: ({ db }, { query }) => searchInterventions(db, query),
  updateIntervention: (context, { params, body }) => editIntervention(context, { ...body, ...params }),
  rescheduleIntervention: (context, { params, body }) => editIntervention(context, { ...body, ...params }),

  async getIntervention({ db }, { params }) {
    const work = await readIntervention(db, params.id);
    const skills = [...(await readSkillNames(db))].map(([id, name]) => ({ id, name }));
    return {
      ...work,
      ...(await readTimeline(db, work.id)),
      requiredSkills: skills.filter(({ id }) => work.requiredSkillIds.includes(id)),
    };
  },

  async cancelIntervention(context, { params, body }) {
    const { id } = await lockAsSeen(context.db, params.id, body);
    await cancelInterventions(context, [id], body.reason);
    return readIntervention(context.db, id);
  },
};
