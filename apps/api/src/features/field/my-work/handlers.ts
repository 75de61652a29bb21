import type { MyWork, myWorkEndpoints, PinnedTemplate } from '@roundbook/contract';
import { addMonths, dateIn, resolveTemplate, type LocalDate } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import type { Handlers } from '../../../platform/http/handlers';
import { ownAbsences } from '../../setup/absences/queries';
import { templatesForPhones } from '../../setup/templates/queries';
import { findingsAhead } from './findings';
import { jobRows } from './job-query';
import { tagOf, toFieldJob } from './jobs';

async function workOf(context: Context, today: LocalDate): Promise<MyWork> {
  const [rows, active, findings, absences] = await Promise.all([
    jobRows(context, today),
    templatesForPhones(context.db),
    findingsAhead(context, today),
    ownAbsences(context, addMonths(today, -12)),
  ]);
  const templates = new Map<string, PinnedTemplate>();
  const jobs = rows.map((row) => {
    const template = row.report ? row.report.template : resolveTemplate(active, row);
    if (template) templates.set(`${template.id} ${template.version}`, template);
    return toFieldJob(row, template, context.company.timeZone);
  });
  return { jobs, templates: [...templates.values()], findings, absences };
}

export const myWorkHandlers: Handlers<typeof myWorkEndpoints> = {
  async getMyWork(context, { query }) {
    const today = dateIn(context.now, context.company.timeZone);
    const work = await workOf(context, today);
    const tag = tagOf(work);
    return { serverTime: context.now, today, tag, work: tag === query.tag ? null : work };
  },
};
