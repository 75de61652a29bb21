import type { InterventionDetail } from '@roundbook/contract';
import { MANAGERS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportOfVisit } from '../../hooks/use-interventions';
import { ListGroup, ListRow, QueryView, SkeletonCards } from '@/components/kit';
import { ReportCard } from '@/components/report-view/report-card';
import { useAppNavigation } from '@/navigation';
import { useIdentity } from '@/stores/session';

type Props = Pick<InterventionDetail, 'visits'>;

function VisitReport({ visitId }: { visitId: string }): ReactNode {
  return (
    <QueryView query={useReportOfVisit(visitId)} loading={<SkeletonCards count={1} />}>
      {({ report }) => <ReportCard report={report} />}
    </QueryView>
  );
}

export function VisitReports({ visits }: Props): ReactNode {
  return visits
    .filter(({ reportStatus }) => reportStatus)
    .map(({ id }) => <VisitReport key={id} visitId={id} />);
}

/** Leads a manager to each visit's times and amounts. */
export function VisitReviews({ visits }: Props): ReactNode {
  const { t } = useTranslation(['dispatch', 'common']);
  const navigation = useAppNavigation();
  const { user } = useIdentity();
  const started = visits.filter((visit) => visit.started);
  if (!MANAGERS.includes(user.role) || started.length === 0) return null;
  return (
    <ListGroup title={t('detail.visits')}>
      {started.map(({ id, technicianName, outcome }) => (
        <ListRow
          key={id}
          icon="receipt-long"
          title={t('detail.visitOf', { name: technicianName })}
          subtitle={outcome && t(`common:visitOutcomes.${outcome}`)}
          onPress={() => navigation.navigate('VisitReview', { id })}
        />
      ))}
    </ListGroup>
  );
}
