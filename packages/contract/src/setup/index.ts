import { absenceEndpoints } from './absences';
import { clientEndpoints } from './clients';
import { companyEndpoints } from './company';
import { contractEndpoints } from './contracts';
import { serviceEndpoints } from './services';
import { siteEndpoints } from './sites';
import { skillEndpoints } from './skills';
import { technicianEndpoints } from './technicians';
import { templateEndpoints } from './templates';
import { userEndpoints } from './users';

export * from './absences';
export * from './clients';
export * from './company';
export * from './contracts';
export type { HeldWork } from './held-work';
export type { RecordKind, RecordQuery } from './record-endpoints';
export * from './services';
export * from './sites';
export * from './skills';
export * from './technicians';
export * from './templates';
export * from './typed-position';
export * from './users';

export const setupEndpoints = {
  ...absenceEndpoints,
  ...clientEndpoints,
  ...companyEndpoints,
  ...contractEndpoints,
  ...serviceEndpoints,
  ...siteEndpoints,
  ...skillEndpoints,
  ...technicianEndpoints,
  ...templateEndpoints,
  ...userEndpoints,
};
