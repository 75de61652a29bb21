import { z } from 'zod';
import { requiredText, version } from '../primitives';
import { recordEndpoints, recordQuery, storedRecord } from './record-endpoints';

export const skillInput = z.object({ name: requiredText() });

const skill = storedRecord.extend({ name: z.string(), technicianCount: z.int() });
export type Skill = z.output<typeof skill>;

export const skillEndpoints = recordEndpoints(
  'Skill',
  {
    query: recordQuery,
    summary: skill,
    record: skill,
    create: skillInput,
    update: skillInput.extend({ version }),
  },
  { shows: ['users'] },
);
