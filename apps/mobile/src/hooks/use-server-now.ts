import { dateIn, type Instant, type LocalDate } from '@roundbook/domain';
import { useNow } from './use-now';
import { useOffline } from '@/offline';
import { useIdentity } from '@/stores/session';

/** Right even on a phone whose clock is wrong. */
export function useServerNow(tickMs?: number): Instant {
  useNow(tickMs);
  return useOffline().now();
}

export function useServerToday(): LocalDate {
  return dateIn(useServerNow(), useIdentity().company.timeZone);
}
