import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/kit';

interface SummaryLineProps {
  facts: (string | null | false)[];
  /** Tags. */
  children?: ReactNode;
}

export function SummaryLine({ facts, children }: SummaryLineProps): ReactNode {
  const line = facts.filter(Boolean).join(' · ');
  return (
    <>
      {line ? <Text variant="secondary">{line}</Text> : null}
      {Children.toArray(children).length > 0 && (
        <View className="mt-1 flex-row flex-wrap gap-1.5">{children}</View>
      )}
    </>
  );
}
