import type { MyWork, myWorkEndpoints, TemplatePin } from '@roundbook/contract';
import { addMonths, dateIn, resolveTemplate, type LocalDate } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import type { Handlers } from '../../../platform/http/handlers';
import { ownAbsences } from '../../setup/absences/queries';
import { listActiveTemplateScopes, readTemplateVersions } from '../../setup/templates/queries';
import { readFindingRows, readFindingsRevision, toSiteFinding } from './findings';
import { jobRows } from './job-query';
import { tagOf, toFieldJob } from './jobs';

/** `MyWork` without template fields and findings: enough for the tag, which is all that most polls need. */
interface WorkSummary extends Pick<MyWork, 'jobs' | 'absences'> {
  findingsRevision: number | null;
}

async function readWorkSummary(context: Context, today: LocalDate): Promise<WorkSummary> {
  const [rows, templateScopes, findingsRevision, absences] = await Promise.all([
    jobRows(context, today),
    listActiveTemplateScopes(context.db),
    readFindingsRevision(context, today),
    ownAbsences(context, addMonths(today, -12)),
  ]);
  const jobs = rows.map((row) => {
    const template = row.report ? row.report.template : resolveTemplate(templateScopes, row);
    return toFieldJob(row, template, context.company.timeZone);
  });
  return { jobs, findingsRevision, absences };
}

function isSameVersion(template: TemplatePin, pin: TemplatePin | null): boolean {
  return template.id === pin?.id && template.version === pin.version;
}

async function expandWorkSummary(
  context: Context,
  today: LocalDate,
  { jobs, absences }: WorkSummary,
): Promise<MyWork> {
  const findingRows = await readFindingRows(context, today);
  const pins = [...jobs, ...findingRows].flatMap(({ template }) => template ?? []);
  const templates = await readTemplateVersions(context.db, pins);
  return {
    jobs,
    templates: templates.filter((template) => jobs.some((job) => isSameVersion(template, job.template))),
    findings: findingRows.map((row) =>
      toSiteFinding(row, templates.find((template) => isSameVersion(template, row.template))?.fields),
    ),
    absences,
  };
}

export const myWorkHandlers: Handlers<typeof myWorkEndpoints> = {
  async getMyWork(context, { query }) {
    const today = dateIn(context.now, context.company.timeZone);
    const summary = await readWorkSummary(context, today);
    const tag = tagOf(summary);
    const work = tag === query.tag ? null : await expandWorkSummary(context, today, summary);
    return { serverTime: context.now, today, tag, work };
  },
};
