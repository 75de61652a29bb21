import { useDeferredValue, type ReactNode } from 'react';
import { useRefresh } from '../../hooks/use-refresh';
import { ChangeNotice } from './change-notice';
import { JobBriefing } from './job-briefing';
import { JobHeading } from './job-heading';
import { JobNotices } from './job-notices';
import { MainAction } from './main-action';
import { TapGuard } from './tap-guard';
import { Screen } from '@/components/kit';
import type { Job } from '@/offline';

/** After a tap the status and the button are drawn first, and the briefing follows. */
export function JobDetail({ job, onOpen }: { job: Job; onOpen(visitId: string): void }): ReactNode {
  const refresh = useRefresh();
  const briefedJob = useDeferredValue(job);
  return (
    <Screen
      onRefresh={refresh}
      footer={
        <TapGuard>
          <MainAction job={job} onOpen={onOpen} />
        </TapGuard>
      }
    >
      <ChangeNotice job={job} />
      <JobNotices job={job} />
      <JobHeading job={job} />
      <JobBriefing job={briefedJob} />
    </Screen>
  );
}
