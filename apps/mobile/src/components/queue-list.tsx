import { unique } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueueRow } from './queue-row';
import { Banner, Button, confirm, IconButton, ListGroup, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';
import { PHOTO_GONE, useOffline, useQueue, type PendingOp } from '@/offline';

const MOST_LISTED = 30;

function RefusedRow({ op }: { op: PendingOp }): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { queue } = useOffline();
  const reasons = unique([op.refusal, ...(op.refusal?.fields ?? [])].map((part) => part?.message));

  async function discard(): Promise<void> {
    const question = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.action'),
    };
    if (await confirm({ ...question, destructive: true })) await queue.discard(op.id);
  }

  return (
    <QueueRow op={op}>
      <Text variant="secondary" tone="danger" className="mt-1 font-medium">
        {op.refusal?.code === PHOTO_GONE ? t('photoGone') : reasons.join(' · ')}
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          compact
          variant="secondary"
          label={t('common:actions.retry')}
          onPress={() => queue.retry(op.id)}
        />
        <Button compact variant="danger" label={t('discard.action')} onPress={discard} />
      </View>
    </QueueRow>
  );
}

function ResultRow({ op }: { op: PendingOp }): ReactNode {
  const { t } = useTranslation('sync');
  const { queue } = useOffline();
  const deployed = op.entity === 'deployInterventions' ? op.reply : null;
  const failed = deployed?.failed.map(({ number }) => formatInterventionNumber(number)) ?? [];
  const numbers = failed.length > MOST_LISTED ? [...failed.slice(0, MOST_LISTED), '…'] : failed;

  return (
    <QueueRow
      op={op}
      actions={<IconButton icon="close" label={t('results.dismiss')} onPress={() => queue.discard(op.id)} />}
    >
      <Text variant="secondary">
        {deployed
          ? t('results.deployed', { assigned: deployed.assignedIds.length, failed: failed.length })
          : t('results.assigned')}
      </Text>
      {failed.length > 0 && (
        <Text variant="secondary" tone="danger">
          {t('results.leftUnchanged', { numbers: numbers.join(', ') })}
        </Text>
      )}
    </QueueRow>
  );
}

/** What needs attention and why, what went through after a wait, and what is still waiting. */
export function QueueList(): ReactNode {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { refused, results, waiting, heldBackIds, unreadableCount } = useQueue();

  return (
    <>
      {unreadableCount > 0 && <Banner tone="danger" message={t('unreadable', { count: unreadableCount })} />}
      {refused.length > 0 && (
        <ListGroup title={t('groups.refused')}>
          {refused.map((op) => (
            <RefusedRow key={op.id} op={op} />
          ))}
        </ListGroup>
      )}
      {results.length > 0 && (
        <ListGroup title={t('groups.results')}>
          {results.map((op) => (
            <ResultRow key={op.id} op={op} />
          ))}
        </ListGroup>
      )}
      {waiting.length > 0 && (
        <ListGroup title={t('groups.waiting')}>
          {waiting.slice(0, MOST_LISTED).map((op) => (
            <QueueRow key={op.id} op={op}>
              <Text variant="caption" className="font-normal">
                {heldBackIds.has(op.id)
                  ? t('heldBack')
                  : t('savedAt', { time: format.dateTime(op.createdAt) })}
              </Text>
            </QueueRow>
          ))}
          {waiting.length > MOST_LISTED && (
            <Text variant="secondary" className="p-4 text-center">
              {t('more', { count: waiting.length - MOST_LISTED })}
            </Text>
          )}
        </ListGroup>
      )}
    </>
  );
}
