import type { LiveJob, LiveStop, LiveTechnician } from '@roundbook/contract';

export const LIVE_GROUPS = [
  'all',
  'late',
  'unassigned',
  'waiting',
  'travelling',
  'onsite',
  'working',
  'done',
] as const;
export type LiveGroup = (typeof LIVE_GROUPS)[number];

export type LiveRow =
  | { job: LiveStop; technician: LiveTechnician; place: number }
  | { job: LiveJob; technician?: undefined; place?: undefined };

export function liveRows(day: { technicians: LiveTechnician[]; unassigned: LiveJob[] }): LiveRow[] {
  return [
    ...day.technicians.flatMap((technician) =>
      technician.stops.map((job, index) => ({ job, technician, place: index + 1 })),
    ),
    ...day.unassigned.map((job) => ({ job })),
  ];
}

export function isInGroup({ job, technician }: LiveRow, group: LiveGroup): boolean {
  switch (group) {
    case 'all':
      return true;
    case 'late':
      return job.lateRisks.length > 0;
    case 'unassigned':
      return !technician;
    case 'waiting':
      return Boolean(technician) && (job.status === 'planned' || job.status === 'assigned');
    default:
      return job.status === group;
  }
}
