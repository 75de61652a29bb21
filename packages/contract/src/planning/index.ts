import { bestOrderEndpoints } from './best-order';
import { planEndpoints } from './plans';

export * from './best-order';
export * from './plans';
export * from './proposal';

export const planningEndpoints = { ...planEndpoints, ...bestOrderEndpoints };
