import { assembleCast } from '../endpoints/cast';
import { addAssigned } from '../support/dispatch';
import { driveVisit, SIGNATURE, submitReport, uploadPhoto } from '../support/field';
import type { TestServer } from '../support/server';

/** One finished visit with its report, photo and signature, one job still to do, and an absence. */
export async function fillSmallCompany(server: TestServer): Promise<void> {
  await server.setClock('2027-01-05T08:00:00+01:00');
  const { admin, technician, catalogue } = await assembleCast(await server.newCompany());
  const work = await addAssigned(admin, catalogue, technician);
  await driveVisit(server, technician, work, { travelMin: 30, workMin: 65 });
  await submitReport(technician, work, {
    values: { summary: 'Fusible remplacé' },
    photos: { photos: [await uploadPhoto(technician)] },
    signatures: { signature: SIGNATURE },
  });
  await addAssigned(admin, catalogue, technician, { siteId: catalogue.sites[1].id });
  await admin.api.recordAbsence({
    body: { userId: technician.id, type: 'leave', start: '2027-01-11', end: '2027-01-12' },
  });
}
