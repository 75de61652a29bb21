import { z } from 'zod';

/** Why a leg has no minutes or km. */
export const legFailure = z.enum(['noRoadData', 'startOffRoad', 'endOffRoad', 'noRoute', 'routingFailed']);
export type LegFailure = z.output<typeof legFailure>;
