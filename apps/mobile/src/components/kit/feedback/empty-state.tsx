import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { Button, type ButtonProps } from '../controls/button';
import { colors } from '@/theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-1.5 px-6 py-10">
      <View className="mb-2.5 h-[72px] w-[72px] items-center justify-center rounded-full bg-muted">
        <Icon name={icon} size={36} color={colors.ink.faint} />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="secondary" className="w-full max-w-sm text-center">
          {hint}
        </Text>
      ) : null}
      {action && <Button className="mt-3.5" {...action} />}
    </View>
  );
}
