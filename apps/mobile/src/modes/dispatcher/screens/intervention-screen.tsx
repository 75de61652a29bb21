import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InterventionDetail } from '../components/intervention/intervention-detail';
import { useIntervention } from '../hooks/use-interventions';
import { ScreenHeader, useParams } from '@/navigation';

export function InterventionScreen(): ReactNode {
  const { t } = useTranslation('dispatch');
  const { id } = useParams<'Intervention'>();
  const { data: work } = useIntervention(id);
  return (
    <>
      <ScreenHeader title={work && t('detail.numbered', { number: work.number })} />
      <InterventionDetail key={id} id={id} />
    </>
  );
}
