import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsenceRow } from '../components/absences/absence-row';
import { RequestAbsenceSheet } from '../components/absences/request-absence-sheet';
import { WorkPlaceholder } from '../components/work-placeholder';
import { useRefresh } from '../hooks/use-refresh';
import { Button, EmptyState, ListGroup, Screen } from '@/components/kit';
import { useServerToday } from '@/hooks/use-server-now';
import { useWork } from '@/offline';

export function AbsencesScreen(): ReactNode {
  const { t } = useTranslation('technician');
  const { work } = useWork();
  const refresh = useRefresh();
  const today = useServerToday();
  const [isRequesting, setRequesting] = useState(false);
  if (!work) return <WorkPlaceholder />;

  const groups = [
    { title: t('absences.coming'), absences: work.absences.filter(({ end }) => end >= today).reverse() },
    { title: t('absences.past'), absences: work.absences.filter(({ end }) => end < today) },
  ].filter(({ absences }) => absences.length > 0);

  return (
    <Screen
      onRefresh={refresh}
      footer={<Button icon="add" label={t('absences.request')} onPress={() => setRequesting(true)} />}
    >
      {groups.map(({ title, absences }) => (
        <ListGroup key={title} title={title}>
          {absences.map((absence) => (
            <AbsenceRow key={absence.id} absence={absence} />
          ))}
        </ListGroup>
      ))}
      {groups.length === 0 && (
        <EmptyState icon="beach-access" title={t('absences.empty')} hint={t('absences.emptyHint')} />
      )}
      {isRequesting && <RequestAbsenceSheet today={today} onClose={() => setRequesting(false)} />}
    </Screen>
  );
}
