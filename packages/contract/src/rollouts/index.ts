import { importEndpoints } from './imports';
import { recurringPlanEndpoints } from './recurring-plans';
import { rolloutEndpoints } from './rollouts';

export type { ImportCounts, ImportPreview, ImportRow } from './import-preview';
export * from './imports';
export * from './recurring-plans';
export * from './rollouts';
export type { SiteWork } from './site-work';

export const rolloutsEndpoints = { ...importEndpoints, ...rolloutEndpoints, ...recurringPlanEndpoints };
