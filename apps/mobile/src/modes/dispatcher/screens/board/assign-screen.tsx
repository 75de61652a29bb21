import type { ReactNode } from 'react';
import { AssignFlow, type AssignFrameProps } from '../../components/assign/assign-flow';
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
  return (
    <AssignFlow key={interventionId} id={interventionId} Frame={Page} onClose={() => navigation.goBack()} />
  );
}
