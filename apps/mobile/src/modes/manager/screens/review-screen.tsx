import { REVIEW_VIEWS, type ReviewItem, type ReviewView } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canValidate, ReviewCard } from '../components/review/review-card';
import { VisitReviewPane } from '../components/review/visit-review-pane';
import { useReviewQueue, useValidateReports } from '../hooks/use-review';
import {
  BulkBar,
  Button,
  EmptyState,
  PagedList,
  Screen,
  Segmented,
  SplitView,
  toggled,
  useAction,
} from '@/components/kit';
import { useFormat, useIsDesk } from '@/hooks';
import { useAppNavigation } from '@/navigation';

/** A tick holds for one revision, so a report that changes afterwards is left out. */
function tickOf({ visitId, report }: ReviewItem): string {
  return `${visitId} ${report?.revision}`;
}

/** The visit being read. When it leaves the queue, the one that takes its place opens. */
function useCurrentVisit(items: ReviewItem[]): [string | undefined, (index: number) => void] {
  const [opened, setOpened] = useState({ id: '', index: 0 });
  const listedAt = items.findIndex(({ visitId }) => visitId === opened.id);
  const index = listedAt < 0 ? Math.min(opened.index, items.length - 1) : listedAt;
  const open = (at: number): void => setOpened({ id: items[at].visitId, index: at });
  if (index >= 0 && (listedAt < 0 || index !== opened.index)) open(index);
  return [items[index]?.visitId, open];
}

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const isDesk = useIsDesk();
  const navigation = useAppNavigation();
  const [view, setView] = useState<ReviewView>('all');
  const [ticks, setTicks] = useState<string[]>([]);
  const queue = useReviewQueue(view);
  const validate = useValidateReports();
  const [currentId, open] = useCurrentVisit(queue.data ?? []);

  const counts = queue.firstPage?.counts;
  const validatable = queue.data?.filter(canValidate) ?? [];
  const tickSet = new Set(ticks);
  const ticked = validatable.filter((item) => tickSet.has(tickOf(item)));
  const selectAll = useAction(async () => {
    const items = await queue.loadAll();
    setTicks(items.filter(canValidate).map(tickOf));
  });
  const empty = (
    <EmptyState
      icon="task-alt"
      title={t(`review.empty.${counts?.all === 0 ? 'all' : view}`)}
      hint={t('review.emptyHint')}
      action={{
        label: t('review.seeReports'),
        icon: 'bar-chart',
        onPress: () => navigation.navigate('Reports'),
      }}
    />
  );
  if (counts?.all === 0) return <Screen onRefresh={queue.refetch}>{empty}</Screen>;

  const bulkBar = validatable.length > 0 && (
    <BulkBar
      count={ticked.length}
      total={counts && queue.hasMore ? counts[view] : validatable.length}
      busy={selectAll.isRunning}
      onSelectAll={(all) => (all ? selectAll.run() : setTicks([]))}
    >
      {ticked.length > 0 && (
        <Button
          icon="done-all"
          className="w-full"
          label={t('review.validateMany', { count: ticked.length })}
          onPress={() =>
            validate(ticked.map(({ visitId, report }) => ({ visitId, revision: report!.revision })))
          }
        />
      )}
    </BulkBar>
  );

  return (
    <SplitView
      listWidth={380}
      detail={currentId && <VisitReviewPane key={currentId} visitId={currentId} />}
      list={
        <Screen scroll={false} footer={bulkBar}>
          <PagedList
            query={queue}
            keyOf={({ visitId }) => visitId}
            empty={empty}
            header={
              <Segmented
                label={t('review.show')}
                value={view}
                onChange={setView}
                options={REVIEW_VIEWS.map((value) => ({
                  value,
                  label: t(`review.views.${value}`) + (counts ? ` (${format.number(counts[value])})` : ''),
                }))}
              />
            }
            renderItem={(item, index) => (
              <ReviewCard
                item={item}
                current={isDesk && item.visitId === currentId}
                ticked={ticked.includes(item)}
                onTick={() => setTicks(toggled(ticks, tickOf(item)))}
                onOpen={() =>
                  isDesk ? open(index) : navigation.navigate('VisitReview', { id: item.visitId })
                }
              />
            )}
          />
        </Screen>
      }
    />
  );
}
