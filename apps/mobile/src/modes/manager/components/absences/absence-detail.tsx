import type { AbsenceImpact } from '@roundbook/contract';
import { MANAGERS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeldWorkList } from '../held-work/held-work-list';
import { AbsenceHeading } from './absence-heading';
import { DecisionButtons } from './decision-buttons';
import { useApiMutation, useApiQuery } from '@/api';
import {
  Avatar,
  Banner,
  Button,
  Card,
  confirm,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  StatusChip,
  toast,
} from '@/components/kit';
import { useFormat, useToday } from '@/hooks';
import { useAppNavigation } from '@/navigation';
import { useIdentity } from '@/stores/session';

function OverlappingWork({ absence: { status, assignments } }: { absence: AbsenceImpact }): ReactNode {
  const { t } = useTranslation('setup');
  if (assignments.total === 0) return <Banner tone="success" message={t('absence.noWork')} />;
  return (
    <HeldWorkList
      title={t(status === 'approved' ? 'absence.toReassign' : 'absence.work')}
      work={assignments}
    />
  );
}

function CoverButton({
  absence: { userId, start, end },
  isPrimary,
}: {
  absence: AbsenceImpact;
  isPrimary: boolean;
}): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation();
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      icon="auto-fix-high"
      label={t('absence.cover')}
      onPress={() => navigation.navigate('AutoPlan', { from: start, to: end, coverTechnicianId: userId })}
    />
  );
}

function OthersAway({ others }: { others: AbsenceImpact['othersAway'] }): ReactNode {
  const { t } = useTranslation('setup');
  const format = useFormat();
  if (others.length === 0) return <Banner tone="success" message={t('absence.nobodyElse')} />;
  return (
    <ListGroup title={t('absence.othersAway')}>
      {others.map(({ id, userName, start, end, status }) => (
        <ListRow
          key={id}
          leading={<Avatar name={userName} />}
          title={userName}
          subtitle={format.dateRange(start, end)}
          trailing={<StatusChip status={status} />}
        />
      ))}
    </ListGroup>
  );
}

export function AbsenceDetail({ id, onRemoved }: { id: string; onRemoved(): void }): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const isManager = MANAGERS.includes(useIdentity().user.role);
  const query = useApiQuery('getAbsence', { params: { id } });
  const withdrawal = useApiMutation('withdrawAbsence');
  const today = useToday();
  const canDecide = isManager && query.data?.status === 'requested';

  async function remove(name: string): Promise<void> {
    const question = { title: t('absence.withdrawTitle', { name }), message: t('absence.withdrawMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('common:actions.remove'), destructive: true })))
      return;
    await withdrawal.mutateAsync({ params: { id } });
    toast.success(t('absence.withdrawn'));
    onRemoved();
  }

  const footer = query.data && query.data.assignments.total > 0 && query.data.end >= today && (
    <CoverButton absence={query.data} isPrimary={!canDecide} />
  );
  return (
    <Screen footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(absence) => (
          <>
            <Card flush>
              <AbsenceHeading absence={absence} trailing={<StatusChip status={absence.status} />} />
              {canDecide && <DecisionButtons absence={absence} />}
            </Card>
            <OverlappingWork absence={absence} />
            <OthersAway others={absence.othersAway} />
            {absence.canWithdraw && (
              <Button
                compact
                variant="neutral"
                icon="delete-outline"
                className="self-start"
                label={t('absence.withdraw')}
                onPress={() => remove(absence.userName)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
