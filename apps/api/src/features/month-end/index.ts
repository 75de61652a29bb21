import type { monthEndEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';
import { closingHandlers } from './closing/handlers';
import { exportHandlers } from './exports/handlers';
import { figureHandlers } from './figures/handlers';
import { reviewHandlers } from './review/handlers';

export const monthEndArea: Area<typeof monthEndEndpoints> = {
  handlers: { ...reviewHandlers, ...figureHandlers, ...exportHandlers, ...closingHandlers },
};
