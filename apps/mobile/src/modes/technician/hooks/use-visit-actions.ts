import type { VisitFailure } from '@roundbook/contract';
import type { FieldStep } from '@roundbook/domain';
import { noop } from '@tanstack/react-query';
import { currentPosition } from '@/device/position';
import { useOffline } from '@/offline';

interface VisitActions {
  advance(step: FieldStep): Promise<void>;
  cantComplete(failure: VisitFailure): Promise<void>;
}

/** The status is saved first. Its position follows if one comes. */
export function useVisitActions(visitId: string): VisitActions {
  const { field } = useOffline();

  function notePosition(status: FieldStep | 'failed'): void {
    currentPosition()
      .then((position) => position && field.attachPosition(visitId, status, position))
      .catch(noop);
  }

  return {
    async advance(step) {
      if (await field.advance(visitId, step)) notePosition(step);
    },
    async cantComplete(failure) {
      if (await field.cantComplete(visitId, failure)) notePosition('failed');
    },
  };
}
