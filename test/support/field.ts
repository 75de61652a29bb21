import { randomUUID } from 'node:crypto';
import type { ApiReply, ApiRequest, FieldJob } from '@roundbook/contract';
import {
  addMinutes,
  FIELD_STEPS,
  toInstant,
  VISIT_STATUSES,
  type FieldStep,
  type ReportContent,
  type Signature,
} from '@roundbook/domain';
import sharp from 'sharp';
import type { Person } from './people';
import type { TestServer } from './server';

type Caller = Pick<Person, 'api'>;

/** An intervention, or one visit to it. */
type Work = { id: string } | { visitId: string };

export const SIGNATURE: Signature = {
  signerName: 'Claire Martin',
  path: 'M60 160Q120 20 180 140Q240 220 320 90L520 130',
};

/** The technician's latest visit to it, as their phone gets it. */
export async function jobFor({ api }: Caller, work: Work): Promise<FieldJob> {
  const snapshot = await api.getMyWork({ query: {} });
  const jobs = snapshot.work!.jobs.filter((job) =>
    'id' in work ? job.interventionId === work.id : job.visitId === work.visitId,
  );
  const job = jobs.find(({ outcome }) => !outcome) ?? jobs.at(-1);
  if (!job) throw new Error('That work is not on this technician’s phone');
  return job;
}

async function operationOn(
  technician: Caller,
  work: Work,
): Promise<{ operationId: string; visitId: string }> {
  const { visitId } = 'id' in work ? await jobFor(technician, work) : work;
  return { operationId: randomUUID(), visitId };
}

async function serverTime({ api }: Caller): Promise<string> {
  return (await api.getHealth()).time;
}

/** One tap, made at the server's present time unless `at` says otherwise. */
export async function tap(
  technician: Caller,
  work: Work,
  status: FieldStep,
  details: Partial<ApiRequest<'postStatusEvent'>['body']> = {},
): Promise<ApiReply<'postStatusEvent'>> {
  const at = details.at ?? (await serverTime(technician));
  return technician.api.postStatusEvent({
    body: { ...(await operationOn(technician, work)), status, ...details, at },
  });
}

export async function cantComplete(
  technician: Caller,
  work: Work,
  { at, ...failure }: Partial<ApiRequest<'failVisit'>['body']['failure']> & { at?: string } = {},
): Promise<ApiReply<'failVisit'>> {
  const operation = await operationOn(technician, work);
  return technician.api.failVisit({
    body: {
      ...operation,
      at: at ?? (await serverTime(technician)),
      failure: { reason: 'customerAbsent', ...failure },
    },
  });
}

interface VisitPlan {
  /** When travel starts: by default, the server's present time. */
  start?: string;
  travelMin?: number;
  waitMin?: number;
  workMin?: number;
  until?: FieldStep;
}

/** Takes a visit through its remaining steps, first moving the server's clock on to the last if need be. */
export async function driveVisit(
  server: Pick<TestServer, 'setClock'>,
  technician: Caller,
  work: Work,
  { start, travelMin = 30, waitMin = 0, workMin = 60, until = 'done' }: VisitPlan = {},
): Promise<{ visitId: string }> {
  const now = await serverTime(technician);
  const minutes = {
    travelling: 0,
    onsite: travelMin,
    working: travelMin + waitMin,
    done: travelMin + waitMin + workMin,
  };
  const timeOf = (step: FieldStep): string => addMinutes(toInstant(start ?? now), minutes[step]);
  if (timeOf(until) > now) await server.setClock(timeOf(until));
  const { visitId, status } = await jobFor(technician, work);
  for (const step of FIELD_STEPS.slice(VISIT_STATUSES.indexOf(status), FIELD_STEPS.indexOf(until) + 1))
    await tap(technician, { visitId }, step, { at: timeOf(step) });
  return { visitId };
}

export function photoBytes(colour = 'steelblue'): Promise<Buffer> {
  return sharp({ create: { width: 64, height: 48, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

export async function uploadPhoto({ api }: Caller, id: string = randomUUID()): Promise<string> {
  return (await api.uploadPhoto({ params: { id }, file: await photoBytes() })).id;
}

export function reportWith(content: Partial<ReportContent> = {}): ReportContent {
  return { values: {}, photos: {}, signatures: {}, notes: 'All in order', ...content };
}

/** On the template that the phone would use. A photo id that was never uploaded stays pending. */
export async function submitReport(
  technician: Caller,
  work: Work,
  content: Partial<ReportContent> = {},
): Promise<ApiReply<'submitReport'>> {
  const { visitId, template } = await jobFor(technician, work);
  return technician.api.submitReport({
    body: { operationId: randomUUID(), visitId, template, content: reportWith(content) },
  });
}
