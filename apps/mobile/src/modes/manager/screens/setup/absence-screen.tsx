import type { ReactNode } from 'react';
import { AbsenceDetail } from '../../components/absences/absence-detail';
import { useAppNavigation, useParams } from '@/navigation';

export function AbsenceScreen(): ReactNode {
  const { id } = useParams<'Absence'>();
  return <AbsenceDetail id={id} onRemoved={useAppNavigation().goBack} />;
}
