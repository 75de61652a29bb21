import { MANAGERS } from '@roundbook/domain';
import type { Routes } from '../route';

type PeriodParams = { from?: string; to?: string; clientId?: string; contractId?: string };

export type MonthEndParams = {
  Review: undefined;
  VisitReview: { id: string };
  Reports: (PeriodParams & { section?: string }) | undefined;
  PeriodInterventions: (PeriodParams & { select?: string }) | undefined;
  MonthClosing: undefined;
};

export const monthEndRoutes: Routes<MonthEndParams> = {
  Review: {
    path: 'review',
    roles: MANAGERS,
    title: 'monthEnd:review.title',
    menu: { icon: 'fact-check', hint: 'monthEnd:review.hint' },
    load: async () => (await import('@/modes/manager/screens/review-screen')).ReviewScreen,
  },
  VisitReview: {
    path: 'review/:id',
    roles: MANAGERS,
    title: 'monthEnd:review.visitTitle',
    under: 'Review',
    load: async () => (await import('@/modes/manager/screens/visit-review-screen')).VisitReviewScreen,
  },
  Reports: {
    path: 'reports',
    roles: MANAGERS,
    title: 'monthEnd:reports.title',
    menu: { icon: 'bar-chart', hint: 'monthEnd:reports.hint' },
    load: async () => (await import('@/modes/manager/screens/reports-screen')).ReportsScreen,
  },
  PeriodInterventions: {
    path: 'reports/interventions',
    roles: MANAGERS,
    title: 'monthEnd:rows.title',
    under: 'Reports',
    load: async () =>
      (await import('@/modes/manager/screens/period-interventions-screen')).PeriodInterventionsScreen,
  },
  MonthClosing: {
    path: 'month-closing',
    roles: MANAGERS,
    title: 'monthEnd:closing.title',
    menu: { icon: 'lock-clock', hint: 'monthEnd:closing.hint' },
    load: async () => (await import('@/modes/manager/screens/month-closing-screen')).MonthClosingScreen,
  },
};
