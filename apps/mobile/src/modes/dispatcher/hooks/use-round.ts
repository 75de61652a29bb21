import type { Round } from '@roundbook/contract';
import { indexById, type LocalDate, type Position } from '@roundbook/domain';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery } from '@/api';
import { toast } from '@/components/kit';

interface RoundKey {
  technicianId: string;
  date: LocalDate;
}

interface Reordering {
  /** In the order being saved, if one is. */
  stops: Round['stops'];
  isSaving: boolean;
  move(from: number, to: number): void;
}

function keyOf({ technician, date }: Round): RoundKey {
  return { technicianId: technician.id, date };
}

function useKeepRound(): (round: Round) => unknown {
  const client = useQueryClient();
  return (round) => client.setQueryData(['getRound', { params: keyOf(round) }], round);
}

export function useRound(params: RoundKey): UseQueryResult<Round> {
  return useApiQuery('getRound', { params });
}

/** The roads that join these places, in order. */
export function useRouteLines(stops: Position[]): Position[][] | undefined {
  return useApiQuery('traceRoute', stops.length > 1 ? { body: { stops } } : null).data?.legs;
}

export function useReordering(round: Round): Reordering {
  const { mutate, isPending, variables } = useApiMutation('reorderRound', {
    onSuccess: useKeepRound(),
    onError: toast.error,
  });
  const byId = indexById(round.stops);
  return {
    stops: isPending ? variables.body.order.flatMap((id) => byId.get(id) ?? []) : round.stops,
    isSaving: isPending,
    move(from, to) {
      if (isPending || from === to) return;
      const seenOrder = [...byId.keys()];
      const order = seenOrder.filter((_, index) => index !== from);
      order.splice(to, 0, seenOrder[from]);
      mutate({ params: keyOf(round), body: { seenOrder, order } });
    },
  };
}

export function useRecalculate(params: RoundKey): () => Promise<void> {
  const { t } = useTranslation('board');
  const { mutateAsync } = useApiMutation('recalculateRound', { onSuccess: useKeepRound() });
  return async () => {
    const { stops } = await mutateAsync({ params });
    const problem = stops.find((stop) => stop.travelProblem)?.travelProblem;
    if (!problem) return toast.success(t('round.recalculated'));
    const names = stops.filter((stop) => stop.travelProblem === problem).map((stop) => stop.siteLabel);
    toast.error(t('round.failed', { stops: names.join(', '), reason: t(`round.problems.${problem}`) }));
  };
}
