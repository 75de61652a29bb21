import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { Icon, type IconName } from '../content/icon';
import { Text } from '../content/text';
import { Touchable } from './touchable';
import { useIsDesk } from '@/hooks';
import { colors } from '@/theme';

interface FilterChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  icon?: IconName;
  count?: number;
  disabled?: boolean;
  onLayout?: ViewProps['onLayout'];
}

export function FilterChip({
  label,
  selected,
  onPress,
  icon,
  count,
  disabled,
  onLayout,
}: FilterChipProps): ReactNode {
  const color = selected ? colors.white : colors.ink.body;
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      className="min-h-[44px] max-w-full justify-center rounded-full py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-[36px] flex-row items-center gap-1.5 rounded-full border px-3.5',
          selected ? 'border-primary bg-primary' : 'border-line-strong bg-card web:hover:bg-muted',
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" className="shrink font-medium" style={{ color }}>
          {label}
        </Text>
        {count !== undefined && (
          <Text tabular variant="label" className="font-bold" style={{ color }}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  label: string;
  children: ReactNode;
}

export function ChipRow({ label, children }: ChipRowProps): ReactNode {
  return (
    <View role="group" aria-label={label} className="max-w-full flex-row flex-wrap items-center gap-x-2">
      {children}
    </View>
  );
}

/** Below desk width, keeps the chips on one line that scrolls across the page's horizontal padding. */
export function ScrollingChipRow({
  scrollRef,
  ...props
}: ChipRowProps & { scrollRef?: Ref<ScrollView> }): ReactNode {
  if (useIsDesk()) return <ChipRow {...props} />;
  return (
    <View className="-mx-4">
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-4 py-0.5"
      >
        <ChipRow {...props} />
      </ScrollView>
    </View>
  );
}
