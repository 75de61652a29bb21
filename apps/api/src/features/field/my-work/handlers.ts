import {
  isSameTemplateVersion,
  listOpenSiteIds,
  splitTags,
  TAG_LENGTH,
  type MyWork,
  type myWorkEndpoints,
} from '@roundbook/contract';
import { addMonths, dateIn, resolveTemplate } from '@roundbook/domain';
import type { Context } from '../../../platform/context';
import type { Handlers } from '../../../platform/http/handlers';
import { ownAbsences } from '../../setup/absences/queries';
import { listActiveTemplateScopes, readTemplateVersions } from '../../setup/templates/queries';
import { readFindingRows, toSiteFinding } from './findings';
import { readTaggedJobs, type JobRow } from './job-query';
import { hashValue, toFieldJob } from './jobs';

/** These jobs, with their templates and their sites' findings. */
async function expandJobs(context: Context, rows: JobRow[]): Promise<Omit<MyWork, 'absences'>> {
  const [templateScopes, findingRows] = await Promise.all([
    listActiveTemplateScopes(context.db),
    readFindingRows(context, listOpenSiteIds(rows)),
  ]);
  const jobs = rows.map((row) => {
    const template = row.report ? row.report.template : resolveTemplate(templateScopes, row);
    return toFieldJob(row, template, context.company.timeZone);
  });
  const pins = [...jobs, ...findingRows].flatMap(({ template }) => template ?? []);
  const templates = await readTemplateVersions(context.db, pins);
  return {
    jobs,
    templates: templates.filter((template) =>
      jobs.some((job) => isSameTemplateVersion(template, job.template)),
    ),
    findings: findingRows.map((row) =>
      toSiteFinding(row, templates.find((template) => isSameTemplateVersion(template, row.template))?.fields),
    ),
  };
}

export const myWorkHandlers: Handlers<typeof myWorkEndpoints> = {
  async getMyWork(context, { query }) {
    const today = dateIn(context.now, context.company.timeZone);
    const [jobs, absences] = await Promise.all([
      readTaggedJobs(context, today, splitTags(query.tag)),
      ownAbsences(context, addMonths(today, -12)),
    ]);
    const tag = hashValue(absences, TAG_LENGTH) + jobs.map((job) => job.tag).join('');
    const reply = { serverTime: context.now, today, tag };
    if (tag === query.tag) return { ...reply, work: null };

    const changedRows = jobs.flatMap(({ row }) => row ?? []);
    const visitIds = jobs.map(({ visitId }) => visitId);
    return { ...reply, work: { visitIds, absences, ...(await expandJobs(context, changedRows)) } };
  },
};
