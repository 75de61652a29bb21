import { MANAGERS, OFFICE } from '@roundbook/domain';
import { z } from 'zod';
import { sessionCompany } from '../access';
import { endpoint } from '../endpoint';
import { currency, position, requiredText, timeZone, version } from '../primitives';
import { typedPosition } from './typed-position';

const companySettings = sessionCompany.extend({ depot: position.nullable(), version });
export type CompanySettings = z.output<typeof companySettings>;

export const companyInput = z.object({ name: requiredText(), timeZone, currency, depot: typedPosition });

/** How many current records of each kind the company has. */
const setupProgress = z.object({
  company: companySettings,
  hasInterventions: z.boolean(),
  skills: z.int(),
  services: z.int(),
  clients: z.int(),
  contracts: z.int(),
  sites: z.int(),
  sitesWithoutPosition: z.int(),
  templates: z.int(),
  technicians: z.int(),
  users: z.int(),
  requestedAbsences: z.int(),
});
export type SetupProgress = z.output<typeof setupProgress>;

export const companyEndpoints = {
  getCompany: endpoint({
    method: 'GET',
    path: '/company',
    summary: 'The company’s settings',
    roles: OFFICE,
    response: companySettings,
    reads: ['company'],
  }),
  updateCompany: endpoint({
    method: 'PUT',
    path: '/company',
    summary: 'Change the company’s settings',
    roles: MANAGERS,
    body: companyInput.extend({ version }),
    response: companySettings,
    changes: ['company'],
  }),
  getSetupProgress: endpoint({
    method: 'GET',
    path: '/company/progress',
    summary: 'How far the company’s configuration has got',
    roles: MANAGERS,
    response: setupProgress,
    reads: [
      'company',
      'skills',
      'services',
      'clients',
      'contracts',
      'sites',
      'templates',
      'users',
      'absences',
    ],
  }),
};
