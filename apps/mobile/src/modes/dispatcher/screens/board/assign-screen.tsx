import type { ReactNode } from 'react';
import { AssignFlow, type AssignFrameProps } from '../../components/assign/assign-flow';
import { useIntervention } from '../../hooks/use-interventions';
import { Screen } from '@/components/kit';
import { ScreenHeader, useAppNavigation, useParams } from '@/navigation';

function Page({ title, footer, children }: AssignFrameProps): ReactNode {
  return (
    <Screen footer={footer}>
      <ScreenHeader title={title} />
      {children}
    </Screen>
  );
}

export function AssignScreen(): ReactNode {
  const { interventionId } = useParams<'Assign'>();
  const navigation = useAppNavigation();
  const work = useIntervention(interventionId).data;
  return (
    <AssignFlow
      key={interventionId}
      id={interventionId}
      known={work}
      Frame={Page}
      onClose={() => navigation.goBack()}
    />
  );
}
