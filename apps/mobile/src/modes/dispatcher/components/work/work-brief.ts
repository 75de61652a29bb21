import type { interventionBrief } from '@roundbook/contract';
import type { z } from 'zod';

export type WorkBrief = z.output<typeof interventionBrief>;
