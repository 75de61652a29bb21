import type { setupEndpoints } from '@roundbook/contract';
import type { Area } from '../../platform/http/handlers';
import { absenceHandlers } from './absences/handlers';
import { clientHandlers } from './clients/handlers';
import { companyHandlers } from './company/handlers';
import { contractHandlers } from './contracts/handlers';
import { serviceHandlers } from './services/handlers';
import { siteHandlers } from './sites/handlers';
import { skillHandlers } from './skills/handlers';
import { technicianHandlers } from './technicians/handlers';
import { templateHandlers } from './templates/handlers';
import { userHandlers } from './users/handlers';

export const setupArea: Area<typeof setupEndpoints> = {
  handlers: {
    ...absenceHandlers,
    ...clientHandlers,
    ...companyHandlers,
    ...contractHandlers,
    ...serviceHandlers,
    ...siteHandlers,
    ...skillHandlers,
    ...technicianHandlers,
    ...templateHandlers,
    ...userHandlers,
  },
};
