import { ABSENCE_STATUSES, addMonths, type AbsenceStatus } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsenceCard } from '../../components/absences/absence-card';
import { AbsenceDetail } from '../../components/absences/absence-detail';
import { usePagedQuery } from '@/api';
import { RecordAbsenceSheet } from '@/components/absences/record-absence-sheet';
import { Button, Checkbox, EmptyState, PagedList, Screen, Segmented, SplitView } from '@/components/kit';
import { useIsDesk, useToday } from '@/hooks';
import { useAppNavigation, useParams } from '@/navigation';

export function AbsenceApprovalsScreen(): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation<'AbsenceApprovals'>();
  const { selected } = useParams<'AbsenceApprovals'>();
  const isDesk = useIsDesk();
  const today = useToday();
  const [status, setStatus] = useState<AbsenceStatus>('requested');
  const [includesPast, setIncludesPast] = useState(false);
  const [isRecording, setRecording] = useState(false);
  const from = status === 'requested' ? undefined : addMonths(today, includesPast ? -3 : 0);
  const absences = usePagedQuery('listAbsences', { query: { status, from } });

  const select = (id?: string): void => navigation.setParams({ selected: id });
  const open = (id: string): void => (isDesk ? select(id) : navigation.navigate('Absence', { id }));
  const record = (
    <Button variant="secondary" icon="add" label={t('absence.record')} onPress={() => setRecording(true)} />
  );

  const list = (
    <PagedList
      query={absences}
      keyOf={({ id }) => id}
      header={
        <>
          <Segmented
            label={t('absence.show')}
            value={status}
            onChange={setStatus}
            options={ABSENCE_STATUSES.map((value) => ({ value, label: t(`absence.views.${value}`) }))}
          />
          {isDesk && record}
          {from && (
            <Checkbox label={t('absence.includePast')} value={includesPast} onChange={setIncludesPast} />
          )}
        </>
      }
      renderItem={(absence) => (
        <AbsenceCard
          absence={absence}
          selected={isDesk && absence.id === selected}
          onOpen={() => open(absence.id)}
        />
      )}
      empty={
        <EmptyState
          icon="event-available"
          title={t(`absence.empty.${status}`)}
          hint={t('absence.emptyHint')}
        />
      }
    />
  );
  const detail = selected ? (
    <AbsenceDetail key={selected} id={selected} onRemoved={() => select()} />
  ) : (
    Boolean(absences.data?.length) && (
      <EmptyState icon="event-busy" title={t('records.choose')} hint={t('absence.chooseHint')} />
    )
  );

  return (
    <Screen width="full" scroll={false} footer={!isDesk && record}>
      <SplitView list={list} detail={detail} listWidth={440} />
      {isRecording && <RecordAbsenceSheet onClose={() => setRecording(false)} />}
    </Screen>
  );
}
