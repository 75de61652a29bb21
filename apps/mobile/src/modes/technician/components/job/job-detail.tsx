import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks/use-refresh';
import { CantCompleteSheet } from './cant-complete-sheet';
import { ChangeNotice } from './change-notice';
import { EarlierVisits } from './earlier-visits';
import { JobFacts } from './job-facts';
import { JobHeading } from './job-heading';
import { JobNotices } from './job-notices';
import { MainAction } from './main-action';
import { ReportLink } from './report-link';
import { SiteCard } from './site-card';
import { TapGuard } from './tap-guard';
import { Button, Screen, SectionCard, Text } from '@/components/kit';
import { SlaCountdown } from '@/components/sla-countdown';
import type { Job } from '@/offline';

export function JobDetail({ job, onOpen }: { job: Job; onOpen(visitId: string): void }): ReactNode {
  const { t } = useTranslation('technician');
  const refresh = useRefresh();
  const [isGivingUp, setGivingUp] = useState(false);
  const { visitId, outcome } = job;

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
      {outcome === null && (
        <Button variant="danger" icon="block" label={t('failure.title')} onPress={() => setGivingUp(true)} />
      )}
      {isGivingUp && <CantCompleteSheet visitId={visitId} onClose={() => setGivingUp(false)} />}
    </Screen>
  );
}
