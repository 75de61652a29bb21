import { memo, useDeferredValue, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useRefresh } from '../../hooks/use-refresh';
import { ChangeNotice } from './change-notice';
import { JobBriefing } from './job-briefing';
import { JobHeading } from './job-heading';
import { JobNotices } from './job-notices';
import { LiveJob } from './live-job';
import { MainAction } from './main-action';
import { TapGuard } from './tap-guard';
import { Screen } from '@/components/kit';
import { useJob } from '@/offline';

interface JobDetailProps {
  visitId: string;
  onOpen(visitId: string): void;
}

/** After a tap the status is drawn first, and the briefing follows. */
function Cards({
  visitId,
  scroller,
}: {
  visitId: string;
  scroller: RefObject<ScrollView | null>;
}): ReactNode {
  const job = useJob(visitId);
  const briefedJob = useDeferredValue(job);

  // The notice that says why is at the top.
  const isCutShort = Boolean(job?.outcome && job.outcome !== 'done');
  useEffect(() => {
    if (isCutShort) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isCutShort, scroller]);

  if (!job) return null;
  return (
    <>
      <ChangeNotice job={job} />
      <JobNotices job={job} />
      <JobHeading
        visitId={visitId}
        start={job.scheduledStart}
        client={job.clientName}
        service={job.serviceName}
      />
      <JobBriefing job={briefedJob ?? job} />
    </>
  );
}

export const JobDetail = memo(function JobDetail({ visitId, onOpen }: JobDetailProps): ReactNode {
  const refresh = useRefresh();
  const scroller = useRef<ScrollView>(null);
  return (
    <Screen
      scrollRef={scroller}
      onRefresh={refresh}
      footer={
        <TapGuard>
          <LiveJob visitId={visitId}>{(job) => <MainAction job={job} onOpen={onOpen} />}</LiveJob>
        </TapGuard>
      }
    >
      <Cards visitId={visitId} scroller={scroller} />
    </Screen>
  );
});
