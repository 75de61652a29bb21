import type { LeftOverWork, PlanOutcome, PlanRun, SkippedWork } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlanRun } from '../../hooks/use-planning';
import { useWarningText } from '../assignment-warnings/use-warning-text';
import { WorkName } from '../deploy/work-name';
import { LeftOverCard } from './proposal-cards';
import { Button, Card, IconDisc, PagedList, Screen, Text } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

/** A heading, or the work listed under it. */
type Row = string | SkippedWork | LeftOverWork;

function Headline({ outcome }: { outcome: PlanOutcome }): ReactNode {
  const { t } = useTranslation('planning');
  const kinds = (['pencilled', 'reassigned', 'retimed', 'unassigned'] as const).filter(
    (kind) => outcome[kind] > 0,
  );
  const whole = outcome.skipped.length === 0;
  const shortfall = kinds.length > 0 ? 'outcome.partly' : 'outcome.nothing';
  return (
    <Card className="items-center gap-1 py-7">
      <IconDisc name={whole ? 'check' : 'warning-amber'} tone={whole ? 'success' : 'amber'} size={56} />
      <Text variant="title" role="status" className="py-2 text-center">
        {t(whole ? 'outcome.title' : shortfall)}
      </Text>
      {kinds.map((kind) => (
        <Text key={kind} className="text-center">
          {t(`outcome.${kind === 'reassigned' && outcome.notified ? 'notified' : kind}`, {
            count: outcome[kind],
          })}
        </Text>
      ))}
    </Card>
  );
}

function SkippedCard({ work }: { work: SkippedWork }): ReactNode {
  const { t } = useTranslation('planning');
  const navigation = useAppNavigation();
  const warningText = useWarningText();
  return (
    <Card
      tone="neutral"
      className="gap-2"
      onPress={() => navigation.navigate('Intervention', { id: work.id })}
    >
      <WorkName work={work} />
      <Text variant="label">{t(`skipped.${work.reason}`)}</Text>
      {work.warnings.map((warning) => (
        <Text key={warning.kind} variant="secondary">
          {warningText(warning)}
        </Text>
      ))}
    </Card>
  );
}

function renderRow(row: Row): ReactNode {
  if (typeof row === 'string')
    return (
      <Text variant="heading" role="heading" className="pt-2">
        {row}
      </Text>
    );
  return 'warnings' in row ? <SkippedCard work={row} /> : <LeftOverCard work={{ ...row, from: null }} />;
}

export function PlanOutcomeView({
  run,
  outcome,
  onPlanAgain,
}: {
  run: PlanRun;
  outcome: PlanOutcome;
  onPlanAgain(): void;
}): ReactNode {
  const { t } = useTranslation('planning');
  const navigation = useAppNavigation();
  const { refetch } = usePlanRun(run.id);
  const { from, to, rolloutId } = run.request;
  const { skipped, pencilled } = outcome;
  const leftOver = run.proposal?.leftOver.filter((work) => !skipped.some(({ id }) => id === work.id)) ?? [];
  const section = (title: 'outcome.skipped' | 'proposal.someLeft', works: Row[]): Row[] =>
    works.length > 0 ? [t(title, { count: works.length }), ...works] : [];

  const footer = (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="neutral" className="grow" label={t('outcome.planAgain')} onPress={onPlanAgain} />
        <Button
          variant={pencilled > 0 ? 'secondary' : 'primary'}
          label={t('outcome.openBoard')}
          onPress={() => navigation.navigate('Board', { date: from })}
          className="grow"
        />
      </View>
      {pencilled > 0 && (
        <Button
          icon="send"
          label={t('outcome.deploy')}
          onPress={() => navigation.navigate('Deploy', { from, to, rolloutId })}
        />
      )}
    </>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <PagedList
        query={{
          data: [...section('outcome.skipped', skipped), ...section('proposal.someLeft', leftOver)],
          error: null,
          refetch,
        }}
        keyOf={(row) => (typeof row === 'string' ? row : row.id)}
        renderItem={renderRow}
        header={<Headline outcome={outcome} />}
        empty={null}
      />
    </Screen>
  );
}
