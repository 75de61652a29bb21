import type { Technician } from '@roundbook/contract';
import { formatPosition, type WorkingTerms } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RateHistory } from '../rates/rate-history';
import { UpcomingAbsences } from './upcoming-absences';
import { Fact, Facts, SectionCard } from '@/components/kit';
import { useFormat } from '@/hooks';

export function TechnicianDetails({ record }: { record: Technician }): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const format = useFormat();
  const perHour = (rate: string): string => t('technician.perHour', { amount: format.money(rate) });

  function describe({ employment, firm, dailyHours, subcontractRate }: WorkingTerms): string {
    const perDay = t('technician.perDay', { hours: format.duration(dailyHours * 60) });
    return [
      firm || t(`common:employments.${employment}`),
      perDay,
      subcontractRate && perHour(subcontractRate),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      <SectionCard icon="schedule" tone="violet" title={t('technician.schedule')}>
        <Facts>
          <Fact label={t('technician.dailyHours')} value={format.duration(record.dailyHours * 60)} />
          <Fact label={t('technician.shiftStart')} value={record.shiftStart} />
          <Fact
            label={t('technician.workingWeekdays')}
            value={record.workingWeekdays.map((day) => format.weekday(day)).join(', ')}
          />
          <Fact
            label={t('technician.base')}
            value={record.base ? formatPosition(record.base) : t('company.depot')}
          />
        </Facts>
      </SectionCard>
      {record.subcontractRate !== null && (
        <SectionCard icon="payments" tone="success" title={t('common:employments.subcontractor')}>
          <Facts>
            <Fact label={t('technician.firm')} value={record.firm} />
            <Fact label={t('technician.subcontractRate')} value={perHour(record.subcontractRate)} />
          </Facts>
        </SectionCard>
      )}
      {record.active && <UpcomingAbsences technicianId={record.id} />}
      <RateHistory history={record.rateHistory} describe={describe} />
    </>
  );
}
