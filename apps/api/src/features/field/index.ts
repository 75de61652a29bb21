import type { fieldEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';
import { backlogHandlers } from './backlog';
import { fileHandlers } from './files/handlers';
import { myWorkHandlers } from './my-work/handlers';
import { visitReportHandlers } from './reports/handlers';
import { visitHandlers } from './visits/handlers';

export const fieldArea: Area<typeof fieldEndpoints> = {
  handlers: {
    ...myWorkHandlers,
    ...visitHandlers,
    ...visitReportHandlers,
    ...fileHandlers,
    ...backlogHandlers,
  },
};
