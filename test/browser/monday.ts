import type { Page } from '@playwright/test';
import type { Intervention } from '@roundbook/contract';
import { addIntervention } from '../support/dispatch';
import type { Person } from '../support/people';
import { addDispatcher, addTechnician, createCatalogue, type Catalogue } from '../support/setup';
import { test as base } from './fixtures';

export const MONDAY = '2027-03-08';
const BEFORE_THE_SHIFT = `${MONDAY}T07:00:00+01:00`;

interface Monday {
  admin: Person;
  tom: Person;
  catalogue: Catalogue;
  /** An hour's unassigned work at a site, which may start from 08:00 to 17:00. */
  plan(site: string, details?: Parameters<typeof addIntervention>[2]): Promise<Intervention>;
  /** A dispatcher's device, on the board. */
  open(device?: object): Promise<Page>;
}

/** Tests that begin early on a Monday, in a company with one technician and nothing planned. */
export const test = base.extend<{ monday: Monday }>({
  async monday({ server, openAs }, provide) {
    await server.setClock(BEFORE_THE_SHIFT);
    const admin = await server.newCompany();
    const catalogue = await createCatalogue(admin);
    await provide({
      admin,
      catalogue,
      tom: await addTechnician(admin),
      plan: (site, details) =>
        addIntervention(admin, catalogue, {
          siteId: catalogue.sites.find(({ label }) => label === site)?.id,
          plannedStart: `${MONDAY}T08:00:00+01:00`,
          plannedEnd: `${MONDAY}T17:00:00+01:00`,
          ...details,
        }),
      open: async (device) => openAs(await addDispatcher(admin), { now: BEFORE_THE_SHIFT, ...device }),
    });
  },
});
