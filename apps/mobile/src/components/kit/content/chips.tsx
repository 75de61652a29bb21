import type { AbsenceStatus, InterventionStatus } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { colors, STATUS_TONES, type Tone } from '@/theme';

export function Chip({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1"
        style={{ backgroundColor: colors[tone].tint }}
      >
        <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: colors[tone].DEFAULT }} />
        <Text variant="caption" tone={tone} className="shrink font-semibold">
          {label}
        </Text>
      </View>
    </View>
  );
}

export function StatusChip({ status }: { status: InterventionStatus | AbsenceStatus }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-tag px-2 py-[3px]"
        style={{ backgroundColor: colors[tone].tint }}
      >
        {icon && <Icon name={icon} size={14} color={colors[tone].DEFAULT} />}
        <Text variant="caption" tone={tone} className="min-w-0 shrink font-semibold">
          {label}
        </Text>
      </View>
    </View>
  );
}
