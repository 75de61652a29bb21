import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterSheet } from './filter-sheet';
import type { BoardView } from './use-board-view';
import {
  Button,
  DateStepper,
  IconButton,
  Segmented,
  type ButtonProps,
  type IconName,
} from '@/components/kit';
import { useIsDesk } from '@/hooks';
import { ScreenHeader, useAppNavigation } from '@/navigation';

function Tool(props: ButtonProps & { icon: IconName }): ReactNode {
  return useIsDesk() ? <Button compact {...props} /> : <IconButton {...props} />;
}

export function BoardToolbar({ view, pencilled }: { view: BoardView; pencilled: number }): ReactNode {
  const { t } = useTranslation(['board', 'dispatch', 'common']);
  const navigation = useAppNavigation();
  const isDesk = useIsDesk();
  const [isFiltering, setIsFiltering] = useState(false);
  const { date, layout, from, to, filterCount } = view;
  const create = {
    icon: 'add',
    label: t('dispatch:editor.new'),
    onPress: () => navigation.navigate('InterventionEditor', { date }),
  } as const;

  return (
    <View className="flex-row flex-wrap items-center gap-2 border-b border-line bg-card px-3 py-2 desk:px-4 desk:py-2.5">
      {!isDesk && (
        <ScreenHeader>
          <IconButton variant="onDark" {...create} />
        </ScreenHeader>
      )}
      <DateStepper
        value={date}
        step={layout === 'week' ? 'week' : 'day'}
        onChange={(day) => view.change({ date: day })}
        className="w-full tablet:w-auto"
      />
      <Segmented
        label={t('board.view')}
        options={view.layouts.map((value) => ({ value, label: t(`board.${value}`) }))}
        value={layout}
        onChange={(chosen) => view.change({ view: chosen })}
      />
      <View className="ml-auto max-w-full flex-row flex-wrap gap-2">
        <Tool
          icon="filter-list"
          variant={filterCount > 0 ? 'primary' : 'neutral'}
          label={filterCount > 0 ? t('filters.active', { count: filterCount }) : t('common:actions.filters')}
          onPress={() => setIsFiltering(true)}
        />
        <Tool
          icon="auto-awesome"
          variant="secondary"
          label={t('board.autoPlan')}
          onPress={() => navigation.navigate('AutoPlan', { from, to })}
        />
        {pencilled > 0 && (
          <Tool
            icon="send"
            variant="secondary"
            label={t('board.deploy', { count: pencilled })}
            onPress={() => navigation.navigate('Deploy', { from, to })}
          />
        )}
        {isDesk && <Button compact {...create} />}
      </View>
      {isFiltering && <FilterSheet view={view} onClose={() => setIsFiltering(false)} />}
    </View>
  );
}
