import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToolButton } from '../work/tool-button';
import { FilterSheet } from './filter-sheet';
import type { BoardView } from './use-board-view';
import { DateStepper, Segmented } from '@/components/kit';
import { useIsPhone } from '@/hooks';
import { ScreenHeader, useAppNavigation } from '@/navigation';

const LAYOUT_ICONS = { day: 'schedule', team: 'group', week: 'view-week' } as const;

const NewInterventionButton = memo(function NewInterventionButton({
  date,
}: Pick<BoardView, 'date'>): ReactNode {
  const { t } = useTranslation('dispatch');
  const navigation = useAppNavigation();
  return (
    <ScreenHeader>
      <ToolButton
        variant="onDark"
        icon="add"
        label={t('editor.new')}
        onPress={() => navigation.navigate('InterventionEditor', { date })}
      />
    </ScreenHeader>
  );
});

export function BoardToolbar({ view, pencilled }: { view: BoardView; pencilled: number }): ReactNode {
  const { t } = useTranslation(['board', 'common']);
  const navigation = useAppNavigation();
  const [isFiltering, setIsFiltering] = useState(false);
  const { date, layout, from, to, filterCount } = view;
  // Not a `tablet:w-auto` class, which NativeWind drops on iOS and Android.
  const isPhone = useIsPhone();

  return (
    <View className="flex-row flex-wrap items-center gap-2 border-b border-line bg-card px-3 py-2 desk:px-4 desk:py-2.5">
      <NewInterventionButton date={date} />
      <DateStepper
        value={date}
        step={layout === 'week' ? 'week' : 'day'}
        onChange={(day) => view.change({ date: day })}
        className={isPhone ? 'w-full' : undefined}
      />
      <Segmented
        label={t('board.view')}
        options={view.layouts.map((value) => ({
          value,
          label: t(`board.${value}`),
          icon: LAYOUT_ICONS[value],
        }))}
        value={layout}
        onChange={(chosen) => view.change({ view: chosen })}
      />
      <View className="ml-auto max-w-full flex-row flex-wrap gap-2">
        <ToolButton
          icon="filter-list"
          variant={filterCount > 0 ? 'primary' : 'neutral'}
          label={filterCount > 0 ? t('filters.active', { count: filterCount }) : t('common:actions.filters')}
          onPress={() => setIsFiltering(true)}
        />
        <ToolButton
          icon="auto-fix-high"
          variant="secondary"
          label={t('board.autoPlan')}
          onPress={() => navigation.navigate('AutoPlan', { from, to })}
        />
        {pencilled > 0 && (
          <ToolButton
            icon="send"
            variant="secondary"
            label={t('board.deploy', { count: pencilled })}
            onPress={() => navigation.navigate('Deploy', { from, to })}
          />
        )}
      </View>
      {isFiltering && <FilterSheet view={view} onClose={() => setIsFiltering(false)} />}
    </View>
  );
}
