import type { Routes } from '../route';

export type TechnicianParams = {
  Home: undefined;
  Absences: undefined;
  Sync: undefined;
};

export const technicianRoutes: Routes<TechnicianParams> = {};
