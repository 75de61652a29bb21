import { addDispatcher, createCatalogue } from '@roundbook/test/support/setup';

/** A company with a catalogue, on Friday 19 March 2027. */
export async function openOffice(server) {
  await server.setClock('2027-03-19T09:00:00+01:00');
  const admin = await server.newCompany();
  const catalogue = await createCatalogue(admin);
  const dispatcher = await addDispatcher(admin);
  const { api } = dispatcher;
  const interventions = async () =>
    (await api.searchInterventions({ query: { limit: 200 } })).items.reverse();
  return { ...catalogue, admin, dispatcher, api, interventions };
}
