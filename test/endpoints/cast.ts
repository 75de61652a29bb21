import type { Template } from '@roundbook/contract';
import { dateIn, type LocalDate, type Role } from '@roundbook/domain';
import type { Person } from '../support/people';
import {
  addDispatcher,
  addManager,
  addSubcontractor,
  addTemplate,
  createCatalogue,
  field,
  type Catalogue,
} from '../support/setup';

/** A configured company, with someone signed in for each role. */
export interface Cast extends Record<Role, Person> {
  catalogue: Catalogue;
  template: Template;
  today: LocalDate;
}

export async function assembleCast(admin: Person): Promise<Cast> {
  const catalogue = await createCatalogue(admin);
  const fields = [field('summary'), field('photos', 'photo'), field('signature', 'signature')];
  return {
    admin,
    manager: await addManager(admin),
    dispatcher: await addDispatcher(admin),
    technician: await addSubcontractor(admin),
    catalogue,
    template: await addTemplate(admin, { clientId: catalogue.client.id, fields }),
    today: dateIn((await admin.api.getHealth()).time, admin.company.timeZone),
  };
}

/** The same company with a technician who has no work or absences yet. */
export async function withNewTechnician(cast: Cast): Promise<Cast> {
  return { ...cast, technician: await addSubcontractor(cast.admin) };
}
