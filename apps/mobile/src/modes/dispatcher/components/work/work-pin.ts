import type { LiveJob } from '@roundbook/contract';
import type { MapPin } from '@/device/map';
import { i18n } from '@/i18n';
import { STATUS_TONES } from '@/theme';

/** `number` is its place in a round, if it has one. Work whose site has no position has no pin. */
export function workPin(
  { id, position, siteLabel, status, lateRisks }: LiveJob,
  number?: number,
  minor?: boolean,
): MapPin | null {
  return (
    position && {
      id,
      position,
      number,
      minor,
      icon: 'person-add-alt',
      tone: STATUS_TONES[status],
      flagged: lateRisks.length > 0,
      // Worded only when asked for: a crowded map draws thousands of pins as dots, with no label.
      get label() {
        return [number, siteLabel, i18n.t(`statuses.${status}`)].filter(Boolean).join(', ');
      },
    }
  );
}
