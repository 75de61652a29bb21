import type { DownloadedFile, Intervention } from '@roundbook/contract';
import { atTime, type Instant } from '@roundbook/domain';
import { parse } from 'csv-parse/sync';
import { addAssigned } from './dispatch';
import { driveVisit } from './field';
import type { Person } from './people';
import type { TestServer } from './server';
import { addTechnician, createCatalogue, type Catalogue } from './setup';

export const MARCH = { from: '2027-03-01', to: '2027-03-31' };
export const APRIL = { from: '2027-04-01', to: '2027-04-30' };

/** A moment of 2027 on the company's clock, such as `03-15 08:00`. */
export function paris(dayAndTime: string): Instant {
  const [day, time] = dayAndTime.split(' ');
  return atTime(`2027-${day}`, time, 'Europe/Paris');
}

type Job = NonNullable<Parameters<typeof driveVisit>[3]> & {
  by?: Person;
  /** When the intervention was created, which sets its deadline. By default, at Start travel. */
  created?: string;
  details?: Parameters<typeof addAssigned>[3];
};

interface Books {
  admin: Person;
  technician: Person;
  catalogue: Catalogue;
  /** Creates, assigns and carries out an intervention. The server's clock is left at its last step. */
  work(start: string, job?: Job): Promise<Intervention & { visitId: string }>;
}

/** A company in Paris on 1 March 2027, ready to bill. */
export async function openBooks(server: TestServer): Promise<Books> {
  await server.setClock(paris('03-01 06:00'));
  const admin = await server.newCompany();
  const catalogue = await createCatalogue(admin);
  const technician = await addTechnician(admin);
  return {
    admin,
    technician,
    catalogue,
    async work(start, { by = technician, created = start, details, ...plan } = {}) {
      await server.setClock(paris(created));
      const estimatedDurationMin = plan.workMin || 60;
      const intervention = await addAssigned(admin, catalogue, by, {
        plannedStart: paris(start),
        estimatedDurationMin,
        ...details,
      });
      return {
        ...intervention,
        ...(await driveVisit(server, by, intervention, { ...plan, start: paris(start) })),
      };
    },
  };
}

export function readCsv({ bytes }: Pick<DownloadedFile, 'bytes'>, delimiter = ','): Record<string, string>[] {
  return parse(Buffer.from(bytes), { bom: true, columns: true, delimiter });
}

/** The version that a correction or a decision about the visit must carry. */
export async function getReviewVersion({ api }: Person, visitId: string): Promise<number> {
  return (await api.getVisitReview({ params: { id: visitId } })).version;
}
