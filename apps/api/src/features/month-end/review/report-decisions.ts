import type { ValidationResult, VisitReport, Wording } from '@roundbook/contract';
import { AppError, found } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import { lockTechniciansOfVisits } from '../../../platform/database/technician-locks';
import { notifyUsers } from '../../../platform/notify-users';
import { translate } from '../../../platform/translate';
import { reportsOfVisits } from '../../field/reports/queries';
import { recordDecisions } from './visit-review';

interface RevisionRead {
  visitId: string;
  revision: number;
}

const SENT_BACK: Wording = {
  en: 'A report was sent back to you: {{comment}}',
  fr: 'Un rapport vous a été renvoyé\u00a0: {{comment}}',
};

/** Holds the technicians, so that no new revision arrives between reading and deciding. */
async function holdReports(
  context: Context,
  visitIds: string[],
): Promise<{ reports: Map<string, VisitReport>; technicianIds: string[] }> {
  const technicianIds = await lockTechniciansOfVisits(context.db, visitIds);
  context.announce(['reports'], technicianIds);
  const reports = await reportsOfVisits(context, visitIds);
  return { technicianIds, reports: new Map(reports.map((report) => [report.visitId, report])) };
}

function verdictOn(report: VisitReport | undefined, revisionRead: number): ValidationResult['result'] {
  if (!report || report.status === 'draft') return 'notSubmitted';
  if (report.revision !== revisionRead) return 'changed';
  return report.pendingPhotos > 0 ? 'photosPending' : 'validated';
}

export async function validateReports(context: Context, read: RevisionRead[]): Promise<ValidationResult[]> {
  const { reports } = await holdReports(
    context,
    read.map(({ visitId }) => visitId),
  );
  const results = read.map(({ visitId, revision }) => ({
    visitId,
    result: verdictOn(reports.get(visitId), revision),
  }));
  const passed = new Set(
    results.filter(({ result }) => result === 'validated').map(({ visitId }) => visitId),
  );
  const validated = [...reports.values()].filter(
    ({ visitId, status }) => passed.has(visitId) && status === 'submitted',
  );

  await context.db.updateMany(
    'reports',
    validated.map(({ id }) => ({
      id,
      status: 'validated',
      validatedAt: context.now,
      validatedBy: context.actor.id,
    })),
  );
  await recordDecisions(
    context,
    'report.validated',
    validated.map(({ visitId, revision }) => ({ visitId, revision })),
  );
  return results;
}

export async function sendReportBack(
  context: Context,
  { visitId, revision }: RevisionRead,
  comment: string,
): Promise<void> {
  const { reports, technicianIds } = await holdReports(context, [visitId]);
  const report = found(reports.get(visitId));
  if (report.status !== 'submitted') throw new AppError('reportNotSubmitted');
  if (report.revision !== revision) throw new AppError('reportChanged');

  await context.db.updateMany('reports', [{ id: report.id, status: 'draft', returnComment: comment }]);
  await recordDecisions(context, 'report.sentBack', [{ visitId, revision, reason: comment }]);
  await notifyUsers(context, [
    { userId: technicianIds[0], message: (language) => translate(language, SENT_BACK, { comment }) },
  ]);
}
