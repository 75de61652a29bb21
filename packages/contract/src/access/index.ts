import { serverEndpoints } from './server';
import { sessionEndpoints } from './sessions';

export * from './server';
export * from './sessions';

export const accessEndpoints = { ...serverEndpoints, ...sessionEndpoints };
