import type { Routes } from '../route';

export type SetupParams = {
  Configuration: undefined;
  Sites: undefined;
  Site: { id: string };
  Accounts: undefined;
  AbsenceApprovals: undefined;
  Absence: { id: string };
};

export const setupRoutes: Routes<SetupParams> = {};
