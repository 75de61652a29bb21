import type { planningEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';

export const planningArea = { handlers: {} } as Area<typeof planningEndpoints>;
