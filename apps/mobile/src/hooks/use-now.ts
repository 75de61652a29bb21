import { dateIn, toInstant, type Instant, type LocalDate } from '@roundbook/domain';
import { useEffect, useState } from 'react';
import { useIdentity } from '@/stores/session';

export function useNow(tickMs = 30_000): Instant {
  const [now, setNow] = useState(() => toInstant(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(toInstant(Date.now())), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return now;
}

/** The company's date, which need not be the device's. */
export function useToday(): LocalDate {
  return dateIn(useNow(), useIdentity().company.timeZone);
}
