import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { Button, type ButtonProps } from '../controls/button';
import { colors, type Tone } from '@/theme';

const ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'error-outline',
  warning: 'warning-amber',
  amber: 'warning-amber',
  success: 'check-circle-outline',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Banner({ tone = 'info', icon, title, message, action, children }: BannerProps): ReactNode {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className="flex-row flex-wrap items-center justify-end gap-x-2 rounded-card px-3.5 py-1"
      style={{ backgroundColor: colors[tone].tint }}
    >
      <View className="shrink grow basis-44 flex-row gap-2.5 py-2">
        <Icon name={icon ?? ICONS[tone] ?? 'info-outline'} color={colors[tone].DEFAULT} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="secondary" tone={tone} className={title ? undefined : 'font-medium'}>
              {message}
            </Text>
          ) : null}
          {children}
        </View>
      </View>
      {action && <Button compact variant="plain" {...action} />}
    </View>
  );
}
