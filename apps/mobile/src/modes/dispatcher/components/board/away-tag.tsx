import { hasSetOut } from '@roundbook/domain';
import { clsx } from 'clsx';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Unavailability } from './availability';
import { ActionsContext } from './board-context';
import type { Slot } from './drag/board-drag';
import { Icon, Text, Touchable, type IconName } from '@/components/kit';
import { colors, type Tone } from '@/theme';

const LOOKS: Record<Unavailability, { icon: IconName; tone: Tone }> = {
  inactive: { icon: 'person-off', tone: 'neutral' },
  approved: { icon: 'event-busy', tone: 'neutral' },
  requested: { icon: 'help-outline', tone: 'amber' },
  off: { icon: 'weekend', tone: 'neutral' },
};

interface AwayTagProps extends Slot {
  reason: Unavailability;
  /** Truncates the reason instead of wrapping, for a row of fixed height. */
  singleLine?: boolean;
}

/** Says why someone is away, and offers to find cover for the work that they still hold. */
export function AwayTag({ reason, technician, day, singleLine }: AwayTagProps): ReactNode {
  const { t } = useTranslation('board');
  const actions = use(ActionsContext);
  const { icon, tone } = LOOKS[reason];
  const needsCover = reason !== 'off' && day.stops.some(({ status }) => !hasSetOut(status));
  return (
    <View className={clsx('flex-row items-center justify-between gap-1', !singleLine && 'flex-wrap')}>
      <View className="shrink flex-row items-center gap-1">
        <Icon name={icon} size={14} color={colors[tone].DEFAULT} />
        <Text
          variant="caption"
          tone={tone}
          numberOfLines={singleLine ? 1 : 2}
          className="shrink font-semibold"
        >
          {t(`day.${reason}`)}
        </Text>
      </View>
      {actions && needsCover && (
        <Touchable
          aria-label={t('board.coverFor', { name: technician.displayName })}
          hitSlop={10}
          onPress={() => actions.cover(technician.id, day.date)}
          className="rounded-tag bg-primary px-2 py-1 hover:bg-primary-pressed active:bg-primary-pressed"
        >
          <Text variant="caption" className="font-semibold text-white">
            {t('board.cover')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
