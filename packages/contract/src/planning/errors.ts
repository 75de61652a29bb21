import type { ErrorEntries } from '../error-entry';

export const planningErrors = {
  planNeedsRoads: {
    status: 409,
    en: 'Planning needs road data, and this server has none. Ask whoever runs it to load some',
    fr: 'La planification a besoin de données routières, et ce serveur n’en a pas. Demandez à son exploitant d’en charger',
  },
  planHasTooManyJobs: {
    status: 400,
    en: 'One plan takes at most {{limit}} interventions. Choose fewer days, or a selection',
    fr: 'Un plan porte sur {{limit}} interventions au plus. Choisissez moins de jours, ou une sélection',
  },
  planHasTooManyTechnicians: {
    status: 400,
    en: 'One plan takes at most {{limit}} technicians',
    fr: 'Un plan porte sur {{limit}} techniciens au plus',
  },
  planHasTooManyDays: {
    status: 400,
    en: 'With this many technicians, one plan covers at most {{limit}} days',
    fr: 'Avec autant de techniciens, un plan couvre {{limit}} jours au plus',
  },
  tooManyPlans: {
    status: 409,
    en: '{{limit}} plans are already being worked out. Try again in a moment',
    fr: '{{limit}} plans sont déjà en cours de calcul. Réessayez dans un instant',
  },
  planNotReady: {
    status: 409,
    en: 'This plan has no proposal',
    fr: 'Ce plan n’a pas de proposition',
  },
  stopCannotBeRouted: {
    status: 409,
    en: 'Intervention #{{number}} cannot be routed, so orders cannot be compared',
    fr: 'Aucun itinéraire ne mène à l’intervention n° {{number}}, les ordres ne sont donc pas comparables',
  },
} satisfies ErrorEntries;
