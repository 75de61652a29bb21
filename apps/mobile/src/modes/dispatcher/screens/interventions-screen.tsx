import { INTERVENTION_STAGES } from '@roundbook/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InterventionCard } from '../components/intervention/intervention-card';
import { InterventionDetail } from '../components/intervention/intervention-detail';
import { ToolButton } from '../components/work/tool-button';
import { useInterventionSearch } from '../hooks/use-interventions';
import {
  EmptyState,
  FilterChip,
  PagedList,
  Screen,
  ScrollingChipRow,
  SearchBox,
  SplitView,
} from '@/components/kit';
import { useDebounced, useIsDesk, useNow } from '@/hooks';
import { ScreenHeader, useAppNavigation, useParams } from '@/navigation';

export function InterventionsScreen(): ReactNode {
  const { t } = useTranslation('dispatch');
  const navigation = useAppNavigation<'Interventions'>();
  const params = useParams<'Interventions'>();
  const isDesk = useIsDesk();
  const now = useNow();
  const [typed, setTyped] = useState(params.search ?? '');
  const search = useDebounced(typed.trim());
  const stage = INTERVENTION_STAGES.find((each) => each === params.stage);
  const found = useInterventionSearch(search, stage);
  const selectedId = params.selected ?? found.data?.[0]?.id;
  const openedByDefault = isDesk && !params.selected && !found.isPlaceholderData && selectedId;

  useEffect(() => {
    if (search !== (params.search ?? ''))
      navigation.setParams({ search: search || undefined, selected: undefined });
  }, [navigation, params.search, search]);

  // Otherwise a colleague's new intervention would take the place of the one being read.
  useEffect(() => {
    if (openedByDefault) navigation.setParams({ selected: openedByDefault });
  }, [navigation, openedByDefault]);

  function open(id: string): void {
    if (isDesk) navigation.setParams({ selected: id });
    else navigation.navigate('Intervention', { id });
  }

  function showAll(): void {
    setTyped('');
    navigation.setParams({ stage: undefined });
  }

  const create = {
    label: t('editor.new'),
    icon: 'add',
    onPress: () => navigation.navigate('InterventionEditor'),
  } as const;
  const hasNone = found.data?.length === 0 && !found.isPlaceholderData && !typed && !search && !stage;
  const list = (
    <>
      <View className="gap-1 border-b border-line bg-card px-4 pb-1 pt-3">
        <SearchBox label={t('list.search')} value={typed} onChange={setTyped} />
        <ScrollingChipRow label={t('list.stage')}>
          {INTERVENTION_STAGES.map((each) => (
            <FilterChip
              key={each}
              label={t(`list.stages.${each}`)}
              selected={each === stage}
              onPress={() =>
                navigation.setParams({ stage: each === stage ? undefined : each, selected: undefined })
              }
            />
          ))}
        </ScrollingChipRow>
      </View>
      <PagedList
        query={found}
        keyOf={({ id }) => id}
        renderItem={(work) => (
          <InterventionCard
            work={work}
            now={now}
            selected={isDesk && work.id === selectedId}
            onPress={() => open(work.id)}
          />
        )}
        empty={
          <EmptyState
            icon="search-off"
            title={t('list.noMatch')}
            hint={t('list.noMatchHint')}
            action={{ label: t('list.showAll'), onPress: showAll }}
          />
        }
      />
    </>
  );

  return (
    <Screen width="full" scroll={false}>
      <ScreenHeader>{!hasNone && <ToolButton variant="onDark" {...create} />}</ScreenHeader>
      {hasNone ? (
        <EmptyState icon="assignment" title={t('list.empty')} hint={t('list.emptyHint')} action={create} />
      ) : (
        <SplitView
          list={list}
          detail={selectedId && <InterventionDetail key={selectedId} id={selectedId} />}
          listWidth={420}
        />
      )}
    </Screen>
  );
}
