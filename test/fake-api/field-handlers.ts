import { hash } from 'node:crypto';
import type { Absence, ApiReply, FieldJob, TemplatePin } from '@roundbook/contract';
import {
  acceptsStep,
  afterFailure,
  afterStep,
  correctTapTime,
  endedByTechnician,
  lastStepAt,
  reportPhotoIds,
  reportProblems,
  reportStatusOn,
  resolveTemplate,
  tidyReport,
  withdrawalOf,
  type ReportContent,
} from '@roundbook/domain';
import type { FakeHandlers } from './handlers';
import { found, Refusal, type FakeUser, type FakeVisit, type World } from './world';

function ownVisit({ visits }: World, actor: FakeUser, visitId: string): FakeVisit {
  return found(visits.find((visit) => visit.visitId === visitId && visit.technicianId === actor.id));
}

function jobOf(world: World, visit: FakeVisit): FieldJob {
  const work = world.intervention(visit.interventionId);
  const { report } = visit;
  return {
    ...work,
    ...world.placement(work, visit.technicianId),
    ...visit,
    site: { ...work, id: work.siteId, label: work.siteLabel },
    skillNames: [],
    briefTag: 'first',
    mark: visit.opened || visit.travellingAt || visit.outcome ? null : 'new',
    template: report ? visit.template : resolveTemplate(world.templates, work),
    report: report && {
      ...report,
      pendingPhotoIds: reportPhotoIds(report.content).filter((id) => !world.files.has(id)),
    },
  };
}

const revisions = new WeakMap<FakeVisit, number>();

function storeReport(
  world: World,
  {
    actor,
    body,
  }: { actor: FakeUser; body: { visitId: string; template: TemplatePin | null; content: ReportContent } },
  wanted: 'draft' | 'submitted',
): Omit<ApiReply<'submitReport'>, 'operationId'> {
  const { visitId, template, content } = body;
  const visit = ownVisit(world, actor, visitId);
  const fields =
    world.templates.find(({ id, version }) => id === template?.id && version === template.version)?.fields ??
    [];
  const status = reportStatusOn(visit, wanted);
  const fieldPaths =
    status === 'draft'
      ? []
      : reportProblems(fields, content).map(({ path }) => ['content', ...path].join('.'));
  if (fieldPaths.length > 0) throw new Refusal('invalidInput', { fieldPaths });
  if (visit.report?.status === 'validated') throw new Refusal('reportLocked');

  const revision = (revisions.get(visit) ?? 0) + 1;
  revisions.set(visit, revision);
  visit.template = template;
  visit.report = { status, content: tidyReport(fields, content), pendingPhotoIds: [], returnComment: null };
  return { status, revision, withdrawn: withdrawalOf(visit) };
}

export const fieldHandlers: FakeHandlers = {
  getMyWork(world, { actor, query }) {
    const work = {
      jobs: world.visits
        .filter(({ technicianId }) => technicianId === actor.id)
        .map((visit) => jobOf(world, visit))
        .sort((a, b) => a.scheduledStart.localeCompare(b.scheduledStart)),
      templates: world.templates,
      findings: actor.employment === 'employee' ? world.findings : [],
      absences: world.absences.filter(({ userId }) => userId === actor.id),
    };
    const tag = hash('sha256', JSON.stringify(work));
    const changes = tag === query.tag ? null : { ...work, visitIds: work.jobs.map(({ visitId }) => visitId) };
    return { serverTime: world.now, today: world.today, tag, work: changes };
  },

  postStatusEvent(world, { actor, body }) {
    const visit = ownVisit(world, actor, body.visitId);
    if (!acceptsStep(visit, body.status))
      throw new Refusal(endedByTechnician(visit) ? 'visitAlreadyEnded' : 'statusOutOfOrder');
    const { at } = correctTapTime(body, { previous: lastStepAt(visit), now: world.now });
    const withdrawn = withdrawalOf(Object.assign(visit, afterStep(visit, body.status, at)));
    if (!withdrawn) world.change(visit.interventionId, { status: visit.status, doneAt: visit.endedAt });
    return { at, withdrawn };
  },

  failVisit(world, { actor, body }) {
    const { reason, note } = body.failure;
    const visit = ownVisit(world, actor, body.visitId);
    if (endedByTechnician(visit)) throw new Refusal('visitAlreadyEnded');
    const { at } = correctTapTime(body, { previous: lastStepAt(visit), now: world.now });
    const withdrawn = withdrawalOf(Object.assign(visit, afterFailure(visit, reason, at)));
    const unassigned = {
      technicianId: null,
      technicianName: null,
      scheduledDate: null,
      scheduledStart: null,
    };
    if (!withdrawn)
      world.change(visit.interventionId, {
        ...unassigned,
        status: 'planned',
        returnReason: reason,
        returnNote: note,
      });
    return { at, withdrawn };
  },

  attachPosition: (world, { actor, body }) => ownVisit(world, actor, body.visitId),
  markVisitOpened: (world, { actor, body }) =>
    Object.assign(ownVisit(world, actor, body.visitId), { opened: true }),
  saveReportDraft: (world, request) => storeReport(world, request, 'draft'),
  submitReport: (world, request) => storeReport(world, request, 'submitted'),

  uploadPhoto({ files }, { actor, params, file }) {
    if (!files.has(params.id)) files.set(params.id, { bytes: file, uploadedBy: actor.id });
    return params;
  },

  getFile({ files }, { actor, params }) {
    const { bytes, uploadedBy } = found(files.get(params.id));
    if (actor.role === 'technician' && uploadedBy !== actor.id) throw new Refusal('notFound');
    return { bytes, contentType: 'image/jpeg', filename: null };
  },

  requestAbsence({ absences, now }, { actor, body: { operationId: id, ...dates } }) {
    const absence: Absence = {
      ...dates,
      id,
      userId: actor.id,
      userName: actor.displayName,
      status: 'requested',
      createdAt: now,
    };
    absences.push(absence);
    return { absence };
  },

  withdrawAbsence({ absences }, { actor, params }) {
    const absence = found(absences.find(({ id, userId }) => id === params.id && userId === actor.id));
    absences.splice(absences.indexOf(absence), 1);
  },
};
