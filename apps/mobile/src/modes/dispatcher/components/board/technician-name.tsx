import type { BoardTechnician } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/kit';

interface TechnicianNameProps {
  technician: BoardTechnician;
  /** Limits it to two lines, a subcontractor's firm included. */
  compact?: boolean;
}

export function TechnicianName({ technician, compact }: TechnicianNameProps): ReactNode {
  const { t } = useTranslation();
  const { displayName, employment, firm } = technician;
  const isSubcontractor = employment === 'subcontractor';
  const [firstName, ...otherNames] = displayName.split(' ');
  const isSingleLine = otherNames.length === 0 || (compact && isSubcontractor);
  // A multi-line Text breaks a long surname mid-word. Single-line parts wrap whole, and end in an ellipsis.
  const parts = isSingleLine ? [displayName] : [firstName, otherNames.join(' ')];
  return (
    <View className="max-w-full shrink">
      <View className="flex-row flex-wrap gap-x-[0.25rem]">
        {parts.map((part, index) => (
          <Text
            key={index}
            variant="label"
            numberOfLines={1}
            className="max-w-full leading-[1.0625rem] text-ink"
          >
            {part}
          </Text>
        ))}
      </View>
      {isSubcontractor && (
        <Text variant="caption" numberOfLines={1} className="font-normal">
          {firm || t('employments.subcontractor')}
        </Text>
      )}
    </View>
  );
}
