import { ROW_SELECTIONS, type PeriodRow } from '@roundbook/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { PeriodFilters } from '../components/figures/period-filters';
import { useRowColumns } from '../components/figures/use-row-columns';
import { usePeriodFilter, usePeriodRows } from '../hooks/use-figures';
import { EmptyState, FilterChip, PagedTable, Screen, ScrollingChipRow } from '@/components/kit';
import { ScreenHeader, useAppNavigation, useParams } from '@/navigation';

/** Keeps the end of the previous chip visible, to show that the row scrolls. */
const CHIP_SCROLL_MARGIN = 32;

export function PeriodInterventionsScreen(): ReactNode {
  const { t } = useTranslation('monthEnd');
  const navigation = useAppNavigation<'PeriodInterventions'>();
  const params = useParams<'PeriodInterventions'>();
  const filter = usePeriodFilter(params);
  const select = ROW_SELECTIONS.find((name) => name === params.select) ?? 'done';
  const rows = usePeriodRows(filter, select);
  const columns = useRowColumns(select);
  const chipRowRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    chipRowRef.current?.scrollTo({ x: nativeEvent.layout.x - CHIP_SCROLL_MARGIN, animated: false });
  }

  function open({ interventionId, lastVisitId, visits, openOverdue }: PeriodRow): void {
    if (lastVisitId && visits === 1 && !openOverdue) navigation.navigate('VisitReview', { id: lastVisitId });
    else navigation.navigate('Intervention', { id: interventionId });
  }

  return (
    <Screen width="wide" scroll={false}>
      <ScreenHeader title={t(`rows.selections.${select}`)} />
      <PagedTable
        query={rows}
        keyOf={({ interventionId }) => interventionId}
        columns={columns}
        onRowPress={open}
        empty={<EmptyState icon="task-alt" title={t('rows.empty')} hint={t('rows.emptyHint')} />}
        header={
          <>
            <PeriodFilters
              filter={filter}
              onChange={(change) => navigation.setParams({ ...filter, ...change })}
            />
            <ScrollingChipRow scrollRef={chipRowRef} label={t('review.show')}>
              {ROW_SELECTIONS.map((name) => (
                <FilterChip
                  key={name}
                  label={t(`rows.selections.${name}`)}
                  selected={name === select}
                  onLayout={name === select ? scrollToChip : undefined}
                  onPress={() => navigation.setParams({ select: name })}
                />
              ))}
            </ScrollingChipRow>
          </>
        }
      />
    </Screen>
  );
}
