import type { KpiReport } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFigure, MEASURES, type MeasureName } from './measures';
import { Icon, Tag, Text, Touchable } from '@/components/kit';
import { useCanFitTable, useFormat } from '@/hooks';
import { colors } from '@/theme';

const LONGEST_LARGE_FIGURE = 11;
const FIGURE_SIZES = {
  compact: { short: 'text-[1.25rem] leading-7 tablet:text-2xl', long: 'text-lg' },
  wide: { short: 'text-3xl', long: 'text-2xl' },
};

interface KpiTileProps {
  name: MeasureName;
  kpis: KpiReport;
  onPress(): void;
}

function Comparison({ name, kpis }: KpiTileProps): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const { unit, better } = MEASURES[name];
  const [now, before] = [kpis.current[name], kpis.previous[name]];
  if (before === null) return <Text variant="caption">{t('kpis.nothingBefore')}</Text>;
  if (now === before) return <Text variant="caption">{t('kpis.same')}</Text>;

  const change = Number(now) - Number(before);
  const direction = change > 0 ? 'up' : 'down';
  const size =
    unit === 'percent'
      ? t('kpis.points', { value: format.number(Math.abs(change)) })
      : format.percent(Math.abs((100 * change) / Number(before)));
  const comparable = now !== null && (unit === 'percent' || Number(before) > 0);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {comparable && (
        <Tag
          icon={direction === 'up' ? 'trending-up' : 'trending-down'}
          tone={better && (better === direction ? 'success' : 'amber')}
          label={`${direction === 'up' ? '+' : '−'}${size}`}
        />
      )}
      <Text variant="caption" tabular>
        {t('kpis.was', { value: formatFigure(format, unit, before) })}
      </Text>
    </View>
  );
}

export function KpiTile(props: KpiTileProps): ReactNode {
  const { t } = useTranslation('monthEnd');
  const { name, kpis, onPress } = props;
  const { unit, tone } = MEASURES[name];
  const figure = formatFigure(useFormat(), unit, kpis.current[name]);
  const sizes = FIGURE_SIZES[useCanFitTable() ? 'wide' : 'compact'];
  const allClear = tone === 'danger' && kpis.current[name] === 0;
  return (
    <Touchable
      onPress={() => onPress()}
      className="grow gap-1.5 rounded-card border-l-4 bg-card p-3 shadow-card hover:bg-primary-faint active:opacity-80 tablet:p-4"
      style={{ borderLeftColor: colors[allClear ? 'neutral' : tone].edge }}
    >
      <View className="min-h-8 flex-row gap-1 desk:min-h-0">
        <Text variant="overline" className="flex-1 text-2xs text-ink-soft tablet:text-xs">
          {t(`kpis.${name}`)}
        </Text>
        <Icon name="chevron-right" size={16} color={colors.ink.faint} />
      </View>
      <Text
        variant="display"
        tabular
        className={figure.length > LONGEST_LARGE_FIGURE ? sizes.long : sizes.short}
      >
        {figure}
      </Text>
      <Comparison {...props} />
    </Touchable>
  );
}
