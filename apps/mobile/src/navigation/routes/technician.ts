import { TECHNICIANS } from '@roundbook/domain';
import type { Routes } from '../route';

export type TechnicianParams = {
  Home: { visitId?: string } | undefined;
  Job: { visitId: string };
  JobReport: { visitId: string };
  Absences: undefined;
  Sync: undefined;
};

// One piece of script, so that whoever has seen Home has every screen when the signal goes.
const screens = () => import('@/modes/technician/screens');

export const technicianRoutes: Routes<TechnicianParams> = {
  Home: {
    path: 'home',
    roles: TECHNICIANS,
    title: 'technician:home.title',
    menu: { icon: 'home' },
    load: async () => (await screens()).HomeScreen,
  },
  Job: {
    path: 'jobs/:visitId',
    roles: TECHNICIANS,
    title: 'technician:job.title',
    load: async () => (await screens()).JobScreen,
  },
  JobReport: {
    path: 'jobs/:visitId/report',
    roles: TECHNICIANS,
    title: 'technician:report.title',
    load: async () => (await screens()).JobReportScreen,
  },
  Absences: {
    path: 'my-absences',
    roles: TECHNICIANS,
    title: 'technician:absences.title',
    menu: { icon: 'event-busy' },
    load: async () => (await screens()).AbsencesScreen,
  },
  Sync: {
    path: 'sync',
    roles: TECHNICIANS,
    title: 'technician:sync.title',
    menu: { icon: 'sync' },
    load: async () => (await screens()).SyncScreen,
  },
};
