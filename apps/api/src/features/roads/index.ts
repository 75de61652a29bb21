import type { roadsEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';
import { forgetStaleTravel } from './forget-travel';
import { mapHandlers } from './map-handlers';

export const roadsArea: Area<typeof roadsEndpoints> = { handlers: mapHandlers, jobs: [forgetStaleTravel] };
