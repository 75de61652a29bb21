import type { KpiReport } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useAppNavigation } from '@/navigation';

export function NoFigures(): ReactNode {
  const { t } = useTranslation('monthEnd');
  return <EmptyState icon="bar-chart" title={t('reports.empty')} hint={t('reports.emptyHint')} />;
}

/** Says how final a period's figures are. */
export function FigureNotices({ kpis: { closed, inReview, lateArrivals } }: { kpis: KpiReport }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const navigation = useAppNavigation();
  const waiting = t('reports.inReview', { count: inReview.visits, amount: format.money(inReview.billable) });
  return (
    <>
      {closed && <Banner tone="success" icon="lock" message={t('reports.closed')} />}
      {!closed && inReview.visits > 0 && (
        <Banner
          tone={inReview.flagged > 0 ? 'amber' : 'info'}
          message={
            inReview.flagged > 0 ? `${waiting} ${t('reports.flagged', { count: inReview.flagged })}` : waiting
          }
          action={{ label: t('reports.openReview'), onPress: () => navigation.navigate('Review') }}
        />
      )}
      {lateArrivals > 0 && (
        <Banner
          tone="amber"
          message={t('reports.late', { count: lateArrivals })}
          action={{ label: t('reports.openClosing'), onPress: () => navigation.navigate('MonthClosing') }}
        />
      )}
    </>
  );
}
