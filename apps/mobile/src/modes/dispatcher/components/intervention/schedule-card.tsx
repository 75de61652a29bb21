import type { InterventionDetail } from '@roundbook/contract';
import { isDeployed } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePin } from '../../hooks/use-intervention-actions';
import { LateRiskTags } from '../work/late-risk-tags';
import { useDatedTime } from './use-dated-time';
import { Avatar, Button, Fact, Facts, IconDisc, SectionCard, Switch, Text, toast } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useAppNavigation } from '@/navigation';

function Assignee({ work: { technicianName, status, visits } }: { work: InterventionDetail }): ReactNode {
  const { t } = useTranslation('dispatch');
  const format = useFormat();
  const openedAt = isDeployed(status) && visits.at(-1)?.openedAt;
  const unseen = { planned: t('detail.pencilled'), assigned: t('detail.unopened') }[status as string];
  const note = openedAt ? t('detail.opened', { time: format.dateTime(openedAt) }) : unseen;
  return (
    <View className="flex-row items-center gap-3 rounded-input bg-page p-3">
      {technicianName ? (
        <Avatar name={technicianName} size={36} />
      ) : (
        <IconDisc name="person-off" tone="neutral" />
      )}
      <View className="flex-1">
        <Text variant="strong">{technicianName ?? t('noTechnician')}</Text>
        {technicianName && note ? <Text variant="secondary">{note}</Text> : null}
      </View>
    </View>
  );
}

export function ScheduleCard({ work }: { work: InterventionDetail }): ReactNode {
  const { t } = useTranslation('dispatch');
  const format = useFormat();
  const navigation = useAppNavigation();
  const datedTime = useDatedTime();
  const pin = usePin();
  const { technicianId, scheduledDate: date, expectedStart, status, doneAt } = work;
  const round =
    technicianId && date && status !== 'draft' && status !== 'cancelled' ? { technicianId, date } : null;

  return (
    <SectionCard
      icon="event"
      title={t('detail.schedule')}
      action={
        round && (
          <Button
            compact
            variant="link"
            icon="route"
            label={t('detail.round')}
            className="-my-1"
            onPress={() => navigation.navigate('Round', round)}
          />
        )
      }
    >
      <Assignee work={work} />
      <Facts>
        <Fact
          wide
          label={t('detail.window')}
          value={format.dateTimeRange(work.plannedStart, work.plannedEnd)}
        />
        {doneAt ? <Fact label={t('detail.finished')} value={datedTime(doneAt)} /> : null}
        {expectedStart ? (
          <Fact label={t('detail.scheduledStart')} value={format.dateTime(expectedStart)} />
        ) : null}
        <Fact label={t('fields.estimatedDurationMin')} value={format.duration(work.estimatedDurationMin)} />
        {round && work.travelKmEst > 0 && (
          <Fact
            label={t('detail.travel')}
            value={`${format.duration(work.travelMinEst)} · ${format.km(work.travelKmEst)}`}
          />
        )}
      </Facts>
      {work.lateRisks.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          <LateRiskTags risks={work.lateRisks} />
        </View>
      )}
      {round && (status === 'planned' || status === 'assigned') && (
        <Switch
          label={t('detail.pinned')}
          hint={t('detail.pinnedHint')}
          value={work.pinned}
          onChange={(pinned) => pin(work.id, { pinned }).catch(toast.error)}
        />
      )}
    </SectionCard>
  );
}
