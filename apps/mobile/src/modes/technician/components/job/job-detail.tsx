import { memo, useDeferredValue, type ReactNode } from 'react';
import { useRefresh } from '../../hooks/use-refresh';
import { ChangeNotice } from './change-notice';
import { JobBriefing } from './job-briefing';
import { JobHeading } from './job-heading';
import { JobNotices } from './job-notices';
import { MainAction } from './main-action';
import { TapGuard } from './tap-guard';
import { Screen } from '@/components/kit';
import { useJob } from '@/offline';

interface JobDetailProps {
  visitId: string;
  onOpen(visitId: string): void;
}

/** After a tap the status is drawn first, and the briefing follows. */
function Cards({ visitId }: Pick<JobDetailProps, 'visitId'>): ReactNode {
  const job = useJob(visitId);
  const briefedJob = useDeferredValue(job);
  if (!job) return null;
  return (
    <>
      <ChangeNotice job={job} />
      <JobNotices job={job} />
      <JobHeading job={job} />
      <JobBriefing job={briefedJob ?? job} />
    </>
  );
}

function Footer({ visitId, onOpen }: JobDetailProps): ReactNode {
  const job = useJob(visitId);
  return job && <MainAction job={job} onOpen={onOpen} />;
}

/** The frame does not follow the job, so a tap redraws only what it changes. */
export const JobDetail = memo(function JobDetail({ visitId, onOpen }: JobDetailProps): ReactNode {
  const refresh = useRefresh();
  return (
    <Screen
      onRefresh={refresh}
      footer={
        <TapGuard>
          <Footer visitId={visitId} onOpen={onOpen} />
        </TapGuard>
      }
    >
      <Cards visitId={visitId} />
    </Screen>
  );
});
