import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReceiptRow } from '../components/sync/receipt-row';
import { SyncSummary } from '../components/sync/sync-summary';
import { useRefresh } from '../hooks/use-refresh';
import { Button, ListGroup, Screen } from '@/components/kit';
import { QueueList } from '@/components/queue-list';
import { useWork } from '@/offline';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation('technician');
  const { work } = useWork();
  const refresh = useRefresh();
  const reported = work?.jobs.filter(({ report }) => report).reverse() ?? [];
  return (
    <Screen onRefresh={refresh} footer={<Button icon="sync" label={t('sync.now')} onPress={refresh} />}>
      <SyncSummary />
      <QueueList />
      {reported.length > 0 && (
        <ListGroup title={t('sync.receipts')}>
          {reported.map((job) => (
            <ReceiptRow key={job.visitId} job={job} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
