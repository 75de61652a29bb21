import type { BoardTechnician } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/kit';

export function TechnicianName({
  technician: { displayName, employment, firm },
  lines,
}: {
  technician: BoardTechnician;
  lines: number;
}): ReactNode {
  const { t } = useTranslation();
  const isSubcontractor = employment === 'subcontractor';
  return (
    <View className="max-w-full shrink">
      <Text
        variant="label"
        numberOfLines={isSubcontractor ? lines - 1 : lines}
        className="leading-[1.0625rem] text-ink"
      >
        {displayName}
      </Text>
      {isSubcontractor && (
        <Text variant="caption" numberOfLines={1} className="font-normal">
          {firm || t('employments.subcontractor')}
        </Text>
      )}
    </View>
  );
}
