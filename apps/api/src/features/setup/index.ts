import type { setupEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';

export const setupArea = { handlers: {} } as Area<typeof setupEndpoints>;
