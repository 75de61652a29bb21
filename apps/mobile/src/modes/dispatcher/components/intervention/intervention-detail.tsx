import type { Intervention } from '@roundbook/contract';
import { isOver } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIntervention } from '../../hooks/use-interventions';
import { SiteCard, WorkCard } from './fact-cards';
import { InterventionActions } from './intervention-actions';
import { ScheduleCard } from './schedule-card';
import { TimelineCard } from './timeline-card';
import { VisitReports, VisitReviews } from './visit-cards';
import { Banner, Columns, QueryView, Screen, StatusChip, Text } from '@/components/kit';
import { SlaCountdown } from '@/components/sla-countdown';
import { formatInterventionNumber } from '@/i18n';
import { usePendingInterventionIds } from '@/offline';

function Heading({ work }: { work: Intervention }): ReactNode {
  const { t } = useTranslation(['dispatch', 'common']);
  const isPending = usePendingInterventionIds().has(work.id);
  return (
    <>
      <View className="gap-1">
        <View className="flex-row items-center gap-3">
          <Text variant="label" tabular>
            {formatInterventionNumber(work.number)}
          </Text>
          <StatusChip status={work.status} />
        </View>
        <Text variant="title" role="heading">
          {work.clientName}
        </Text>
        <Text>
          {work.serviceName} · {work.siteLabel}
        </Text>
      </View>
      {isPending && <Banner tone="amber" icon="cloud-upload" message={t('detail.pendingAssignment')} />}
      {work.status === 'cancelled' && (
        <Banner
          tone="neutral"
          icon="block"
          title={t('common:statuses.cancelled')}
          message={work.cancelReason}
        />
      )}
      {work.returnReason && !isOver(work.status) && (
        <Banner
          tone="warning"
          icon="undo"
          title={t('list.cameBack', { reason: t(`common:failureReasons.${work.returnReason}`) })}
          message={work.returnNote}
        />
      )}
    </>
  );
}

export function InterventionDetail({ id }: { id: string }): ReactNode {
  const query = useIntervention(id);
  return (
    <Screen
      width="wide"
      onRefresh={query.refetch}
      footer={query.data && <InterventionActions work={query.data} />}
    >
      <QueryView query={query}>
        {(work) => (
          <>
            <Heading work={work} />
            <Columns minWidth={340}>
              <View className="gap-4">
                {work.status !== 'cancelled' && <SlaCountdown {...work} />}
                <ScheduleCard work={work} />
                <WorkCard work={work} />
                <VisitReviews visits={work.visits} />
              </View>
              <View className="gap-4">
                <SiteCard work={work} />
                <VisitReports visits={work.visits} />
                <TimelineCard timeline={work.timeline} />
              </View>
            </Columns>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
