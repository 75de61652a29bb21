import type { dispatchEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';
import { assignmentHandlers } from './assignments/handlers';
import { boardHandlers } from './board/handlers';
import { liveOperationsHandlers } from './board/live-operations';
import { deployHandlers } from './deploy/handlers';
import { interventionHandlers } from './interventions/handlers';
import { roundHandlers } from './rounds/handlers';

export const dispatchArea: Area<typeof dispatchEndpoints> = {
  handlers: {
    ...interventionHandlers,
    ...assignmentHandlers,
    ...boardHandlers,
    ...roundHandlers,
    ...deployHandlers,
    ...liveOperationsHandlers,
  },
};
