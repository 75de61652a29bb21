import type { Routes } from '../route';

export type DispatchParams = {
  Interventions: undefined;
  Intervention: { id: string };
  InterventionEditor: { id?: string } | undefined;
  Deploy: { from?: string; to?: string; contractId?: string; rolloutId?: string } | undefined;
};

export const dispatchRoutes: Routes<DispatchParams> = {};
