import { SERVER_ADDRESS } from '@/api/server-address';
import { toast } from '@/components/kit';
import { useIsOnline } from '@/hooks';
import { useIdentity } from '@/stores/session';
import { useEffect } from 'react';

const POLL_MS = 3000;
const MOST_LINES = 4;

async function showNotifications(userId: string): Promise<void> {
  const reply = await fetch(`${SERVER_ADDRESS}/dev/notifications?userId=${userId}`).catch(() => null);
  if (!reply?.ok) return;
  const [first, ...others] = ((await reply.json()) as string[]).slice(-MOST_LINES);
  if (first) toast.info(first, others.join('\n'));
}

/** Shows what the local Notifier has recorded for the signed-in user. */
export function NotificationToasts(): null {
  const userId = useIdentity().user.id;
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const poll = setInterval(() => showNotifications(userId), POLL_MS);
    return () => clearInterval(poll);
  }, [isOnline, userId]);
  return null;
}
