import { ApiError, assignmentWarnings, type ApiReply } from '@roundbook/contract';
import type { AssignmentWarning, AssignmentWarningKind, LocalDate, TimeOfDay } from '@roundbook/domain';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWarningText } from '../components/assignment-warnings/use-warning-text';
import type { WorkBrief } from '../components/work/work-brief';
import { useApiQuery } from '@/api';
import { innerSheetClosed, toast } from '@/components/kit';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';
import { useOffline } from '@/offline';

export interface Assignment {
  work: WorkBrief;
  technician: { id: string; displayName: string };
  mode: 'assign' | 'pencil';
  date?: LocalDate;
  notBefore?: TimeOfDay;
}

export interface Assigner {
  /** An assignment whose warnings wait for an answer. */
  question: { assignment: Assignment; warnings: AssignmentWarning[] } | undefined;
  ask(question: Assigner['question']): void;
  /** Turns the server's warnings into a question, and rejects with any other refusal. */
  send(assignment: Assignment, overrides?: AssignmentWarningKind[]): Promise<void>;
}

export function useCandidates(
  id: string,
  date: LocalDate | undefined,
): UseQueryResult<ApiReply<'listCandidates'>> {
  // A ranking kept from an earlier opening would shuffle under the pointer as the new one arrived.
  return useApiQuery(
    'listCandidates',
    { params: { id }, query: { date } },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

export function useAssign(onSent?: () => void): Assigner {
  const { t } = useTranslation('board');
  const format = useFormat();
  const textOf = useWarningText();
  const { dispatch } = useOffline();
  const [question, ask] = useState<Assigner['question']>();

  function announce({ work, technician }: Assignment, reply: ApiReply<'assignIntervention'> | null): void {
    const names = { number: work.number, name: technician.displayName };
    if (!reply) return toast.info(t('assign.pending', names), t('assign.pendingHint'));
    const { status, scheduledStart } = reply.intervention;
    const released = reply.notified ? 'assign.notified' : 'assign.assigned';
    const details = [scheduledStart && format.dateTime(scheduledStart), ...reply.warnings.map(textOf)];
    toast.success(t(status === 'planned' ? 'assign.pencilled' : released, names), details.join(' · '));
  }

  async function send(assignment: Assignment, overrides: AssignmentWarningKind[] = []): Promise<void> {
    const { work, technician, ...placing } = assignment;
    try {
      const reply = await dispatch.assign(
        { id: work.id, version: work.version, technicianId: technician.id, overrides, ...placing },
        `${formatInterventionNumber(work.number)} → ${technician.displayName}`,
      );
      ask(undefined);
      await innerSheetClosed();
      onSent?.();
      announce(assignment, reply);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'overrideNeeded') throw error;
      ask({ assignment, warnings: assignmentWarnings.parse(error.details.warnings) });
    }
  }

  return { question, ask, send };
}
