import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RolloutCard } from '../../components/rollouts/rollout-card';
import { useRollouts } from '../../hooks/use-rollouts';
import { Button, ChipRow, EmptyState, FilterChip, PagedList, Screen, SearchBox } from '@/components/kit';
import { useDebounced } from '@/hooks';
import { useAppNavigation } from '@/navigation';

const STATES = ['running', 'finished'] as const;

export function RolloutsScreen(): ReactNode {
  const { t } = useTranslation(['rollouts', 'common']);
  const navigation = useAppNavigation();
  const [typed, setTyped] = useState('');
  const [state, setState] = useState<(typeof STATES)[number]>();
  const search = useDebounced(typed);
  const rollouts = useRollouts({ search, state });

  return (
    <Screen
      width="wide"
      scroll={false}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            label={t('list.import')}
            onPress={() => navigation.navigate('Import')}
            className="shrink grow"
          />
          <Button
            icon="add"
            label={t('list.new')}
            onPress={() => navigation.navigate('NewRollout')}
            className="shrink grow"
          />
        </View>
      }
    >
      <PagedList
        query={rollouts}
        keyOf={({ id }) => id}
        renderItem={(rollout) => (
          <RolloutCard rollout={rollout} onPress={() => navigation.navigate('Rollout', { id: rollout.id })} />
        )}
        header={
          <View className="gap-2 tablet:flex-row tablet:items-center tablet:gap-4">
            <View className="tablet:flex-1">
              <SearchBox label={t('list.search')} value={typed} onChange={setTyped} />
            </View>
            <ChipRow label={t('common:actions.filters')}>
              {STATES.map((value) => (
                <FilterChip
                  key={value}
                  label={t(`list.${value}`)}
                  selected={value === state}
                  onPress={() => setState(value === state ? undefined : value)}
                />
              ))}
            </ChipRow>
          </View>
        }
        empty={
          search || state ? (
            <EmptyState icon="search-off" title={t('common:form.noMatches')} hint={t('noMatchesHint')} />
          ) : (
            <EmptyState
              icon="rocket-launch"
              title={t('list.empty')}
              hint={t('list.emptyHint')}
              action={{
                label: t('list.importSheet'),
                icon: 'upload-file',
                variant: 'secondary',
                onPress: () => navigation.navigate('Import'),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
