import type { AssignmentWarning } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWarningText } from './use-warning-text';
import { Tag } from '@/components/kit';

export function WarningList({ warnings }: { warnings: readonly AssignmentWarning[] }): ReactNode {
  const textOf = useWarningText();
  if (warnings.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {warnings.map((warning) => {
        const refuses = warning.kind === 'absenceApproved';
        return (
          <Tag
            key={warning.kind}
            label={textOf(warning)}
            tone={refuses ? 'danger' : 'warning'}
            icon={refuses ? 'block' : 'warning-amber'}
          />
        );
      })}
    </View>
  );
}
