import type { accessEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';
import { housekeeping } from './housekeeping';
import { serverHandlers } from './server-handlers';
import { sessionHandlers } from './session-handlers';

export const accessArea: Area<typeof accessEndpoints> = {
  handlers: { ...serverHandlers, ...sessionHandlers },
  jobs: [housekeeping],
};
