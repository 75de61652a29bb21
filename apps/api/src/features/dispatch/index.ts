import type { dispatchEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';

export const dispatchArea = { handlers: {} } as Area<typeof dispatchEndpoints>;
