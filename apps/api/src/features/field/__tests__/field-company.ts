import { addAssigned } from '@roundbook/test/support/dispatch';
import { jobFor } from '@roundbook/test/support/field';
import { addTechnician, createCatalogue } from '@roundbook/test/support/setup';

export const at = (time, day = '08') => new Date(`2027-03-${day}T${time}:00+01:00`).toISOString();

/** A new company at 07:00 on Monday 8 March, with one technician. */
export async function fieldCompany(server) {
  await server.setClock(at('07:00'));
  const admin = await server.newCompany();
  const catalogue = await createCatalogue(admin);
  const tom = await addTechnician(admin);
  return {
    admin,
    catalogue,
    tom,
    addJob: async (details = {}, technician = tom) =>
      jobFor(technician, await addAssigned(admin, catalogue, technician, details)),
    rows: (table, where = {}) => server.inCompanyOf(admin, ({ db }) => db.table(table).where(where)),
  };
}
