import type { Rollout, RolloutStage } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTiles } from '../../components/rollouts/count-tiles';
import { PositionsBanner } from '../../components/rollouts/positions-banner';
import { RenameRolloutSheet } from '../../components/rollouts/rename-rollout-sheet';
import { RolloutBulkBar } from '../../components/rollouts/rollout-bulk-bar';
import { RolloutOverview } from '../../components/rollouts/rollout-overview';
import { STAGE_TONES } from '../../components/rollouts/rollout-progress';
import { RolloutRow } from '../../components/rollouts/rollout-row';
import { ToolButton } from '../../components/work/tool-button';
import { useRolloutSelection } from '../../hooks/use-rollout-selection';
import { useRollout, useRolloutInterventions } from '../../hooks/use-rollouts';
import {
  EmptyState,
  IconButton,
  PagedList,
  QueryView,
  Screen,
  SearchBox,
  SkeletonCards,
} from '@/components/kit';
import { useDebounced } from '@/hooks';
import { ScreenHeader, useAppNavigation, useParams } from '@/navigation';

const STAGES: RolloutStage[] = ['planned', 'deployed', 'done', 'late', 'cancelled'];

function RolloutView({ rollout }: { rollout: Rollout }): ReactNode {
  const { t } = useTranslation(['rollouts', 'common']);
  const navigation = useAppNavigation();
  const [stage, setStage] = useState<RolloutStage>();
  const [typed, setTyped] = useState('');
  const [isRenaming, setIsRenaming] = useState(false);
  const filter = { stage, search: useDebounced(typed) };
  const interventions = useRolloutInterventions(rollout.id, filter);
  const total = interventions.firstPage?.total ?? 0;
  const selection = useRolloutSelection(filter, total);

  return (
    <Screen
      width="wide"
      scroll={false}
      footer={<RolloutBulkBar rollout={rollout} selection={selection} total={total} />}
    >
      <ScreenHeader>
        <ToolButton
          variant="onDark"
          icon="upload-file"
          label={t('rollout.update')}
          onPress={() => navigation.push('Import', { contractId: rollout.contractId })}
        />
        <IconButton
          variant="onDark"
          icon="edit"
          label={t('rollout.rename')}
          onPress={() => setIsRenaming(true)}
        />
      </ScreenHeader>
      <PagedList
        query={interventions}
        keyOf={({ id }) => id}
        gap={8}
        renderItem={(work) => (
          <RolloutRow
            work={work}
            selected={selection.has(work.id)}
            onToggle={() => selection.toggle(work.id)}
            onPress={() => navigation.navigate('Intervention', { id: work.id })}
          />
        )}
        header={
          <>
            <RolloutOverview rollout={rollout} />
            <PositionsBanner count={rollout.withoutPosition} of="interventions" clientId={rollout.clientId} />
            <CountTiles
              label={t('common:actions.filters')}
              tiles={STAGES.map((value) => ({
                value,
                label: t(`stages.${value}`),
                count: rollout.progress[value],
                tone: STAGE_TONES[value],
              }))}
              selected={stage}
              onSelect={setStage}
            />
            <SearchBox label={t('rollout.search')} value={typed} onChange={setTyped} />
          </>
        }
        empty={<EmptyState icon="search-off" title={t('rollout.noWork')} hint={t('noMatchesHint')} />}
      />
      {isRenaming && <RenameRolloutSheet rollout={rollout} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}

export function RolloutScreen(): ReactNode {
  const query = useRollout(useParams<'Rollout'>().id);
  const loading = (
    <Screen width="wide">
      <SkeletonCards />
    </Screen>
  );
  return (
    <QueryView query={query} loading={loading}>
      {(rollout) => <RolloutView key={rollout.id} rollout={rollout} />}
    </QueryView>
  );
}
