import type { MyWork, myWorkEndpoints, PinnedTemplate } from '@roundbook/contract';
import { addMonths, dateIn, resolveTemplate, unique, type LocalDate } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import type { Handlers } from '../../../platform/http/handlers';
import { absencesOf } from '../../setup/absences/queries';
import { activeTemplates } from '../../setup/templates/queries';
import { findingsAt } from './findings';
import { jobRows } from './job-query';
import { tagOf, toFieldJob } from './jobs';

async function workOf(context: Context, today: LocalDate): Promise<MyWork> {
  const [rows, active, absences] = await Promise.all([
    jobRows(context, today),
    activeTemplates(context),
    absencesOf(context, context.actor.id, { from: addMonths(today, -12) }),
  ]);
  const templates = new Map<string, PinnedTemplate>();
  const jobs = rows.map((row) => {
    const template = row.report ? row.report.template : resolveTemplate(active, row);
    if (template) templates.set(`${template.id} ${template.version}`, template);
    return toFieldJob(row, template, context.company.timeZone);
  });
  const sitesAhead = unique(jobs.filter(({ outcome }) => !outcome).map(({ site }) => site.id));
  return {
    jobs,
    templates: [...templates.values()],
    findings: await findingsAt(context, sitesAhead),
    absences,
  };
}

export const myWorkHandlers: Handlers<typeof myWorkEndpoints> = {
  async getMyWork(context, { query }) {
    const today = dateIn(context.now, context.company.timeZone);
    const work = await workOf(context, today);
    const tag = tagOf(work);
    return { serverTime: context.now, today, tag, work: tag === query.tag ? null : work };
  },
};
