import type { ImportResult } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportSession } from '../../hooks/use-import';
import { useRollout } from '../../hooks/use-rollouts';
import { PositionsBanner } from '../rollouts/positions-banner';
import { RolloutNextSteps } from '../rollouts/rollout-next-steps';
import { UnmovedList } from '../rollouts/unmoved-list';
import { Banner, Button, Card, IconDisc, Screen, Text } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

interface ImportSummaryProps {
  session: ImportSession;
  result: ImportResult;
  onRestart(): void;
}

export function ImportSummary({
  session,
  result: { counts, rolloutId, unmoved },
  onRestart,
}: ImportSummaryProps): ReactNode {
  const { t } = useTranslation('rollouts');
  const navigation = useAppNavigation();
  const rollout = useRollout(rolloutId).data;
  const { kind, ownerId } = session;
  const isSites = kind === 'sites';
  const facts = [
    counts.created > 0 && t(`summary.${kind}.created`, { count: counts.created }),
    counts.changed > 0 && t(`summary.${kind}.changed`, { count: counts.changed }),
    !isSites && counts.newSites > 0 && t('summary.sites.created', { count: counts.newSites }),
    counts.unchanged > 0 && t('summary.unchanged', { count: counts.unchanged }),
  ];

  return (
    <Screen
      footer={
        <>
          {isSites && (
            <Button
              label={t('summary.viewSites')}
              onPress={() => navigation.navigate('Sites', { clientId: ownerId })}
            />
          )}
          {!isSites && (
            <Button
              variant="secondary"
              label={t(rolloutId ? 'summary.viewRollout' : 'summary.viewInterventions')}
              onPress={() =>
                rolloutId
                  ? navigation.navigate('Rollout', { id: rolloutId })
                  : navigation.navigate('Interventions')
              }
            />
          )}
          {rollout && <RolloutNextSteps rollout={rollout} />}
        </>
      }
    >
      <Card>
        <View role="status" className="items-center gap-2 py-6">
          <IconDisc name="check" tone="success" size={64} />
          <Text variant="title" role="heading" className="mt-2 text-center">
            {t('summary.title')}
          </Text>
          <Text className="text-center">{facts.filter(Boolean).join('\n')}</Text>
        </View>
      </Card>
      {counts.refused > 0 && (
        <Banner
          tone="warning"
          message={t('summary.refused', { count: counts.refused })}
          action={{ label: t('review.downloadRefused'), icon: 'download', onPress: session.downloadRefused }}
        />
      )}
      <PositionsBanner
        count={counts.needsPosition}
        of={kind}
        clientId={isSites ? ownerId : rollout?.clientId}
      />
      <UnmovedList unmoved={unmoved} />
      <Button
        compact
        variant="link"
        icon="upload-file"
        label={t('summary.again')}
        onPress={onRestart}
        className="self-center"
      />
    </Screen>
  );
}
