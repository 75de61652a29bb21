import type { Deployable } from '@roundbook/contract';
import { LIMITS } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeployFilters } from '../components/deploy/deploy-filters';
import { DeploySummary } from '../components/deploy/deploy-summary';
import { RequestedAbsenceNotice } from '../components/deploy/requested-absence-notice';
import { UnassignedNotice } from '../components/deploy/unassigned-notice';
import { useDeployColumns } from '../components/deploy/use-deploy-columns';
import { useDeployable, useDeployment } from '../hooks/use-deploy';
import { Banner, BulkBar, Button, Checkbox, EmptyState, PagedTable, Screen } from '@/components/kit';
import { useAppNavigation, useParams } from '@/navigation';

function NothingToDeploy(): ReactNode {
  const { t } = useTranslation('dispatch');
  const navigation = useAppNavigation<'Deploy'>();
  const filtered = Object.values(useParams<'Deploy'>()).some(Boolean);
  const action = filtered
    ? { label: t('list.showAll'), onPress: () => navigation.replaceParams({}) }
    : { label: t('deploy.openBoard'), onPress: () => navigation.navigate('Board') };
  return (
    <EmptyState
      icon="send"
      title={t('deploy.empty')}
      hint={t(filtered ? 'deploy.emptyFiltered' : 'deploy.emptyHint')}
      action={action}
    />
  );
}

export function DeployScreen(): ReactNode {
  const { t } = useTranslation('dispatch');
  const navigation = useAppNavigation();
  const list = useDeployable(useParams<'Deploy'>());
  const { deploy, pendingIds, result, dismissResult } = useDeployment();
  const columns = useDeployColumns(pendingIds);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const selectable = list.data?.items.filter(({ id }) => !pendingIds.has(id)) ?? [];
  const selected = selectable.filter(({ id }) => ticked.has(id));
  const count = selected.length;

  function tick(works: readonly Deployable[], on: boolean): void {
    const next = new Set(ticked);
    for (const { id } of works) next[on ? 'add' : 'delete'](id);
    setTicked(next);
  }

  async function deploySelected(): Promise<void> {
    await deploy(selected);
    setTicked(new Set());
  }

  if (result) return <DeploySummary result={result} onDone={dismissResult} />;
  const footer = selectable.length > 0 && (
    <>
      <RequestedAbsenceNotice selected={selected} onLeaveOut={(works) => tick(works, false)} />
      <BulkBar count={count} total={selectable.length} onSelectAll={(all) => tick(selectable, all)}>
        <Button
          icon="send"
          label={count > 0 ? t('deploy.action', { count }) : t('deploy.title')}
          disabled={count === 0}
          onPress={deploySelected}
        />
      </BulkBar>
    </>
  );
  return (
    <Screen width="wide" scroll={false} footer={footer}>
      <PagedTable
        query={{ data: list.data?.items, error: list.error, refetch: list.refetch }}
        keyOf={({ id }) => id}
        columns={columns}
        isSelected={({ id }) => ticked.has(id)}
        onRowPress={({ id }) => navigation.navigate('Intervention', { id })}
        leading={(work) => (
          <Checkbox
            hideLabel
            label={t('deploy.select', { number: work.number })}
            value={ticked.has(work.id)}
            disabled={pendingIds.has(work.id)}
            onChange={(on) => tick([work], on)}
          />
        )}
        header={
          <>
            <DeployFilters />
            {pendingIds.size > 0 && (
              <Banner
                tone="amber"
                icon="cloud-upload"
                message={t('deploy.pendingBanner', { count: pendingIds.size })}
              />
            )}
            {list.data?.more && <Banner message={t('deploy.more', { limit: LIMITS.batchSize })} />}
            <UnassignedNotice works={selectable} ticked={ticked} />
          </>
        }
        empty={<NothingToDeploy />}
      />
    </Screen>
  );
}
