import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Intervention, VisitReport } from '@roundbook/contract';
import { addAssigned } from '../../support/dispatch';
import { jobFor } from '../../support/field';
import type { Person } from '../../support/people';
import { addTechnician, createCatalogue, type Catalogue } from '../../support/setup';
import { test as base, PHONE } from '../fixtures';

/** A Monday, 08:00 in Paris. */
export const MORNING = '2027-01-11T07:00:00.000Z';

type AssignedWork = Intervention & { visitId: string };

interface FieldDay {
  admin: Person;
  tom: Person;
  catalogue: Catalogue;
  /** To Tom, at the bakery and from now, unless told otherwise. */
  assign(details?: Parameters<typeof addAssigned>[3]): Promise<AssignedWork>;
  openPhone(options?: BrowserContextOptions & { now?: string }): Promise<Page>;
  reportOf(work: AssignedWork): Promise<VisitReport | null>;
}

export const test = base.extend<{ day: FieldDay }>({
  async day({ server, openAs }, provide) {
    await server.setClock(MORNING);
    const admin = await server.newCompany();
    const catalogue = await createCatalogue(admin);
    const tom = await addTechnician(admin);
    await provide({
      admin,
      tom,
      catalogue,
      async assign(details) {
        const work = await addAssigned(admin, catalogue, tom, details);
        return { ...work, visitId: (await jobFor(tom, work)).visitId };
      },
      openPhone: (options) => openAs(tom, { ...PHONE, now: MORNING, ...options }),
      reportOf: async ({ visitId }) => (await admin.api.getVisitReport({ params: { id: visitId } })).report,
    });
  },
});
