import type { ApiRequest } from '@roundbook/contract';
import type { SkillName } from './catalogue';

type Profile = Omit<ApiRequest<'createUser'>['body'], 'role'> & { skills: SkillName[] };

const VOLTLINE = { employment: 'subcontractor', firm: 'Voltline', subcontractRate: '38.00' } as const;

export const OFFICE_STAFF = { manager: 'Margot Ellis', dispatcher: 'Dominic Rey' } as const;

export const CREW: Profile[] = [
  { username: 'technician', displayName: 'Alex Marchand', skills: ['Electrical', 'Refrigeration'] },
  { username: 'subcontractor', displayName: 'Sofia Duarte', skills: ['Electrical', 'Fibre'], ...VOLTLINE },
  { username: 'bilal', displayName: 'Bilal Haddad', skills: ['Fibre', 'Work at height'] },
  {
    username: 'camille',
    displayName: 'Camille Roux',
    skills: ['Fire safety', 'Electrical'],
    shiftStart: '07:30',
  },
  { username: 'daniel', displayName: 'Daniel Osei', skills: ['Refrigeration'] },
  { username: 'elena', displayName: 'Elena Kovač', skills: ['Electrical', 'Work at height'] },
  { username: 'hugo', displayName: 'Hugo Lefèvre', skills: ['Fibre', 'Electrical'] },
  { username: 'ines', displayName: 'Inès Benali', skills: ['Fire safety'], dailyHours: 6 },
  {
    username: 'jonas',
    displayName: 'Jonas Weber',
    skills: ['Refrigeration', 'Electrical'],
    shiftStart: '07:00',
  },
  { username: 'mei', displayName: 'Mei Tanaka', skills: ['Fibre', 'Fire safety'] },
  { username: 'oscar', displayName: 'Oscar Lindqvist', skills: ['Electrical'], ...VOLTLINE },
  {
    username: 'priya',
    displayName: 'Priya Nair',
    skills: ['Refrigeration'],
    employment: 'subcontractor',
    firm: 'Nair Cooling',
    subcontractRate: '42.50',
  },
];
