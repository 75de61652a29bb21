import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { isInGroup, LIVE_GROUPS, type LiveGroup, type LiveRow } from './live-rows';
import { Text, Touchable } from '@/components/kit';
import { useFormat } from '@/hooks';
import { colors, STATUS_TONES, type Tone } from '@/theme';

const TONES: Record<LiveGroup, Tone> = {
  ...STATUS_TONES,
  all: 'neutral',
  late: 'danger',
  unassigned: STATUS_TONES.planned,
  waiting: STATUS_TONES.assigned,
};

interface GroupTilesProps {
  rows: LiveRow[];
  value: LiveGroup;
  onChange(group: LiveGroup): void;
}

const Tile = memo(function Tile({
  group,
  count,
  selected,
  onChange,
}: Pick<GroupTilesProps, 'onChange'> & { group: LiveGroup; count: number; selected: boolean }): ReactNode {
  const { t } = useTranslation('board');
  const format = useFormat();
  const tone = colors[TONES[group]];
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={() => onChange(group)}
      className="min-w-20 grow rounded-card border border-line px-3 py-1.5 hover:bg-page active:opacity-70 desk:basis-0"
      style={selected && { borderColor: tone.DEFAULT, backgroundColor: tone.tint }}
    >
      <Text variant="title" tabular tone={count > 0 && group !== 'all' ? TONES[group] : undefined}>
        {format.number(count)}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: tone.edge }} />
        <Text variant="caption" className="shrink">
          {t(`live.groups.${group}`)}
        </Text>
      </View>
    </Touchable>
  );
});

/** The day's counts, each of which narrows the list and the map. */
export function GroupTiles({ rows, value, onChange }: GroupTilesProps): ReactNode {
  const { t } = useTranslation('board');
  return (
    <View className="border-b border-line bg-card">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow">
        <View role="radiogroup" aria-label={t('live.show')} className="grow flex-row gap-2 px-4 py-2.5">
          {LIVE_GROUPS.map((group) => (
            <Tile
              key={group}
              group={group}
              count={rows.filter((row) => isInGroup(row, group)).length}
              selected={group === value}
              onChange={onChange}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
