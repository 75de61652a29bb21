import type { Instant } from '@roundbook/domain';
import { useNow } from './use-now';
import { useOffline } from '@/offline';

/** Right even on a phone whose clock is wrong. */
export function useServerNow(tickMs?: number): Instant {
  useNow(tickMs);
  return useOffline().now();
}
