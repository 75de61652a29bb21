import type { monthEndEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';

export const monthEndArea = { handlers: {} } as Area<typeof monthEndEndpoints>;
