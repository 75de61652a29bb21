import type { rolloutsEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';

export const rolloutsArea = { handlers: {} } as Area<typeof rolloutsEndpoints>;
