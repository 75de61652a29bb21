import { LIMITS } from '@roundbook/domain';
import { z } from 'zod';
import { id, idList, requiredText, typedNumber, version } from '../primitives';
import { recordEndpoints, recordQuery, storedRecord } from './record-endpoints';

export const serviceInput = z.object({
  name: requiredText(),
  defaultDurationMin: typedNumber(z.number().int().min(1).max(LIMITS.durationMin)),
  requiredSkillIds: idList(LIMITS.skillsPerRecord).default([]),
});

const service = storedRecord.extend({
  name: z.string(),
  defaultDurationMin: z.int(),
  requiredSkillIds: z.array(id),
  requiredSkillNames: z.array(z.string()),
});
export type Service = z.output<typeof service>;

export const serviceEndpoints = recordEndpoints(
  'Service',
  {
    query: recordQuery,
    summary: service,
    record: service,
    create: serviceInput,
    update: serviceInput.extend({ version }),
  },
  { shows: ['skills'] },
);
