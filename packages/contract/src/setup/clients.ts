import { LIMITS } from '@roundbook/domain';
import { z } from 'zod';
import { requiredText, text, version } from '../primitives';
import { recordEndpoints, recordQuery, storedRecord } from './record-endpoints';

export const clientInput = z.object({
  name: requiredText(),
  billingRef: text(LIMITS.nameLength).default(''),
});

const client = storedRecord.extend({ name: z.string(), billingRef: z.string() });
export type Client = z.output<typeof client>;

export const clientEndpoints = recordEndpoints('Client', {
  query: recordQuery,
  summary: client,
  record: client.extend({ contractCount: z.int(), siteCount: z.int() }),
  create: clientInput,
  update: clientInput.extend({ version }),
});
