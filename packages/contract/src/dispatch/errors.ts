import type { ErrorEntries } from '../error-entry';

export const dispatchErrors = {
  overrideNeeded: {
    status: 409,
    en: 'Assigning #{{number}} to {{technicianName}} raises warnings that need an override',
    fr: 'L’affectation du n° {{number}} à {{technicianName}} soulève des alertes à confirmer',
  },
  technicianAbsent: {
    status: 409,
    en: '{{technicianName}} has an approved absence at that time',
    fr: '{{technicianName}} a une absence approuvée à ce moment-là',
  },
  technicianInactive: {
    status: 409,
    en: 'The account of {{technicianName}} is deactivated',
    fr: 'Le compte de {{technicianName}} est désactivé',
  },
  dayInPast: {
    status: 409,
    en: 'That day is over. Choose today or a later day',
    fr: 'Cette journée est passée. Choisissez aujourd’hui ou un jour à venir',
  },
  roundFull: {
    status: 409,
    en: 'A round holds at most {{limit}} stops',
    fr: 'Une tournée compte au plus {{limit}} arrêts',
  },
  roundChanged: {
    status: 409,
    en: 'This round changed while you were reordering it',
    fr: 'Cette tournée a changé pendant que vous la réorganisiez',
  },
  interventionIsDraft: {
    status: 409,
    en: 'Intervention #{{number}} is a draft. Save it as planned first',
    fr: 'L’intervention n° {{number}} est un brouillon. Planifiez-la d’abord',
  },
  interventionUnderWay: {
    status: 409,
    en: 'Intervention #{{number}} is already under way',
    fr: 'L’intervention n° {{number}} est déjà en cours',
  },
  interventionOver: {
    status: 409,
    en: 'Intervention #{{number}} is already done or cancelled',
    fr: 'L’intervention n° {{number}} est déjà terminée ou annulée',
  },
  siteSetByPlan: {
    status: 409,
    en: 'Intervention #{{number}} is a recurring visit, so it keeps its site. Duplicate it for another site',
    fr: 'L’intervention n° {{number}} est une visite récurrente et garde son site. Dupliquez-la pour un autre site',
  },
} satisfies ErrorEntries;
