import { useMemo } from 'react';
import { agendaOf, type Agenda } from '../day/agenda';
import { useServerToday } from '@/hooks/use-server-now';
import { useJobs } from '@/offline';
import { useIdentity } from '@/stores/session';

/** Undefined until the work has been fetched once on this device. */
export function useAgenda(): Agenda | undefined {
  const jobs = useJobs();
  const { timeZone } = useIdentity().company;
  const today = useServerToday();
  return useMemo(() => jobs && agendaOf(jobs, today, timeZone), [jobs, timeZone, today]);
}
