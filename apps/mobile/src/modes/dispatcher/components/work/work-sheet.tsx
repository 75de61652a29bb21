import type { InterventionDetail } from '@roundbook/contract';
import { isOver, type LocalDate } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnassign } from '../../hooks/use-intervention-actions';
import { useIntervention } from '../../hooks/use-interventions';
import { AssignSheet } from '../assign/assign-sheet';
import { DueTag } from './due-tag';
import { LateRiskTags } from './late-risk-tags';
import type { WorkBrief } from './work-brief';
import { Button, Fact, Facts, QueryView, Sheet, SkeletonCards, StatusChip, Tag } from '@/components/kit';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';
import { useAppNavigation } from '@/navigation';

function WorkFacts({
  work,
  onClose,
}: {
  work: InterventionDetail;

  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['dispatch', 'board']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const unassign = useUnassign();
  const { technicianId, scheduledDate: date } = work;
  const thenClose = (leave: () => void) => () => {
    leave();
    onClose();
  };
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <StatusChip status={work.status} />
        {!isOver(work.status) && <DueTag slaDueAt={work.slaDueAt} />}
        <LateRiskTags risks={work.lateRisks} />
        {work.status === 'planned' && technicianId && (
          <Tag icon="edit" tone="warning" label={t('detail.pencilled')} />
        )}
      </View>
      <Facts>
        <Fact wide label={t('fields.technicianId')} value={work.technicianName ?? t('noTechnician')} />
        <Fact
          wide
          label={t('detail.window')}
          value={format.dateTimeRange(work.plannedStart, work.plannedEnd)}
        />
        {work.expectedStart && (
          <Fact label={t('detail.scheduledStart')} value={format.dateTime(work.expectedStart)} />
        )}
        <Fact label={t('fields.estimatedDurationMin')} value={format.duration(work.estimatedDurationMin)} />
        <Fact wide label={t('detail.address')} value={work.address} />
      </Facts>
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="neutral"
          label={t('board:work.details')}
          onPress={thenClose(() => navigation.navigate('Intervention', { id: work.id }))}
        />
        {technicianId && date && (
          <Button
            compact
            variant="neutral"
            label={t('detail.round')}
            onPress={thenClose(() => navigation.navigate('Round', { technicianId, date }))}
          />
        )}
        {technicianId && !isOver(work.status) && (
          <Button
            compact
            variant="danger"
            label={t('detail.unassign')}
            onPress={() => unassign(work).then(onClose)}
          />
        )}
      </View>
    </>
  );
}

/** What a tap on a block or a pin opens. */
export function WorkSheet({
  work: tapped,
  date,
  onClose,
}: {
  work: WorkBrief;
  date?: LocalDate;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('board');
  const query = useIntervention(tapped.id);
  const [isMoving, setIsMoving] = useState(false);
  const work = query.data ?? tapped;

  if (isMoving) return <AssignSheet work={work} date={date} onClose={onClose} />;
  return (
    <Sheet
      title={work.siteLabel}
      subtitle={`${formatInterventionNumber(work.number)} · ${work.clientName} · ${work.serviceName}`}
      onClose={onClose}
      footer={
        !isOver(work.status) && (
          <Button
            icon="swap-horiz"
            label={t(query.data?.technicianId === null ? 'assign.title' : 'work.move')}
            onPress={() => setIsMoving(true)}
          />
        )
      }
    >
      <QueryView query={query} loading={<SkeletonCards count={2} />}>
        {(details) => <WorkFacts work={details} onClose={onClose} />}
      </QueryView>
    </Sheet>
  );
}
