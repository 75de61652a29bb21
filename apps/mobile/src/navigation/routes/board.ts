import type { Routes } from '../route';

export type BoardParams = {
  Board: { date?: string } | undefined;
  Assign: { interventionId: string };
  Round: { technicianId: string; date: string };
  Live: undefined;
};

export const boardRoutes: Routes<BoardParams> = {};
