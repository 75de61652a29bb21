import { timeIn, type Instant } from '@roundbook/domain';

export const OWN_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** This machine's zone in the thick of its working day. At other hours, one where it is mid-morning. */
export function zoneAtWork(now: Instant): string {
  const hourIn = (zone: string): number => parseInt(timeIn(now, zone), 10);
  if (hourIn(OWN_ZONE) >= 9 && hourIn(OWN_ZONE) < 14) return OWN_ZONE;
  return Intl.supportedValuesOf('timeZone').findLast((zone) => hourIn(zone) === 10) ?? OWN_ZONE;
}
