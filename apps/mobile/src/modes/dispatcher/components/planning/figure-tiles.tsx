import type { PlanFigures } from '@roundbook/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/kit';
import { useFormat, useIsNarrow } from '@/hooks';
import type { Format } from '@/i18n/format';
import { colors, type Tone } from '@/theme';

type Figure = 'load' | Exclude<keyof PlanFigures, 'rounds' | 'loadMin' | 'capacityMin'>;

interface Comparison {
  before: PlanFigures;
  after: PlanFigures;
}

const FAULTS: readonly Figure[] = ['slaMisses', 'windowMisses', 'overloadedRounds'];

function valueOf(figure: Figure, figures: PlanFigures): number {
  if (figure !== 'load') return figures[figure];
  return figures.capacityMin && Math.round((100 * figures.loadMin) / figures.capacityMin);
}

function show(figure: Figure, value: number, format: Format): string {
  if (figure === 'travelKm') return format.km(value);
  if (figure === 'travelMin') return format.duration(value);
  return figure === 'load' ? format.percent(value) : format.number(value);
}

/** More travel is no fault: it usually comes of placing more work. */
function toneOf(figure: Figure, was: number, is: number): Tone {
  if (FAULTS.includes(figure)) return is > 0 && is >= was ? 'danger' : 'success';
  if (is === was) return 'neutral';
  return figure !== 'load' && is > was === (figure === 'stops') ? 'success' : 'info';
}

function FigureTile({ figure, before, after }: Comparison & { figure: Figure }): ReactNode {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const [was, is] = [before, after].map((figures) => valueOf(figure, figures));
  const palette = colors[toneOf(figure, was, is)];
  return (
    <View
      accessible
      className={clsx(
        'grow gap-0.5 rounded-card border border-l-4 border-muted bg-card px-3 py-2.5 shadow-card',
        isNarrow ? 'basis-full' : 'basis-36',
      )}
      style={{ borderLeftColor: palette.edge }}
    >
      <Text variant="overline">{t(`figures.${figure}`)}</Text>
      <Text variant="title" tabular>
        {show(figure, is, format)}
      </Text>
      <View className="flex-row items-center gap-1">
        {is !== was && (
          <Icon name={is > was ? 'arrow-upward' : 'arrow-downward'} size={14} color={palette.DEFAULT} />
        )}
        <Text variant="caption" tabular className="shrink">
          {is === was ? t('figures.unchanged') : t('figures.was', { value: show(figure, was, format) })}
        </Text>
      </View>
    </View>
  );
}

/** These figures before and after, and any kind of fault that occurs in either. */
export function FigureTiles({
  figures,
  before,
  after,
}: Comparison & { figures: readonly Figure[] }): ReactNode {
  const faults = FAULTS.filter(
    (fault) => !figures.includes(fault) && valueOf(fault, before) + valueOf(fault, after) > 0,
  );
  return (
    <View className="flex-row flex-wrap gap-2 desk:gap-3">
      {[...figures, ...faults].map((figure) => (
        <FigureTile key={figure} figure={figure} before={before} after={after} />
      ))}
    </View>
  );
}
