import type { ApiReply, ReviewItem, ReviewView, VisitReport, VisitReview } from '@roundbook/contract';
import { groupBy, LIMITS } from '@roundbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery, usePagedQuery, type ApiMutation, type PagedQuery } from '@/api';
import { toast } from '@/components/kit';

export function useReviewQueue(view: ReviewView): PagedQuery<ReviewItem, ApiReply<'listReviewQueue'>> {
  return usePagedQuery('listReviewQueue', { query: { view, limit: LIMITS.pageSize } });
}

export function useVisitReview(id: string): UseQueryResult<VisitReview> {
  return useApiQuery('getVisitReview', { params: { id } });
}

export function useReportUnderReview(id: string): UseQueryResult<VisitReport | null> {
  return useApiQuery('getVisitReport', { params: { id } }, { select: ({ report }) => report });
}

/** Validates the revisions given and tells the user how it went. True when none was refused. */
export function useValidateReports(): (reports: { visitId: string; revision: number }[]) => Promise<boolean> {
  const { t } = useTranslation('monthEnd');
  const validate = useApiMutation('validateReports');
  return async (reports) => {
    const results: ApiReply<'validateReports'>['results'] = [];
    for (let offset = 0; offset < reports.length; offset += LIMITS.batchSize) {
      const batch = reports.slice(offset, offset + LIMITS.batchSize);
      results.push(...(await validate.mutateAsync({ body: { reports: batch } })).results);
    }
    const summary = [...groupBy(results, ({ result }) => result)]
      .map(([result, { length: count }]) =>
        t(result === 'validated' ? 'review.validated' : `review.refused.${result}`, { count }),
      )
      .join('\n');
    const allValidated = results.every(({ result }) => result === 'validated');
    if (allValidated) toast.success(summary);
    else toast.error(summary);
    return allValidated;
  };
}

export function useSendReportBack(): ApiMutation<'sendReportBack'> {
  return useApiMutation('sendReportBack');
}

export function useCorrectVisit(): ApiMutation<'correctVisit'> {
  return useApiMutation('correctVisit');
}

export function useAcceptFlags(): ApiMutation<'acceptVisitFlags'> {
  return useApiMutation('acceptVisitFlags');
}

export function useDecideBilling({ visitId, version }: VisitReview): (billed: boolean) => Promise<void> {
  const { t } = useTranslation('monthEnd');
  const decide = useApiMutation('decideVisitBilling');
  return async (billed) => {
    await decide.mutateAsync({ params: { id: visitId }, body: { version, billed } });
    toast.success(t(billed ? 'history.visit.billed' : 'history.visit.notBilled'));
  };
}
