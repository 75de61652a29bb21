import { z } from 'zod';
import { id } from '../primitives';

/** An intervention that a bulk change had to leave as it was, as when its technician is absent on the new day. */
export const unmovedWork = z.object({ id, number: z.int(), siteLabel: z.string(), reason: z.string() });
export type UnmovedWork = z.output<typeof unmovedWork>;
