import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact, Facts, SectionCard } from '@/components/kit';
import { useFormat } from '@/hooks';
import type { Job } from '@/offline';

const SHOWN = [
  'plannedStart',
  'plannedEnd',
  'estimatedDurationMin',
  'travelMinEst',
  'travelKmEst',
  'contractName',
  'skillNames',
  'reference',
] as const;

function FactsCard({ job }: { job: Pick<Job, (typeof SHOWN)[number]> }): ReactNode {
  const { t } = useTranslation('technician');
  const format = useFormat();
  return (
    <SectionCard icon="info-outline" title={t('job.details')}>
      <Facts>
        <Fact wide label={t('job.window')} value={format.dateTimeRange(job.plannedStart, job.plannedEnd)} />
        <Fact label={t('job.duration')} value={format.duration(job.estimatedDurationMin)} />
        {job.travelMinEst > 0 && (
          <Fact
            label={t('job.travel')}
            value={`${format.duration(job.travelMinEst)} · ${format.km(job.travelKmEst)}`}
          />
        )}
        <Fact label={t('job.contract')} value={job.contractName} />
        <Fact label={t('job.skills')} value={job.skillNames.join(', ') || t('job.noSkills')} />
        {job.reference !== '' && <Fact label={t('job.reference')} value={job.reference} />}
      </Facts>
    </SectionCard>
  );
}

export const JobFacts = memo(FactsCard, (a, b) => SHOWN.every((key) => a.job[key] === b.job[key]));
