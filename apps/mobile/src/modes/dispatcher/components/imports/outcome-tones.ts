import type { ImportOutcome } from '@roundbook/domain';
import type { Tone } from '@/theme';

export const OUTCOME_TONES: Record<ImportOutcome, Tone> = {
  created: 'success',
  changed: 'info',
  unchanged: 'neutral',
  refused: 'danger',
};
