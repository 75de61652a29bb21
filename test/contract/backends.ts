import { randomUUID } from 'node:crypto';
import type { Api, Intervention } from '@roundbook/contract';
import type { TemplateField } from '@roundbook/domain';
import { FakeApi } from '../fake-api/fake-api';
import { addIntervention, assign, cancel } from '../support/dispatch';
import { apiAt, type Login } from '../support/people';
import type { TestServer } from '../support/server';
import { addTechnician, addTemplate, createCatalogue } from '../support/setup';

interface Caller {
  id: string;
  api: Api;
  login: Login;
}

/** A fresh company, and the means to arrange what the main endpoints cannot. */
export interface Backend {
  manager: Caller;
  apiWith(token?: string): Api;
  setClock(moment: string): Promise<void>;
  addTechnician(): Promise<Caller>;
  addTemplate(fields: TemplateField[]): Promise<unknown>;
  /** Planned, two kilometres from the depot, and pencilled in if a technician is given. */
  addIntervention(technician?: Caller): Promise<Intervention>;
  addApprovedAbsence(technician: Caller, date: string): Promise<unknown>;
  cancel(work: Intervention): Promise<unknown>;
}

export async function realBackend(server: TestServer): Promise<Backend> {
  const admin = await server.newCompany();
  const catalogue = await createCatalogue(admin);
  return {
    manager: admin,
    apiWith: (token) => apiAt(server.url, token),
    setClock: (moment) => server.setClock(moment),
    addTechnician: () => addTechnician(admin),
    addTemplate: (fields) => addTemplate(admin, { fields }),
    async addIntervention(technician) {
      const work = await addIntervention(admin, catalogue);
      return technician ? assign(admin, work, technician, { mode: 'pencil' }) : work;
    },
    addApprovedAbsence: ({ id }, date) =>
      admin.api.recordAbsence({ body: { userId: id, type: 'leave', start: date, end: date } }),
    cancel: (work) => cancel(admin, work),
  };
}

export async function fakeBackend(): Promise<Backend> {
  const fake = new FakeApi();
  function addCaller(role: 'admin' | 'technician'): Caller {
    const user = fake.addUser({ role });
    const { id, username, password } = user;
    return { id, api: fake.apiOf(user), login: { companyCode: fake.company.code, username, password } };
  }
  return {
    manager: addCaller('admin'),
    apiWith: (token) => fake.apiWith(() => token),
    setClock: async (moment) => void (fake.now = moment),
    addTechnician: async () => addCaller('technician'),
    addTemplate: async (fields) => fake.addTemplate({ fields }),
    addIntervention: async (technician) => ({
      ...fake.addIntervention({ technicianId: technician?.id ?? null }),
    }),
    addApprovedAbsence: async ({ id }, date) =>
      fake.absences.push({
        id: randomUUID(),
        userId: id,
        userName: '',
        type: 'leave',
        start: date,
        end: date,
        status: 'approved',
        createdAt: fake.now,
      }),
    cancel: async ({ id }) => fake.cancel(id),
  };
}
