import type { MyWork, myWorkEndpoints, TemplatePin } from '@roundbook/contract';
import { addMonths, dateIn, resolveTemplate, type LocalDate } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import type { Handlers } from '../../../platform/http/handlers';
import { ownAbsences } from '../../setup/absences/queries';
import { listActiveTemplateScopes, readTemplateVersions } from '../../setup/templates/queries';
import { readFindingRows, readValuesByVisitId, toSiteFinding, type FindingRow } from './findings';
import { jobRows } from './job-query';
import { tagOf, toFieldJob } from './jobs';

/** `MyWork` without template fields and earlier answers: enough for the tag, which is all that most polls need. */
interface WorkSummary extends Pick<MyWork, 'jobs' | 'absences'> {
  findings: FindingRow[];
}

async function readWorkSummary(context: Context, today: LocalDate): Promise<WorkSummary> {
  const [rows, templateScopes, findings, absences] = await Promise.all([
    jobRows(context, today),
    listActiveTemplateScopes(context.db),
    readFindingRows(context, today),
    ownAbsences(context, addMonths(today, -12)),
  ]);
  const jobs = rows.map((row) => {
    const template = row.report ? row.report.template : resolveTemplate(templateScopes, row);
    return toFieldJob(row, template, context.company.timeZone);
  });
  return { jobs, findings, absences };
}

function isSameVersion(template: TemplatePin, pin: TemplatePin | null): boolean {
  return template.id === pin?.id && template.version === pin.version;
}

async function expandWorkSummary(
  { db }: Context,
  { jobs, findings, absences }: WorkSummary,
): Promise<MyWork> {
  const pins = [...jobs, ...findings].flatMap(({ template }) => template ?? []);
  const [templates, valuesByVisitId] = await Promise.all([
    readTemplateVersions(db, pins),
    readValuesByVisitId(db, findings),
  ]);
  return {
    jobs,
    templates: templates.filter((template) => jobs.some((job) => isSameVersion(template, job.template))),
    findings: findings.map((row) =>
      toSiteFinding(
        row,
        templates.find((template) => isSameVersion(template, row.template))?.fields,
        valuesByVisitId.get(row.visitId),
      ),
    ),
    absences,
  };
}

export const myWorkHandlers: Handlers<typeof myWorkEndpoints> = {
  async getMyWork(context, { query }) {
    const today = dateIn(context.now, context.company.timeZone);
    const summary = await readWorkSummary(context, today);
    const tag = tagOf(summary);
    const work = tag === query.tag ? null : await expandWorkSummary(context, summary);
    return { serverTime: context.now, today, tag, work };
  },
};
