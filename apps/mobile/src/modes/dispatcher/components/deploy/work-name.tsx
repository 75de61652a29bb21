import type { InterventionSummary } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/kit';

export function WorkName({
  work,
}: {
  work: Pick<InterventionSummary, 'number' | 'clientName' | 'siteLabel' | 'serviceName'>;
}): ReactNode {
  const { t } = useTranslation('dispatch');
  return (
    <View>
      <Text variant="strong" numberOfLines={2}>
        {t('number', { number: work.number })} · {work.clientName}
      </Text>
      <Text variant="secondary" numberOfLines={2}>
        {work.siteLabel} · {work.serviceName}
      </Text>
    </View>
  );
}
