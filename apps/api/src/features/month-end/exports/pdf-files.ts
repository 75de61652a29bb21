import type { PeriodFilter, PeriodRow, RowSelection } from '@roundbook/contract';
import { LIMITS } from '@roundbook/domain';
import { AppError, found } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import type { FileReply } from '../../../platform/http/handlers';
import { reportsOfVisits } from '../../field/reports/queries';
import { kpiReport } from '../figures/kpi-report';
import { listPeriodRows } from '../figures/period-rows';
import { visitFacts } from '../review/review-items';
import type { renderPerformance, renderVisitReport } from '../worker-tasks';
import { periodFileName, scopeNames } from './period-scope';

export async function performancePdf(context: Context, filter: PeriodFilter): Promise<FileReply> {
  const { company, language, now, services } = context;
  const firstOf = async (select: RowSelection): Promise<PeriodRow[]> =>
    (await listPeriodRows(context, { ...filter, select, offset: 0, limit: LIMITS.pageSize })).items;
  return {
    filename: `${await periodFileName(context, filter, { en: 'performance', fr: 'performance' })}.pdf`,
    body: await services.workers.run<typeof renderPerformance>('renderPerformance', {
      issuer: { company, language, now },
      scope: await scopeNames(context, filter),
      kpis: await kpiReport(context, filter),
      missed: await firstOf('slaMissed'),
      overdue: await firstOf('openOverdue'),
    }),
  };
}

export async function visitReportPdf(context: Context, visitId: string): Promise<FileReply> {
  const { db, company, language, now, services } = context;
  const visit = found((await visitFacts(context, [visitId])).at(0));
  const report = (await reportsOfVisits(context, [visitId])).at(0);
  if (!report || report.status === 'draft') throw new AppError('nothingToPrint');

  const files = await services.files.read(
    db,
    report.attachments.map(({ id }) => id),
  );
  return {
    filename: `intervention-${visit.number}.pdf`,
    body: await services.workers.run<typeof renderVisitReport>('renderVisitReport', {
      issuer: { company, language, now },
      visit,
      report,
      files: new Map(files.map(({ id, bytes }) => [id, bytes])),
    }),
  };
}
