import type { Routes } from '../route';

export type MonthEndParams = {
  Review: undefined;
  Reports: undefined;
};

export const monthEndRoutes: Routes<MonthEndParams> = {};
