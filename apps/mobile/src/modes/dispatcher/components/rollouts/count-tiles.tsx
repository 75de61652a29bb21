import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/kit';
import { useFormat } from '@/hooks';
import { colors, type Tone } from '@/theme';

interface CountTilesProps<Value> {
  label: string;
  tiles: { value: Value; label: string; count: number; tone: Tone }[];
  selected: Value | undefined;
  onSelect(value: NoInfer<Value> | undefined): void;
}

/** Totals that also filter the list below them. Pressing the chosen one again shows everything. */
export function CountTiles<Value extends string>({
  label,
  tiles,
  selected,
  onSelect,
}: CountTilesProps<Value>): ReactNode {
  const format = useFormat();
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2 desk:gap-3">
      {tiles.map(({ value, label: name, count, tone }) => {
        const isSelected = value === selected;
        const palette = colors[count > 0 ? tone : 'neutral'];
        return (
          <Touchable
            key={value}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onSelect(isSelected ? undefined : value)}
            className="min-w-24 grow basis-[30%] rounded-card border border-l-4 border-muted bg-card py-2.5 pl-2.5 pr-1.5 tablet:px-3 shadow-card hover:bg-page active:opacity-70 tablet:basis-0"
            style={[
              isSelected && { backgroundColor: palette.faint, borderColor: palette.edge },
              { borderLeftColor: palette.edge },
            ]}
          >
            <View className="flex-row items-center justify-between">
              <Text tabular variant="title" className={clsx(count === 0 && 'text-ink-soft')}>
                {format.number(count)}
              </Text>
              {isSelected && <Icon name="filter-alt" size={18} color={palette.DEFAULT} />}
            </View>
            <Text variant="caption">{name}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}
