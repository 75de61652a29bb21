import type { DeployFailure, DeployResult } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeployable } from '../../hooks/use-deploy';
import { ReasonTag } from './readiness-tag';
import { WorkName } from './work-name';
import { Button, Card, IconDisc, PagedList, Screen, Tag, Text } from '@/components/kit';
import { formatInterventionNumber } from '@/i18n';
import { useAppNavigation, useParams } from '@/navigation';

function Headline({ result }: { result: DeployResult }): ReactNode {
  const { t } = useTranslation('dispatch');
  const count = result.assignedIds.length;
  const already = result.alreadyDeployedIds.length;
  return (
    <Card className="items-center gap-2 py-7">
      <IconDisc name={count > 0 ? 'check' : 'block'} tone={count > 0 ? 'success' : 'neutral'} size={56} />
      <Text variant="overline" role="heading" className="pt-1 text-center">
        {t('deploy.result')}
      </Text>
      <Text variant="title" role="status" className="text-center">
        {t(result.notified && count > 0 ? 'deploy.notified' : 'deploy.assigned', { count })}
      </Text>
      {already > 0 && (
        <Text variant="secondary" className="text-center">
          {t('deploy.already', { count: already })}
        </Text>
      )}
    </Card>
  );
}

function FailureCard({ failure, mended }: { failure: DeployFailure; mended: boolean }): ReactNode {
  const { t } = useTranslation('dispatch');
  const navigation = useAppNavigation();
  const { id, number, reason, technicianName } = failure;
  const label = t(`deploy.mend.${reason}`);
  return (
    <Card className="gap-3 tablet:flex-row tablet:items-center">
      <View className="gap-2 tablet:flex-1">
        <WorkName work={failure} />
        {mended ? (
          <Tag tone="success" icon="check" label={t('deploy.mended')} />
        ) : (
          <View className="flex-row flex-wrap gap-1.5">
            {technicianName ? <Tag icon="person" label={technicianName} /> : null}
            <ReasonTag {...failure} />
          </View>
        )}
      </View>
      {!mended && (
        <Button
          compact
          variant="secondary"
          label={label}
          aria-label={`${label} ${formatInterventionNumber(number)}`}
          onPress={() =>
            reason === 'changed'
              ? navigation.navigate('Intervention', { id })
              : navigation.navigate('Assign', { interventionId: id })
          }
        />
      )}
    </Card>
  );
}

export function DeploySummary({ result, onDone }: { result: DeployResult; onDone(): unknown }): ReactNode {
  const { t } = useTranslation(['dispatch', 'common']);
  const navigation = useAppNavigation();
  const { from } = useParams<'Deploy'>();
  const { data: waiting, refetch } = useDeployable({});
  const isMended = ({ id, reason }: DeployFailure): boolean =>
    reason !== 'changed' &&
    waiting?.more === false &&
    !waiting.items.some((work) => work.id === id && work.obstacle);

  function leaveForBoard(): unknown {
    navigation.navigate('Board', from ? { date: from } : undefined);
    return onDone();
  }

  return (
    <Screen
      scroll={false}
      footer={
        <>
          {result.failed.length === 0 && (
            <Button variant="secondary" label={t('deploy.openBoard')} onPress={leaveForBoard} />
          )}
          <Button label={t('common:actions.done')} className="tablet:min-w-28" onPress={onDone} />
        </>
      }
    >
      <PagedList
        query={{ data: result.failed, error: null, refetch }}
        keyOf={({ id }) => id}
        renderItem={(failure) => <FailureCard failure={failure} mended={isMended(failure)} />}
        empty={null}
        header={
          <>
            <Headline result={result} />
            {result.failed.length > 0 && (
              <View className="flex-row flex-wrap items-baseline gap-x-2 pt-3">
                <Text variant="heading" role="heading" tone="danger">
                  {t('deploy.failed', { count: result.failed.length })}
                </Text>
                <Text variant="secondary">{t('deploy.unchanged')}</Text>
              </View>
            )}
          </>
        }
      />
    </Screen>
  );
}
