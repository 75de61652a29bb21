import type { ApiReply, LiveJob } from '@roundbook/contract';
import { groupBy } from '@roundbook/domain';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nameMatches } from '../work/name-matches';
import { WorkSheet } from '../work/work-sheet';
import { GroupTiles } from './group-tiles';
import { LiveCard } from './live-card';
import { LiveMap } from './live-map';
import { isInGroup, liveRows, type LiveGroup } from './live-rows';
import { EmptyState, PagedList, SearchBox, Segmented } from '@/components/kit';
import { useIsDesk } from '@/hooks';
import { useAppNavigation } from '@/navigation';

export function LiveDay({
  day,
  refetch,
}: {
  day: ApiReply<'getLiveOperations'>;
  refetch(): unknown;
}): ReactNode {
  const { t } = useTranslation(['board', 'dispatch']);
  const navigation = useAppNavigation();
  const isDesk = useIsDesk();
  const [group, setGroup] = useState<LiveGroup>('all');
  const [search, setSearch] = useState('');
  const [pane, setPane] = useState<'list' | 'map'>('list');
  const [followedId, setFollowedId] = useState<string>();
  const [opened, setOpened] = useState<LiveJob>();

  const rows = useMemo(() => liveRows(day), [day]);
  const shown = useMemo(
    () =>
      rows.filter(
        (row) =>
          isInGroup(row, group) && (!search || (row.technician && nameMatches(row.technician, search))),
      ),
    [rows, group, search],
  );
  const follow = useCallback(
    (technicianId: string) => {
      setFollowedId((followed) => (isDesk && technicianId === followed ? undefined : technicianId));
      setPane('map');
    },
    [isDesk],
  );

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="event-available"
        title={t('live.empty')}
        hint={t('live.emptyHint')}
        action={{ label: t('dispatch:deploy.openBoard'), onPress: () => navigation.navigate('Board') }}
      />
    );
  }

  function showGroup(chosen: LiveGroup): void {
    setGroup(chosen);
    setFollowedId(undefined);
  }

  function clearFilters(): void {
    setSearch('');
    showGroup('all');
  }

  const map = (
    <LiveMap
      rows={followedId ? rows.filter(({ technician }) => technician?.id === followedId) : shown}
      followedId={followedId}
      frameKey={day.date}
      onUnfollow={() => setFollowedId(undefined)}
      onOpen={setOpened}
    />
  );
  return (
    <>
      <GroupTiles rows={rows} value={group} onChange={showGroup} />
      <View className="flex-1 flex-row">
        <View className={isDesk ? 'w-[26rem] max-w-[60%] border-r border-line' : 'flex-1'}>
          <View className="flex-row items-center gap-2 border-b border-line bg-card px-4 py-2">
            <View className="flex-1">
              <SearchBox label={t('filters.name')} value={search} onChange={setSearch} />
            </View>
            {!isDesk && (
              <Segmented
                label={t('board.view')}
                options={[
                  { value: 'list', label: t('live.views.list'), icon: 'list' },
                  { value: 'map', label: t('live.views.map'), icon: 'map' },
                ]}
                value={pane}
                onChange={setPane}
              />
            )}
          </View>
          {!isDesk && pane === 'map' ? (
            map
          ) : (
            <PagedList
              query={{ data: [...groupBy(shown, ({ technician }) => technician?.id)], error: null, refetch }}
              keyOf={([technicianId]) => technicianId ?? 'unassigned'}
              renderItem={([technicianId, theirs]) => (
                <LiveCard
                  rows={theirs}
                  today={day.date}
                  isFollowed={Boolean(followedId) && technicianId === followedId}
                  onFollow={follow}
                  onOpen={setOpened}
                />
              )}
              empty={
                <EmptyState
                  icon="filter-list"
                  title={t('live.noMatch')}
                  action={{ label: t('filters.clear'), onPress: clearFilters }}
                />
              }
            />
          )}
        </View>
        {isDesk && map}
      </View>
      {opened && <WorkSheet work={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
