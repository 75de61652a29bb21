import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { IconDisc, type IconName } from './icon';
import { Text } from './text';
import { useIsNarrow } from '@/hooks';
import type { Tone } from '@/theme';

interface SectionCardProps {
  icon: IconName;
  title: string;
  tone?: Tone;
  action?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function SectionCard({ icon, title, tone, action, className, children }: SectionCardProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Card className={clsx('gap-4', className)}>
      <View className="flex-row items-center gap-3">
        {!isNarrow && <IconDisc name={icon} tone={tone} />}
        <Text variant="heading" role="heading" className="min-w-0 flex-1">
          {title}
        </Text>
        {!isNarrow && action}
      </View>
      {isNarrow && action ? <View className="items-start">{action}</View> : null}
      {children}
    </Card>
  );
}
