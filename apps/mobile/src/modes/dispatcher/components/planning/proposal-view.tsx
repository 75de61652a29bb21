import type { PlanProposal, PlanRun } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlanAction } from '../../hooks/use-planning';
import { FigureTiles } from './figure-tiles';
import { ProposalBoard } from './proposal-board';
import { ProposalList } from './proposal-list';
import { Button, Card, Chip, EmptyState, Screen, Segmented, Text } from '@/components/kit';
import { useCanFitTable, useFormat } from '@/hooks';

const VIEW_ICONS = { summary: 'bar-chart', board: 'view-week', moves: 'swap-horiz' } as const;

interface ProposalProps {
  run: PlanRun;
  proposal: PlanProposal;
}

function Summary({ run, proposal }: ProposalProps): ReactNode {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const count = proposal.leftOver.length;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <Text variant="heading" role="heading" className="shrink">
          {t('proposal.title', { days: format.dateRange(run.request.from, run.request.to) })}
        </Text>
        {count > 0 ? (
          <Chip tone="amber" label={t('proposal.someLeft', { count })} />
        ) : (
          <Chip tone="success" label={t('proposal.allPlaced')} />
        )}
        {run.stopRequested && <Chip tone="neutral" label={t('proposal.stoppedEarly')} />}
      </View>
      <FigureTiles
        figures={['stops', 'travelKm', 'travelMin', 'load', 'slaMisses']}
        before={proposal.before}
        after={proposal.after}
      />
    </>
  );
}

function DeskLayout({ run, proposal }: ProposalProps): ReactNode {
  const { t } = useTranslation('planning');
  const [part, setPart] = useState<'moves' | 'leftOver'>(proposal.leftOver.length > 0 ? 'leftOver' : 'moves');
  const options = (['moves', 'leftOver'] as const).map((value) => ({
    value,
    label: t(`proposal.${value}`, { total: proposal[value].length }),
  }));
  return (
    <>
      <View className="gap-3 p-4">
        <Summary run={run} proposal={proposal} />
      </View>
      <View className="flex-1 flex-row">
        <Card flush className="mb-4 ml-4 flex-1">
          <ProposalBoard run={run} proposal={proposal} />
        </Card>
        <View className="w-[24rem] max-w-[50%]">
          <Segmented
            className="mx-4"
            label={t('proposal.view')}
            options={options}
            value={part}
            onChange={setPart}
          />
          <ProposalList planId={run.id} proposal={proposal} part={part} />
        </View>
      </View>
    </>
  );
}

function PhoneLayout({ run, proposal }: ProposalProps): ReactNode {
  const { t } = useTranslation('planning');
  const [view, setView] = useState<'summary' | 'board' | 'moves'>('summary');
  const options = (['summary', 'board', 'moves'] as const).map((value) => ({
    value,
    label: t(`proposal.${value}`, { total: proposal.moves.length }),
    icon: VIEW_ICONS[value],
  }));
  return (
    <>
      <Segmented
        dense
        className="mx-4 mt-3"
        label={t('proposal.view')}
        options={options}
        value={view}
        onChange={setView}
      />
      {view === 'summary' && (
        <ProposalList
          planId={run.id}
          proposal={proposal}
          part="leftOver"
          header={<Summary run={run} proposal={proposal} />}
        />
      )}
      {view === 'board' && (
        <View className="mt-3 flex-1 border-t border-line bg-card">
          <ProposalBoard run={run} proposal={proposal} />
        </View>
      )}
      {view === 'moves' && <ProposalList planId={run.id} proposal={proposal} part="moves" />}
    </>
  );
}

export function ProposalView({ run, proposal, onDiscard }: ProposalProps & { onDiscard(): void }): ReactNode {
  const { t } = useTranslation('planning');
  const Layout = useCanFitTable() ? DeskLayout : PhoneLayout;
  const apply = usePlanAction('applyPlan', run.id);
  const { moves, leftOver } = proposal;
  if (moves.length + leftOver.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="check-circle-outline"
          title={t('nothing.title')}
          hint={t(run.request.coverTechnicianId ? 'nothing.coverHint' : 'nothing.hint')}
          action={{ label: t('nothing.action'), onPress: onDiscard }}
        />
      </Screen>
    );
  }
  const changesNothing = moves.length === 0 && leftOver.every(({ from }) => !from);
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="neutral" className="grow" label={t('proposal.discard')} onPress={onDiscard} />
      <Button
        icon="check"
        className="grow"
        label={t('proposal.apply')}
        disabled={changesNothing}
        onPress={apply}
      />
    </View>
  );
  return (
    <Screen width="full" scroll={false} footer={footer}>
      <Layout run={run} proposal={proposal} />
    </Screen>
  );
}
