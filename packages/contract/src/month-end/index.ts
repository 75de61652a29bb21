import { closingEndpoints } from './closing';
import { correctionEndpoints } from './corrections';
import { exportEndpoints } from './exports';
import { kpiEndpoints } from './kpis';
import { reviewEndpoints } from './review';
import { statementEndpoints } from './statements';

export * from './closing';
export * from './corrections';
export * from './exports';
export * from './kpis';
export * from './period';
export * from './repricing';
export * from './review';
export * from './statements';

export const monthEndEndpoints = {
  ...reviewEndpoints,
  ...correctionEndpoints,
  ...kpiEndpoints,
  ...statementEndpoints,
  ...exportEndpoints,
  ...closingEndpoints,
};
