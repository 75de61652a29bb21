import type { BoardFilters } from '@roundbook/contract';
import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnassigned } from '../../hooks/use-board';
import { useDragState } from './board-context';
import { useDropZone } from './drag/use-drop-zone';
import { UnassignedCard } from './unassigned-card';
import { Checkbox, EmptyState, Icon, PagedList, Text, Touchable } from '@/components/kit';
import { useCanFitTable, useFormat, useIsDesk } from '@/hooks';

export const UNASSIGNED_ID = 'unassigned';

const FOLDS = {
  desk: {
    open: { frame: 'w-[18.5rem] max-w-[45%] border-l', icon: 'chevron-right' },
    closed: { frame: 'border-l', icon: 'chevron-left' },
  },
  phone: {
    open: { frame: 'h-[55%] border-t', icon: 'expand-more' },
    closed: { frame: 'border-t', icon: 'expand-less' },
  },
} as const;

interface UnassignedPanelProps {
  filters: BoardFilters;
  pencilsIn: boolean;
  onPencilsInChange(pencilsIn: boolean): void;
}

function UnassignCue({ isWorded }: { isWorded: boolean }): ReactNode {
  const { t } = useTranslation('board');
  const isOffered = useDragState(({ carried, point }) => Boolean(point && carried?.from));
  const isOver = useDragState(({ target }) => target === 'unassigned');
  if (!isOffered) return null;
  return (
    <View
      className={clsx(
        'absolute inset-1 flex-row items-center justify-center gap-2 rounded-card border-2 border-dashed',
        isOver ? 'border-primary bg-primary-tint' : 'border-line-strong bg-page',
      )}
    >
      <Icon name="move-to-inbox" />
      {isWorded && (
        <Text variant="label" className="shrink">
          {t('unassigned.drop')}
        </Text>
      )}
    </View>
  );
}

/** Beside the grid at a desk and under it on a phone. Either way it folds. */
export function UnassignedPanel({ filters, pencilsIn, onPencilsInChange }: UnassignedPanelProps): ReactNode {
  const { t } = useTranslation('board');
  const format = useFormat();
  const isDesk = useIsDesk();
  const query = useUnassigned(filters);
  const canFitTable = useCanFitTable();
  const [isOpen = canFitTable, setIsOpen] = useState<boolean>();
  const zone = useDropZone((_, { from }) => from && 'unassigned');
  const { frame, icon } = FOLDS[isDesk ? 'desk' : 'phone'][isOpen ? 'open' : 'closed'];
  const isSliver = isDesk && !isOpen;
  const isFiltered = Object.values(filters).some(Boolean);
  const total = query.firstPage && format.number(query.firstPage.total);

  return (
    <View
      ref={zone}
      id={UNASSIGNED_ID}
      collapsable={false}
      role="region"
      aria-label={t('unassigned.title')}
      className={clsx('border-line bg-page', frame)}
    >
      <Touchable
        aria-label={[t('unassigned.title'), total].join(' ')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className={clsx(
          'min-h-[48px] items-center gap-2 bg-card -outline-offset-2 hover:bg-page active:bg-muted',
          isSliver ? 'flex-1 px-2 py-3' : 'flex-row px-4',
          isOpen && 'border-b border-line',
        )}
      >
        <Icon name="inbox" />
        {!isSliver && (
          <Text variant="strong" className="shrink">
            {t('unassigned.title')}
          </Text>
        )}
        {total !== undefined && (
          <View className="rounded-full bg-night px-2 py-0.5">
            <Text variant="caption" tabular className="font-bold text-white">
              {total}
            </Text>
          </View>
        )}
        <View className={isSliver ? undefined : 'ml-auto'}>
          <Icon name={icon} size={22} />
        </View>
      </Touchable>
      {isOpen && (
        <>
          <PagedList
            query={query}
            gap={8}
            keyOf={({ id }) => id}
            renderItem={(work) => <UnassignedCard work={work} />}
            empty={
              isFiltered ? (
                <EmptyState
                  icon="filter-list"
                  title={t('unassigned.noMatch')}
                  hint={t('unassigned.noMatchHint')}
                />
              ) : (
                <EmptyState icon="task-alt" title={t('unassigned.empty')} hint={t('unassigned.emptyHint')} />
              )
            }
          />
          {isDesk && Boolean(query.data?.length) && (
            <View className="border-t border-line bg-card px-4 pt-2.5">
              <Text variant="caption" className="font-normal">
                {t('unassigned.hint')}
              </Text>
              <Checkbox label={t('unassigned.pencil')} value={pencilsIn} onChange={onPencilsInChange} />
            </View>
          )}
        </>
      )}
      <UnassignCue isWorded={!isSliver} />
    </View>
  );
}
