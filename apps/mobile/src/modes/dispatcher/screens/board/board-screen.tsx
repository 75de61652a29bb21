import { daysBetween } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BoardEditing } from '../../components/board/board-editing';
import { BoardSkeleton } from '../../components/board/board-skeleton';
import { BoardToolbar } from '../../components/board/board-toolbar';
import { Legend } from '../../components/board/legend';
import { NoTechnicians } from '../../components/board/no-technicians';
import { Schedule } from '../../components/board/schedule';
import { UNASSIGNED_ID, UnassignedPanel } from '../../components/board/unassigned-panel';
import { useBoardView } from '../../components/board/use-board-view';
import { nameMatches } from '../../components/work/name-matches';
import { useBoard } from '../../hooks/use-board';
import { QueryView, Screen } from '@/components/kit';
import { SkipLink } from '@/device/keyboard';
import { useIsDesk } from '@/hooks';

export function BoardScreen(): ReactNode {
  const { t } = useTranslation('board');
  const isDesk = useIsDesk();
  const view = useBoardView();
  const query = useBoard(view.from, daysBetween(view.from, view.to) + 1, view.filters);
  const [pencilsIn, setPencilsIn] = useState(false);

  const everyone = query.data?.technicians ?? [];
  const technicians = view.search
    ? everyone.filter((technician) => nameMatches(technician, view.search))
    : everyone;
  const pencilled = everyone
    .flatMap(({ days }) => days)
    .flatMap(({ stops }) => stops)
    .filter(({ status }) => status === 'planned');

  return (
    <Screen width="full" scroll={false}>
      <BoardEditing date={view.date} pencilsIn={pencilsIn}>
        <BoardToolbar view={view} pencilled={pencilled.length} />
        <View className="flex-1 desk:flex-row">
          <View
            aria-busy={query.isPlaceholderData}
            className="flex-1"
            style={{ opacity: query.isPlaceholderData ? 0.5 : 1 }}
          >
            <SkipLink label={t('unassigned.skip')} to={UNASSIGNED_ID} />
            <QueryView query={query} loading={<BoardSkeleton />}>
              {() =>
                technicians.length === 0 ? (
                  <NoTechnicians view={view} />
                ) : (
                  <>
                    <Schedule
                      technicians={technicians}
                      dates={technicians[0].days.map(({ date }) => date)}
                      compact={view.layout === 'team'}
                    />
                    {isDesk && <Legend />}
                  </>
                )
              }
            </QueryView>
          </View>
          <UnassignedPanel filters={view.filters} pencilsIn={pencilsIn} onPencilsInChange={setPencilsIn} />
        </View>
      </BoardEditing>
    </Screen>
  );
}
