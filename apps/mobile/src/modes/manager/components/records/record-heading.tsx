import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Collection, Identified } from './collection';
import { Avatar, IconDisc, Text } from '@/components/kit';
import { useIsNarrow } from '@/hooks';

interface RecordHeadingProps {
  collection: Collection;
  record: Identified;
  /** At the top of the detail, rather than on a card in the list. */
  large?: boolean;
}

export function RecordHeading({ collection, record, large }: RecordHeadingProps): ReactNode {
  const title = collection.titleOf(record);
  const size = large ? 52 : 40;
  const isNarrow = useIsNarrow();
  const badge = collection.isPeople ? (
    <Avatar name={title} size={size} />
  ) : (
    <IconDisc name={collection.icon} size={size} />
  );
  return (
    <View className="shrink grow basis-48 flex-row items-center gap-3">
      {!isNarrow && badge}
      <View className="flex-1 gap-0.5">
        <Text variant={large ? 'title' : 'strong'} role={large ? 'heading' : undefined}>
          {title}
        </Text>
        <collection.Summary record={record} />
      </View>
    </View>
  );
}
