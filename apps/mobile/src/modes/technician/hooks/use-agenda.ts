import { dateIn } from '@roundbook/domain';
import { useMemo } from 'react';
import { agendaOf, type Agenda } from '../day/agenda';
import { useServerNow } from '@/hooks/use-server-now';
import { useJobs } from '@/offline';
import { useIdentity } from '@/stores/session';

/** Undefined until the work has been fetched once on this device. */
export function useAgenda(): Agenda | undefined {
  const jobs = useJobs();
  const { timeZone } = useIdentity().company;
  const today = dateIn(useServerNow(), timeZone);
  return useMemo(() => jobs && agendaOf(jobs, today, timeZone), [jobs, timeZone, today]);
}
