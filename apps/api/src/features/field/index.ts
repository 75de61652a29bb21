import type { fieldEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';

export const fieldArea = { handlers: {} } as Area<typeof fieldEndpoints>;
