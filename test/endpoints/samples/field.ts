import { randomUUID } from 'node:crypto';
import type { fieldEndpoints } from '@roundbook/contract';
import { FIELD_STEPS } from '@roundbook/domain';
import { jobFor, photoBytes, reportWith, SIGNATURE, tap, uploadPhoto } from '../../support/field';
import { PLACES } from '../../support/roads';
import type { Cast } from '../cast';
import { assigned } from './dispatch';
import { on, type Samples } from './sample';

async function onNewVisit(cast: Cast) {
  return {
    operationId: randomUUID(),
    visitId: (await jobFor(cast.technician, await assigned(cast))).visitId,
  };
}

export async function onStartedVisit(cast: Cast): Promise<{ operationId: string; visitId: string }> {
  const operation = await onNewVisit(cast);
  await tap(cast.technician, operation, 'travelling');
  return operation;
}

async function justNow({ admin }: Cast) {
  return { at: (await admin.api.getHealth()).time };
}

async function setOff(cast: Cast) {
  return { body: { ...(await onNewVisit(cast)), ...(await justNow(cast)), status: 'travelling' as const } };
}

async function report(cast: Cast) {
  const photos = { photos: [await uploadPhoto(cast.technician)] };
  const content = reportWith({ values: { summary: 'Mended' }, photos, signatures: { signature: SIGNATURE } });
  return { body: { ...(await onNewVisit(cast)), template: { id: cast.template.id, version: 1 }, content } };
}

/** Finished, with its report submitted. */
export async function reportedVisit(cast: Cast): Promise<{ id: string; photoId: string }> {
  const { body } = await report(cast);
  for (const step of FIELD_STEPS) await tap(cast.technician, body, step);
  await cast.technician.api.submitReport({ body });
  return { id: body.visitId, photoId: body.content.photos.photos[0] };
}

export const fieldSamples: Samples<typeof fieldEndpoints> = {
  getMyWork: (cast) => reportedVisit(cast).then(() => ({ query: {} })),
  postStatusEvent: setOff,
  sendBacklog: async (cast) => ({
    body: { calls: [{ endpoint: 'postStatusEvent', ...(await setOff(cast)) }] },
  }),
  failVisit: async (cast) => ({
    body: {
      ...(await onStartedVisit(cast)),
      ...(await justNow(cast)),
      failure: { reason: 'noAccess', note: 'Locked', photoId: await uploadPhoto(cast.technician) },
    },
  }),
  attachPosition: async (cast) => ({
    body: { ...(await onStartedVisit(cast)), status: 'travelling', position: PLACES.depot },
  }),
  markVisitOpened: async (cast) => ({ body: { ...(await onNewVisit(cast)), briefTag: 'seen' } }),
  saveReportDraft: report,
  submitReport: report,
  getVisitReport: on(reportedVisit),
  uploadPhoto: async () => ({ params: { id: randomUUID() }, file: await photoBytes() }),
  getFile: on(async (cast) => ({ id: (await reportedVisit(cast)).photoId })),
};
