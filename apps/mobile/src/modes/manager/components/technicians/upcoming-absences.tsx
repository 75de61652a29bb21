import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { RecordAbsenceSheet } from '@/components/absences/record-absence-sheet';
import { ListGroup, ListRow, StatusChip } from '@/components/kit';
import { useFormat, useToday } from '@/hooks';
import { useAppNavigation } from '@/navigation';

export function UpcomingAbsences({ technicianId }: { technicianId: string }): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const [isRecording, setRecording] = useState(false);
  const absences = useApiQuery('listAbsences', { query: { userId: technicianId, from: useToday() } });
  return (
    <>
      <ListGroup title={t('absence.menu')}>
        {absences.data?.items.map(({ id, type, start, end, status }) => (
          <ListRow
            key={id}
            icon="event-busy"
            tone="neutral"
            title={format.dateRange(start, end)}
            subtitle={type && t(`common:absenceTypes.${type}`)}
            trailing={<StatusChip status={status} />}
            onPress={() => navigation.navigate('Absence', { id })}
          />
        ))}
        <ListRow icon="add" title={t('absence.record')} onPress={() => setRecording(true)} />
      </ListGroup>
      {isRecording && <RecordAbsenceSheet technicianId={technicianId} onClose={() => setRecording(false)} />}
    </>
  );
}
