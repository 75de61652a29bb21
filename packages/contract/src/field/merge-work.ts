import { unique } from '@roundbook/domain';
import type { FieldJob, MyWork, WorkChanges } from './my-work';
import { isSameTemplateVersion } from './reports';

const NO_WORK: MyWork = { jobs: [], templates: [], findings: [], absences: [] };

/** The sites whose findings go with these jobs. */
export function listOpenSiteIds(jobs: readonly Pick<FieldJob, 'outcome' | 'site'>[]): string[] {
  return unique(jobs.filter(({ outcome }) => !outcome).map(({ site }) => site.id));
}

/** Applies a reply to the work whose tag was sent for it, and drops whatever no job needs any more. */
export function mergeWork(held: MyWork = NO_WORK, changes: WorkChanges): MyWork {
  const jobsByVisitId = new Map([...held.jobs, ...changes.jobs].map((job) => [job.visitId, job]));
  const jobs = changes.visitIds.map((visitId) => jobsByVisitId.get(visitId)!);

  const keptTemplates = held.templates
    .filter((template) => jobs.some((job) => isSameTemplateVersion(template, job.template)))
    .filter((template) => !changes.templates.some((resent) => isSameTemplateVersion(template, resent)));

  const openSiteIds = listOpenSiteIds(jobs);
  const resentSiteIds = listOpenSiteIds(changes.jobs);
  const keptFindings = held.findings.filter(
    ({ siteId }) => openSiteIds.includes(siteId) && !resentSiteIds.includes(siteId),
  );

  return {
    jobs,
    templates: [...keptTemplates, ...changes.templates],
    findings: [...keptFindings, ...changes.findings],
    absences: changes.absences,
  };
}
