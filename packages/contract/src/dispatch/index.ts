import { assignmentEndpoints } from './assignments';
import { boardEndpoints } from './board';
import { deployEndpoints } from './deploy';
import { interventionEndpoints } from './interventions';
import { liveOperationsEndpoints } from './live-operations';
import { roundEndpoints } from './rounds';

export * from './assignments';
export * from './board';
export * from './deploy';
export * from './intervention-input';
export * from './interventions';
export * from './live-operations';
export * from './rounds';
export * from './tagged';
export * from './timeline';
export * from './warnings';

export const dispatchEndpoints = {
  ...interventionEndpoints,
  ...assignmentEndpoints,
  ...boardEndpoints,
  ...roundEndpoints,
  ...deployEndpoints,
  ...liveOperationsEndpoints,
};
