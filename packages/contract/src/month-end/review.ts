import {
  EMPLOYMENTS,
  FAILURE_REASONS,
  LIMITS,
  MANAGERS,
  REPORT_STATUSES,
  REVIEW_FLAGS,
  VISIT_OUTCOMES,
} from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, id, instant, money, pageOf, pageQuery, requiredText, version } from '../primitives';
import { reviewDecision } from './corrections';

/** `ready` is a submitted report with nothing in doubt; `attention` is everything else. */
export const REVIEW_VIEWS = ['all', 'ready', 'attention'] as const;
export type ReviewView = (typeof REVIEW_VIEWS)[number];

const reviewItem = z.object({
  visitId: id,
  interventionId: id,
  number: z.int(),
  clientName: z.string(),
  siteLabel: z.string(),
  serviceName: z.string(),
  technicianName: z.string(),
  travellingAt: instant.nullable(),
  endedAt: instant.nullable(),
  outcome: z.enum(VISIT_OUTCOMES).nullable(),
  flags: z.array(z.enum(REVIEW_FLAGS)),
  billable: money.nullable(),
  report: z
    .object({
      status: z.enum(REPORT_STATUSES),
      revision: version,
      sentBack: z.boolean(),
      pendingPhotos: z.int(),
    })
    .nullable(),
});
export type ReviewItem = z.output<typeof reviewItem>;

const timeEntry = z.object({
  id,
  interventionId: id,
  userId: id,
  workDate: z.iso.date(),
  slaMet: z.boolean().nullable(),
  travelMin: z.int(),
  workMin: z.int(),
  onsiteMin: z.int(),
  overtimeMin: z.int(),
  km: z.number().nullable(),
  kmEntered: z.boolean(),
  hourlyRate: money,
  overtimeRate: money,
  travelRatePerKm: money,
  employment: z.enum(EMPLOYMENTS),
  firm: z.string(),
  dailyHours: z.number(),
  subcontractRate: money.nullable(),
  billed: z.boolean().nullable(),
  labour: money,
  overtimePremium: money,
  travel: money,
  billable: money,
  subcontractCost: money,
});
export type TimeEntry = z.output<typeof timeEntry>;

const visitReview = reviewItem.extend({
  version,
  contractName: z.string(),
  siteAddress: z.string(),
  slaDueAt: instant,
  estimatedDurationMin: z.int(),
  onsiteAt: instant.nullable(),
  workingAt: instant.nullable(),
  failureReason: z.enum(FAILURE_REASONS).nullable(),
  failureNote: z.string(),
  failurePhotoId: id.nullable(),
  fromSiteLabel: z.string().nullable().describe('Where the billed leg starts; null for the base or depot'),
  overlaps: z.array(z.object({ visitId: id, number: z.int(), travellingAt: instant, endedAt: instant })),
  monthClosed: z.boolean(),
  entry: timeEntry.nullable(),
  decisions: z.array(reviewDecision),
});
export type VisitReview = z.output<typeof visitReview>;

const validationResult = z.object({
  visitId: id,
  result: z.enum(['validated', 'changed', 'photosPending', 'notSubmitted']),
});
export type ValidationResult = z.output<typeof validationResult>;

export const reportReturn = z.object({ revision: version, comment: requiredText(LIMITS.noteLength) });

export const reviewEndpoints = {
  listReviewQueue: endpoint({
    method: 'GET',
    path: '/review',
    summary: 'Submitted reports, and visits with something that could make a bill wrong, oldest first',
    roles: MANAGERS,
    query: pageQuery.extend({ view: z.enum(REVIEW_VIEWS).default('all') }),
    response: pageOf(reviewItem).extend({ counts: z.record(z.enum(REVIEW_VIEWS), z.int()) }),
    reads: ['billing', 'reports'],
  }),
  getVisitReview: endpoint({
    method: 'GET',
    path: '/visits/:id/review',
    summary: 'A visit’s times, time entry, flags and past corrections',
    roles: MANAGERS,
    params: byId,
    response: visitReview,
    reads: ['billing', 'reports', 'interventions'],
  }),
  validateReports: endpoint({
    method: 'POST',
    path: '/review/validations',
    summary: 'Validate the revisions that you read. Each report succeeds or fails by itself',
    roles: MANAGERS,
    body: z.object({
      reports: z
        .array(z.object({ visitId: id, revision: version }))
        .min(1)
        .max(LIMITS.batchSize),
    }),
    response: z.object({ results: z.array(validationResult) }),
    changes: ['reports'],
  }),
  sendReportBack: endpoint({
    method: 'POST',
    path: '/visits/:id/report/return',
    summary: 'Send a submitted report back to its technician with a comment',
    roles: MANAGERS,
    params: byId,
    body: reportReturn,
    changes: ['reports'],
  }),
};
