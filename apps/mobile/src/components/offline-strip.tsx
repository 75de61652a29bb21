import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueueList } from './queue-list';
import { EmptyState, Sheet, Strip, Touchable } from '@/components/kit';
import { useDebounced, useIsOnline } from '@/hooks';
import { useQueue } from '@/offline';

// On a good connection a change is sent at once, and the page should not jump for it.
const QUIET_MS = 1500;

export function OfflineStrip(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const [isOpen, setOpen] = useState(false);
  const isOnline = useIsOnline();
  const { pendingCount, refused, results, unreadableCount } = useQueue();
  const hasWaited = useDebounced(pendingCount > 0, QUIET_MS);
  const attentionCount = refused.length + unreadableCount;

  const message = [
    !isOnline && t('common:offline'),
    pendingCount > 0 && (hasWaited || !isOnline) && t('strip.pending', { count: pendingCount }),
    attentionCount > 0 && t('strip.attention', { count: attentionCount }),
    results.length > 0 && t('strip.results', { count: results.length }),
  ]
    .filter(Boolean)
    .join(' · ');

  function look(): Omit<ComponentProps<typeof Strip>, 'message'> {
    if (attentionCount > 0) return { icon: 'error-outline', tone: 'danger' };
    if (!isOnline) return { icon: 'cloud-off' };
    return results.length > 0 ? { icon: 'cloud-done', tone: 'info' } : { icon: 'sync' };
  }

  return (
    <>
      {message !== '' && (
        <Touchable
          aria-label={message}
          hitSlop={6}
          onPress={() => setOpen(true)}
          className="active:opacity-80 web:!-outline-offset-2"
        >
          <Strip {...look()} message={message} />
        </Touchable>
      )}
      {isOpen && (
        <Sheet title={t('sheetTitle')} onClose={() => setOpen(false)}>
          <QueueList />
          {pendingCount + attentionCount + results.length === 0 && (
            <EmptyState icon="cloud-done" title={t('allSent')} />
          )}
        </Sheet>
      )}
    </>
  );
}
