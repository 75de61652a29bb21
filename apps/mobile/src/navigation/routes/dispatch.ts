import { OFFICE } from '@roundbook/domain';
import type { Routes } from '../route';

export type DispatchParams = {
  Interventions: { search?: string; stage?: string; selected?: string } | undefined;
  Intervention: { id: string };
  /** Edits `id`, copies `copyOf`, or starts a new one from whichever of the others are given. */
  InterventionEditor:
    { id?: string; copyOf?: string; siteId?: string; date?: string; technicianId?: string } | undefined;
  Deploy: { from?: string; to?: string; contractId?: string; rolloutId?: string } | undefined;
};

export const dispatchRoutes: Routes<DispatchParams> = {
  Interventions: {
    path: 'interventions',
    roles: OFFICE,
    title: 'dispatch:list.title',
    menu: { icon: 'assignment', hint: 'dispatch:list.hint' },
    load: async () => (await import('@/modes/dispatcher/screens/interventions-screen')).InterventionsScreen,
  },
  InterventionEditor: {
    path: 'interventions/editor',
    roles: OFFICE,
    title: 'dispatch:editor.new',
    under: 'Interventions',
    load: async () =>
      (await import('@/modes/dispatcher/screens/intervention-editor-screen')).InterventionEditorScreen,
  },
  Intervention: {
    path: 'interventions/:id',
    roles: OFFICE,
    title: 'dispatch:detail.title',
    under: 'Interventions',
    load: async () => (await import('@/modes/dispatcher/screens/intervention-screen')).InterventionScreen,
  },
  Deploy: {
    path: 'deploy',
    roles: OFFICE,
    title: 'dispatch:deploy.title',
    menu: { icon: 'send', hint: 'dispatch:deploy.hint' },
    load: async () => (await import('@/modes/dispatcher/screens/deploy-screen')).DeployScreen,
  },
};
