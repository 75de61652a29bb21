import type { sync as en } from '../en/sync';

export const sync: typeof en = {
  strip: {
    pending_one: '{{count}} envoi en attente',
    pending_other: '{{count}} envois en attente',
    attention_one: '{{count}} envoi à vérifier',
    attention_other: '{{count}} envois à vérifier',
    results_one: '{{count}} modification différée a abouti',
    results_other: '{{count}} modifications différées ont abouti',
  },
  sheetTitle: 'Modifications sur cet appareil',
  allSent: 'Tout a été envoyé',
  groups: { refused: 'À vérifier', waiting: 'En attente d’envoi', results: 'Envoyé' },
  steps: { travelling: 'Départ', onsite: 'Arrivée', working: 'Début du travail', done: 'Fin du travail' },
  entities: {
    failVisit: 'Impossible de terminer',
    attachPosition: 'Position',
    markVisitOpened: 'Accusé de lecture',
    saveReportDraft: 'Brouillon de rapport',
    submitReport: 'Rapport',
    uploadPhoto: 'Photo',
    requestAbsence: 'Demande d’absence',
    assignIntervention: 'Affectation',
  },
  deployment_one: 'Déploiement de {{count, number}} intervention',
  deployment_other: 'Déploiement de {{count, number}} interventions',
  savedAt: 'Saisie\u00a0: {{time}}',
  heldBack: 'Attend une modification à vérifier',
  more_one: 'et {{count}} autre',
  more_other: 'et {{count}} autres',
  photoGone: 'Cette photo n’est plus sur l’appareil. Retirez-la du rapport et prenez-en une autre.',
  unreadable_one:
    '{{count}} modification enregistrée est illisible pour cette version. Elle est conservée\u00a0: mettez l’application à jour.',
  unreadable_other:
    '{{count}} modifications enregistrées sont illisibles pour cette version. Elles sont conservées\u00a0: mettez l’application à jour.',
  discard: {
    action: 'Abandonner',
    title: 'Abandonner cette modification\u00a0?',
    message: 'Elle sera supprimée de cet appareil et n’arrivera jamais au serveur.',
  },
  results: {
    assigned: 'Affectation enregistrée',
    deployed: 'Affectées\u00a0: {{assigned, number}} · En échec\u00a0: {{failed, number}}',
    leftUnchanged: 'Sans changement\u00a0: {{numbers}}',
    dismiss: 'Masquer',
  },
  toasts: {
    cancelled: 'Intervention annulée par la planification',
    reassigned: 'Intervention réaffectée par la planification',
    left_one: 'Une intervention a quitté votre liste',
    left_other: '{{count}} interventions ont quitté votre liste',
    kept: '{{subject}}\u00a0: vos heures sont conservées et le rapport reste un brouillon.',
    refused: 'Le serveur a refusé une modification. Elle est conservée sous «\u00a0À vérifier\u00a0».',
    deployed: 'Votre déploiement a abouti',
  },
};
