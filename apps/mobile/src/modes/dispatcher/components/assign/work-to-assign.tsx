import type { Intervention } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DueTag } from '../work/due-tag';
import { IconButton, Tag, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useAppNavigation } from '@/navigation';

/** With `onLeave`, it leads to the intervention's own page. */
export function WorkToAssign({ work, onLeave }: { work: Intervention; onLeave?(): void }): ReactNode {
  const { t } = useTranslation('board');
  const format = useFormat();
  const navigation = useAppNavigation();

  function open(): void {
    onLeave?.();
    navigation.navigate('Intervention', { id: work.id });
  }

  return (
    <View className="gap-2 rounded-card border border-line bg-page p-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {work.siteLabel} · {work.clientName}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {[format.duration(work.estimatedDurationMin), work.serviceName, work.address]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        {onLeave && <IconButton icon="open-in-new" label={t('work.details')} onPress={open} />}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag icon="event" label={format.dateTimeRange(work.plannedStart, work.plannedEnd)} />
        <DueTag slaDueAt={work.slaDueAt} />
      </View>
    </View>
  );
}
