import { importEndpoints } from './imports';
import { recurringPlanEndpoints } from './recurring-plans';
import { rolloutEndpoints } from './rollouts';

export type { ImportCounts, ImportPreview, ImportRow } from './import-preview';
export * from './imports';
export * from './recurring-plans';
export * from './rollouts';
export { siteWork, type SiteWork } from './site-work';
export type { UnmovedWork } from './unmoved-work';

export const rolloutsEndpoints = { ...importEndpoints, ...rolloutEndpoints, ...recurringPlanEndpoints };
