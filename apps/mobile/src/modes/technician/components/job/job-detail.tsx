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
import { useJob, type Job } from '@/offline';

type ScrollRef = RefObject<ScrollView | null>;

interface JobDetailProps {
  visitId: string;
  onOpen(visitId: string): void;
}

const Cards = memo(function Cards({ job, scrollRef }: { job: Job; scrollRef: ScrollRef }): ReactNode {
  // The notice that says why is at the top.
  const isCutShort = Boolean(job.outcome && job.outcome !== 'done');
  useEffect(() => {
    if (isCutShort) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isCutShort, scrollRef]);

  return (
    <>
      <ChangeNotice job={job} />
      <JobNotices job={job} />
      <JobHeading job={job} />
      <JobBriefing job={job} />
    </>
  );
});

/** After a tap, the receipt and the status chip render first, and the cards follow. */
function DeferredCards({ visitId, scrollRef }: { visitId: string; scrollRef: ScrollRef }): ReactNode {
  const job = useDeferredValue(useJob(visitId));
  return job && <Cards job={job} scrollRef={scrollRef} />;
}

export const JobDetail = memo(function JobDetail({ visitId, onOpen }: JobDetailProps): ReactNode {
  const refresh = useRefresh();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <Screen
      scrollRef={scrollRef}
      onRefresh={refresh}
      footer={
        <TapGuard>
          <LiveJob visitId={visitId}>{(job) => <MainAction job={job} onOpen={onOpen} />}</LiveJob>
        </TapGuard>
      }
    >
      <DeferredCards visitId={visitId} scrollRef={scrollRef} />
    </Screen>
  );
});
