import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CantCompleteSheet } from './cant-complete-sheet';
import { EarlierVisits } from './earlier-visits';
import { JobFacts } from './job-facts';
import { ReportLink } from './report-link';
import { SiteCard } from './site-card';
import { Button, SectionCard, Text } from '@/components/kit';
import { SlaCountdown } from '@/components/sla-countdown';
import { useOffline, type Job } from '@/offline';

const CantComplete = memo(function CantComplete({
  visitId,
  isOffered,
}: {
  visitId: string;
  isOffered: boolean;
}) {
  const { t } = useTranslation('technician');
  const { failureDrafts } = useOffline();
  const [isOpen, setOpen] = useState(() => failureDrafts.get(visitId) !== undefined);
  return (
    <>
      {isOffered && (
        <Button variant="danger" icon="block" label={t('failure.title')} onPress={() => setOpen(true)} />
      )}
      {isOpen && <CantCompleteSheet visitId={visitId} onClose={() => setOpen(false)} />}
    </>
  );
});

/** The report moves up once the technician is on site. */
export function JobBriefing({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('technician');
  const { visitId, outcome } = job;

  return (
    <>
      {(outcome === null || outcome === 'done') && (
        <SlaCountdown createdAt={job.createdAt} slaDueAt={job.slaDueAt} doneAt={job.endedAt} />
      )}
      {job.onsiteAt && <ReportLink job={job} />}
      <SiteCard site={job.site} />
      {job.instructions !== '' && (
        <SectionCard icon="assignment" tone="violet" title={t('job.instructions')}>
          <Text selectable className="text-ink">
            {job.instructions}
          </Text>
        </SectionCard>
      )}
      <JobFacts job={job} />
      <EarlierVisits siteId={job.site.id} visitId={visitId} />
      {!job.onsiteAt && <ReportLink job={job} />}
      <CantComplete visitId={visitId} isOffered={outcome === null} />
    </>
  );
}
