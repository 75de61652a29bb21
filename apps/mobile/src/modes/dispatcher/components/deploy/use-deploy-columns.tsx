import type { Deployable } from '@roundbook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReadinessTag } from './readiness-tag';
import { WorkName } from './work-name';
import { Avatar, Tag, Text, type Column } from '@/components/kit';
import { useCanFitTable, useFormat } from '@/hooks';

export function useDeployColumns(pendingIds: ReadonlySet<string>): Column<Deployable>[] {
  const { t } = useTranslation('dispatch');
  const format = useFormat();
  const when = ({ scheduledStart, plannedStart, plannedEnd }: Deployable): string =>
    scheduledStart ? format.dateTime(scheduledStart) : format.dateTimeRange(plannedStart, plannedEnd);

  const stacked: Column<Deployable> = {
    title: t('deploy.intervention'),
    render: (work) => (
      <View className="-mb-3">
        <WorkName work={work} />
        <Text variant="secondary" tabular>
          {when(work)}
        </Text>
        <View className="flex-row flex-wrap gap-1.5 pt-2">
          {work.technicianName ? <Tag icon="person" label={work.technicianName} /> : null}
          <ReadinessTag work={work} pending={pendingIds.has(work.id)} />
        </View>
      </View>
    ),
  };
  const sideBySide: Column<Deployable>[] = [
    { title: t('deploy.intervention'), flex: 2, render: (work) => <WorkName work={work} /> },
    { title: t('deploy.when'), render: when },
    {
      title: t('fields.technicianId'),
      flex: 1.4,
      render: ({ technicianName }) =>
        technicianName && (
          <View className="flex-row items-center gap-2">
            <Avatar name={technicianName} size={28} />
            <Text className="shrink text-sm">{technicianName}</Text>
          </View>
        ),
    },
    {
      title: t('deploy.check'),
      render: (work) => <ReadinessTag work={work} pending={pendingIds.has(work.id)} />,
    },
  ];
  return useCanFitTable() ? sideBySide : [stacked];
}
