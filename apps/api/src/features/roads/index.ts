import type { roadsEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';

export const roadsArea = { handlers: {} } as Area<typeof roadsEndpoints>;
