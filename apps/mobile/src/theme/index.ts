import type { AbsenceStatus, InterventionStatus } from '@roundbook/domain';
import tokens from './tokens.json';

export const { colors, fonts, widths } = tokens;

/** A family of colours: `DEFAULT` reads on `tint` and `faint`, and `edge` is for lines and dots. */
export type Tone =
  'neutral' | 'warning' | 'info' | 'violet' | 'cyan' | 'orange' | 'success' | 'danger' | 'amber';

export const STATUS_TONES: Record<InterventionStatus | AbsenceStatus, Tone> = {
  draft: 'neutral',
  planned: 'warning',
  assigned: 'info',
  travelling: 'violet',
  onsite: 'cyan',
  working: 'orange',
  done: 'success',
  cancelled: 'neutral',
  requested: 'warning',
  approved: 'success',
  rejected: 'neutral',
};
