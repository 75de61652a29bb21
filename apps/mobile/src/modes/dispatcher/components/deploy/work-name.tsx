import type { InterventionSummary } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/kit';
import { formatInterventionNumber } from '@/i18n';

export function WorkName({
  work,
}: {
  work: Pick<InterventionSummary, 'number' | 'clientName' | 'siteLabel' | 'serviceName'>;
}): ReactNode {
  return (
    <View>
      <Text variant="strong" numberOfLines={2}>
        {formatInterventionNumber(work.number)} · {work.clientName}
      </Text>
      <Text variant="secondary" numberOfLines={2}>
        {work.siteLabel} · {work.serviceName}
      </Text>
    </View>
  );
}
