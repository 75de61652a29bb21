import {
  FAILURE_REASONS,
  REPORT_STATUSES,
  TECHNICIANS,
  VISIT_OUTCOMES,
  VISIT_STATUSES,
} from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, instant, localDate, position } from '../primitives';
import { absence } from '../setup/absences';
import { knownTags } from '../tags';
import { reportContent } from './report-content';
import { pinnedTemplate, reportValue, templatePin } from './reports';

const jobReport = z.object({
  status: z.enum(REPORT_STATUSES),
  content: reportContent,
  /** Photos that the report names and the server has yet to receive. */
  pendingPhotoIds: z.array(id),
  /** Set while a manager has sent the report back. */
  returnComment: z.string().nullable(),
});

/** What an earlier visit to a site found. */
const siteFinding = z.object({
  visitId: id,
  siteId: id,
  endedAt: instant,
  technicianName: z.string(),
  serviceName: z.string(),
  failureReason: z.enum(FAILURE_REASONS).nullable(),
  notes: z.string(),
  answers: z.array(z.object({ label: z.string(), value: reportValue })),
});
export type SiteFinding = z.output<typeof siteFinding>;

/** One visit, with all that its technician needs to know of the intervention. */
const fieldJob = z.object({
  visitId: id,
  interventionId: id,
  number: z.int(),
  reference: z.string(),
  clientName: z.string(),
  contractName: z.string(),
  serviceName: z.string(),
  skillNames: z.array(z.string()),
  instructions: z.string(),
  site: z.object({
    id,
    label: z.string(),
    address: z.string(),
    position: position.nullable(),
    contactName: z.string(),
    contactPhone: z.string(),
    accessNotes: z.string(),
  }),
  createdAt: instant,
  slaDueAt: instant,
  plannedStart: instant,
  plannedEnd: instant,
  scheduledDate: localDate,
  scheduledStart: instant,
  estimatedDurationMin: z.int(),
  travelMinEst: z.int(),
  travelKmEst: z.number(),
  status: z.enum(VISIT_STATUSES),
  outcome: z.enum(VISIT_OUTCOMES).nullable(),
  failureReason: z.enum(FAILURE_REASONS).nullable(),
  assignedAt: instant,
  travellingAt: instant.nullable(),
  onsiteAt: instant.nullable(),
  workingAt: instant.nullable(),
  endedAt: instant.nullable(),
  /** Changes with anything that the technician should read again. */
  briefTag: z.string(),
  mark: z.enum(['new', 'changed']).nullable(),
  /** The report's own version once there is a report; until then the one that resolves today. */
  template: templatePin.nullable(),
  report: jobReport.nullable(),
});
export type FieldJob = z.output<typeof fieldJob>;

export const myWork = z.object({
  /** In order of scheduled start. */
  jobs: z.array(fieldJob),
  templates: z.array(pinnedTemplate),
  /** For the sites of open jobs, each site's latest first. Subcontractors get none. */
  findings: z.array(siteFinding),
  absences: z.array(absence.omit({ userId: true, userName: true })),
});
export type MyWork = z.output<typeof myWork>;

/** The jobs that the caller's tag does not cover, with their templates and findings, and every absence. */
const workChanges = myWork.extend({
  visitIds: z.array(id).describe('Every job, changed or not, in order of scheduled start'),
});
export type WorkChanges = z.output<typeof workChanges>;

export const myWorkEndpoints = {
  getMyWork: endpoint({
    method: 'GET',
    path: '/field/work',
    summary: 'Your work for today and the next seven days, anything unfinished, and your absences',
    roles: TECHNICIANS,
    query: z.object({
      tag: knownTags.describe('An earlier reply’s, to get only the jobs that changed since'),
    }),
    response: z.object({
      serverTime: instant,
      today: localDate,
      tag: z.string(),
      work: workChanges.nullable().describe('Null when the `tag` that you sent is still current'),
    }),
    reads: ['interventions', 'reports', 'absences', 'templates', 'sites'],
  }),
};
