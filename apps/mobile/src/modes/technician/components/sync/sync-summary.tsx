import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, isUnreachable } from '@/api';
import { Banner, Card, IconDisc, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useQueue, useWork } from '@/offline';

const LOOKS = {
  refused: { name: 'error-outline', tone: 'danger' },
  waiting: { name: 'cloud-upload', tone: 'amber' },
  sent: { name: 'cloud-done', tone: 'success' },
} as const;

export function SyncSummary(): ReactNode {
  const { t } = useTranslation('technician');
  const format = useFormat();
  const { error } = useWork();
  const { pendingCount, refused, unreadableCount, lastSyncAt } = useQueue();
  const flowing = pendingCount > 0 ? 'waiting' : 'sent';
  const state = refused.length + unreadableCount > 0 ? 'refused' : flowing;

  return (
    <>
      <Card className="items-center gap-1.5 py-6">
        <IconDisc {...LOOKS[state]} size={64} />
        <Text variant="title" role="heading" className="mt-1.5 text-center">
          {t(`sync.states.${state}.title`)}
        </Text>
        <Text className="max-w-sm text-center">{t(`sync.states.${state}.hint`)}</Text>
        {lastSyncAt && (
          <Text variant="caption" tabular className="mt-1.5 text-center">
            {t('sync.last', { time: format.dateTime(lastSyncAt) })}
          </Text>
        )}
      </Card>
      {error && !isUnreachable(error) && <Banner tone="danger" message={describeError(error)} />}
    </>
  );
}
