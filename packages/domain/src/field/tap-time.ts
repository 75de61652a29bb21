import { MINUTE_MS, toInstant, type Instant } from '../company-time';

/** Wider than the slowest request, so that a poor link is not taken for a changed clock. */
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

export interface PhoneClockReading {
  /** The phone's clock at the tap. */
  at: Instant;
  /** The server's clock minus the phone's, as last measured before the tap. */
  clockOffsetMs: number;
  /** The phone's clock when it sent the tap. */
  sentAt?: Instant;
}

/** When a tap really happened: never in the future, and never before the visit's previous event. */
export function correctTapTime(
  { at, clockOffsetMs, sentAt }: PhoneClockReading,
  bounds: { previous: Instant; now: Instant },
): { at: Instant; suspect: boolean } {
  const now = Date.parse(bounds.now);
  const corrected = Date.parse(at) + clockOffsetMs;
  const bounded = Math.max(Math.min(corrected, now), Date.parse(bounds.previous));
  const offsetJump = sentAt ? now - Date.parse(sentAt) - clockOffsetMs : 0;
  return {
    at: toInstant(bounded),
    suspect: Math.max(Math.abs(offsetJump), Math.abs(bounded - corrected)) > CLOCK_TOLERANCE_MS,
  };
}
