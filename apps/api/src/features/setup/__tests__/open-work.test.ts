import { randomUUID } from 'node:crypto';
import { addAssigned, unassign } from '@roundbook/test/support/dispatch';
import { driveVisit } from '@roundbook/test/support/field';
import { PLACES } from '@roundbook/test/support/roads';
import { addTechnician, changeTechnician, createCatalogue, setDepot } from '@roundbook/test/support/setup';
import { suiteServer } from '@roundbook/test/support/suite-server';

const server = suiteServer();
let admin, site, technician, work;
beforeEach(async () => {
  await server.setClock('2027-03-01T07:00:00Z');
  admin = await server.newCompany();
  const catalogue = await createCatalogue(admin);
  site = catalogue.sites[0];
  technician = await addTechnician(admin);
  work = await addAssigned(admin, catalogue, technician);
});

async function moveSite(position) {
  return admin.api.updateSite({
    params: site,
    body: { ...(await admin.api.getSite({ params: site })), ...position },
  });
}

const stored = (table) => server.inCompanyOf(admin, ({ db }) => db.table(table).first());

describe('configuration that open work depends on', () => {
  it('estimates the round again when the site, the depot or the base moves', async () => {
    const estimatedKm = async () => (await stored('interventions')).travelKmEst;
    expect(await estimatedKm()).toBe(2);
    await moveSite(PLACES.school);
    expect(await estimatedKm()).toBe(5);
    await setDepot(admin, PLACES.bakery);
    expect(await estimatedKm()).toBe(3);
    await changeTechnician(admin, technician.id, { base: PLACES.clinic });
    expect(await estimatedKm()).toBe(5);
  });

  it('offers where the technician arrived for a site with no position, and then bills the distance', async () => {
    expect(await moveSite({ lat: null, lng: null })).toMatchObject({ arrival: null });
    const visit = await driveVisit(server, technician, work);
    for (const [status, position] of Object.entries({ onsite: PLACES.bakery, done: PLACES.farm })) {
      await technician.api.attachPosition({
        body: { operationId: randomUUID(), ...visit, status, position },
      });
    }
    expect(await stored('time_entries')).toMatchObject({ km: null, billable: '60.00' });

    const { arrival } = await admin.api.getSite({ params: site });
    expect(arrival).toMatchObject({ ...PLACES.bakery, technicianName: 'Tom Leroy' });
    expect(await moveSite(arrival)).toMatchObject({ ...PLACES.bakery, arrival: null });
    expect(await stored('time_entries')).toMatchObject({ km: 2, billable: '61.00', flags: [] });
  });

  it('shows a technician’s open work and last sync, and keeps their role while they have any', async () => {
    expect(await admin.api.getUser({ params: technician })).toMatchObject({
      lastSyncAt: '2027-03-01T07:00:00.000Z',
      openWork: { total: 1, items: [{ id: work.id, siteLabel: 'Bakery' }] },
    });
    const body = { ...technician, role: 'dispatcher', version: 1 };
    await expect(admin.api.updateUser({ params: technician, body })).rejects.toMatchObject({
      code: 'technicianHasOpenWork',
    });
  });

  it('keeps the time zone while work is scheduled by its days', async () => {
    const body = { ...(await admin.api.getCompany()), timeZone: 'america/new_york' };
    await expect(admin.api.updateCompany({ body })).rejects.toMatchObject({ fields: [{ path: 'timeZone' }] });
    await unassign(admin, work);
    expect(await admin.api.updateCompany({ body })).toMatchObject({ timeZone: 'America/New_York' });
  });
});
