export const SKILLS = ['Electrical', 'Fibre', 'Refrigeration', 'Fire safety', 'Work at height'] as const;
export type SkillName = (typeof SKILLS)[number];

export const SERVICES = {
  'Electrical repair': {
    minutes: 90,
    skills: ['Electrical'],
    brief: 'A breaker trips when the stockroom lights come on.',
  },
  'Fibre installation': {
    minutes: 120,
    skills: ['Fibre'],
    brief: 'Bring the line to the back-office rack and test it.',
  },
  'Cold room service': {
    minutes: 90,
    skills: ['Refrigeration'],
    brief: 'The temperature drifts above 6 °C overnight.',
  },
  'Fire alarm test': {
    minutes: 60,
    skills: ['Fire safety'],
    brief: 'Warn reception before sounding the alarm.',
  },
  'Rooftop aerial repair': {
    minutes: 105,
    skills: ['Electrical', 'Work at height'],
    brief: 'The signal has been poor since the storm.',
  },
  'Routine inspection': { minutes: 45, skills: [], brief: '' },
  'Terminal swap': { minutes: 30, skills: [], brief: 'Bring the old terminal back to the depot.' },
} satisfies Record<string, { minutes: number; skills: SkillName[]; brief: string }>;
export type ServiceName = keyof typeof SERVICES;

function terms(slaHours: number, hourlyRate: string, overtimeRate: string, travelRatePerKm: string) {
  return { slaHours, hourlyRate, overtimeRate, travelRatePerKm };
}

export const CLIENTS = [
  {
    name: 'Greenbasket Markets',
    billingRef: 'GBM-4471',
    premises: 'store',
    contracts: {
      'Store maintenance': terms(48, '58.00', '84.00', '0.52'),
      'Priority call-outs': terms(24, '76.00', '110.00', '0.60'),
    },
  },
  {
    name: 'Lumen Telecom',
    billingRef: 'PO 880213',
    premises: 'exchange',
    contracts: { 'Network care': terms(72, '64.50', '92.00', '0.48') },
  },
  {
    name: 'Riverside Health',
    billingRef: 'RH-FAC-09',
    premises: 'clinic',
    contracts: { 'Critical facilities': terms(24, '82.00', '123.00', '0.55') },
  },
  {
    name: 'Crédit Vallée',
    billingRef: 'CV/2210',
    premises: 'branch',
    contracts: { 'Branch support': terms(48, '61.00', '88.50', '0.50') },
  },
  {
    name: 'Hearth Housing',
    billingRef: 'HH-1358',
    premises: 'residence',
    contracts: { 'Planned upkeep': terms(120, '49.50', '70.00', '0.42') },
  },
];

export const CONTACTS = [
  'Alice Moreau',
  'Ben Carter',
  'Chloé Petit',
  'David Novak',
  'Eva Lindgren',
  'Farid Amrani',
  'Grace Obi',
];

export const ACCESS_NOTES = [
  'Deliveries entrance at the back. Door code 4812.',
  'Sign in at reception and ask for the plant room key.',
  'Park in the yard. No signal in the basement.',
  '',
];
