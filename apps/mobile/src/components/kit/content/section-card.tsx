import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { IconDisc, type IconName } from './icon';
import { Text } from './text';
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
  return (
    <Card className={clsx('gap-4', className)}>
      <View className="flex-row items-center gap-3">
        <IconDisc name={icon} tone={tone} />
        <Text variant="heading" role="heading" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </Card>
  );
}
