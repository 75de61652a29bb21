import type { LeftOverWork, PlanMove } from '@roundbook/contract';
import { isDeployed } from '@roundbook/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WorkName } from '../deploy/work-name';
import { Avatar, Card, StatusChip, Tag, Text } from '@/components/kit';
import { useFormat, useIsNarrow } from '@/hooks';
import { useAppNavigation } from '@/navigation';

function kindOf({ from, to }: PlanMove): 'new' | 'moved' | 'retimed' {
  if (!from) return 'new';
  return from.technicianId === to.technicianId && from.date === to.date ? 'retimed' : 'moved';
}

export function MoveCard({ move }: { move: PlanMove }): ReactNode {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, from, to, missesSla, status } = move;
  const isNarrow = useIsNarrow();
  const kind = kindOf(move);
  return (
    <Card className="gap-3" onPress={() => navigation.navigate('Intervention', { id })}>
      <View className={clsx('gap-2', !isNarrow && 'flex-row items-start')}>
        <View className="shrink grow">
          <WorkName work={move} />
        </View>
        <Tag tone={kind === 'new' ? 'info' : 'amber'} label={t(`proposal.${kind}`)} />
      </View>
      <View className={clsx('gap-2.5', !isNarrow && 'flex-row items-center')}>
        {!isNarrow && <Avatar name={to.technicianName} size={32} />}
        <View className="shrink grow">
          <Text variant="label">{to.technicianName}</Text>
          <Text variant="secondary" tabular>
            {format.dateTime(to.start)}
          </Text>
        </View>
        {isDeployed(status) && <StatusChip status={status} />}
      </View>
      {from && (
        <Text variant="caption">
          {kind === 'retimed'
            ? t('proposal.wasAt', { time: format.time(from.start) })
            : t('proposal.was', { name: from.technicianName, time: format.dateTime(from.start) })}
        </Text>
      )}
      {missesSla && <Tag tone="danger" icon="schedule" label={t('proposal.missesSla')} />}
    </Card>
  );
}

export function LeftOverCard({ work }: { work: LeftOverWork }): ReactNode {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Card tone="amber" className="gap-2" onPress={() => navigation.navigate('Intervention', { id: work.id })}>
      <WorkName work={work} />
      <Text variant="label" tone="amber">
        {work.explanation}
      </Text>
      {work.from && (
        <Text variant="secondary">{t('proposal.takenOff', { name: work.from.technicianName })}</Text>
      )}
      <Tag icon="schedule" label={t('proposal.due', { time: format.dateTime(work.slaDueAt) })} />
    </Card>
  );
}
