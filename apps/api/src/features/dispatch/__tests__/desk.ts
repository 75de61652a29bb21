import { atTime } from '@roundbook/domain';
import { addIntervention } from '@roundbook/test/support/dispatch';
import { addDispatcher, addTechnician, createCatalogue } from '@roundbook/test/support/setup';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';

export const at = (time, date = MONDAY) => atTime(date, time, 'Europe/Paris');
export const between = (from, to, date = MONDAY) => ({
  plannedStart: at(from, date),
  plannedEnd: at(to, date),
});
export const WITHOUT_OVERRIDE = { overrides: [] };

/** A new company at 07:00 on Monday, with a dispatcher and two technicians. */
export async function openDesk(server) {
  await server.setClock(at('07:00'));
  const admin = await server.newCompany();
  const [catalogue, dispatcher, tom, una] = await Promise.all([
    createCatalogue(admin),
    addDispatcher(admin),
    addTechnician(admin),
    addTechnician(admin, { displayName: 'Una Berg' }),
  ]);
  const { api } = dispatcher;
  const [bakery, school, clinic] = catalogue.sites.map(({ id }) => ({ siteId: id }));
  return {
    admin,
    dispatcher,
    api,
    catalogue,
    tom,
    una,
    bakery,
    school,
    clinic,
    add: (details = {}) =>
      addIntervention(dispatcher, catalogue, { ...between('08:00', '18:00'), ...details }),
    read: ({ id }) => api.getIntervention({ params: { id } }),
    edit: (work, changes) =>
      api.updateIntervention({ params: { id: work.id }, body: { ...work, status: 'planned', ...changes } }),
    roundOf: ({ id }, date = MONDAY) => api.getRound({ params: { technicianId: id, date } }),
    addSkill: async (name) => (await admin.api.createSkill({ body: { name } })).id,
    /** Approved when a manager records it, and requested when a dispatcher does. */
    recordAbsence: (by, { id }, date = MONDAY) =>
      by.api.recordAbsence({ body: { userId: id, type: 'sick', start: date, end: date } }),
    messagesTo: ({ id }) =>
      server.notifications.filter(({ userId }) => userId === id).map(({ message }) => message),
  };
}
