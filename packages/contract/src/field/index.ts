import { backlogEndpoints } from './backlog';
import { fileEndpoints } from './files';
import { myWorkEndpoints } from './my-work';
import { visitReportEndpoints } from './reports';
import { visitEndpoints } from './visits';

export * from './backlog';
export * from './files';
export * from './merge-work';
export * from './my-work';
export * from './report-content';
export * from './reports';
export * from './visits';

export const fieldEndpoints = {
  ...myWorkEndpoints,
  ...visitEndpoints,
  ...visitReportEndpoints,
  ...fileEndpoints,
  ...backlogEndpoints,
};
