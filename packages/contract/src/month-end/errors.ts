import type { ErrorEntries } from '../error-entry';

export const monthEndErrors = {
  monthClosed: {
    status: 409,
    en: 'This would change a closed month. Reopen it first',
    fr: 'Cela modifierait un mois clôturé. Rouvrez-le d’abord',
  },
  monthNotStarted: {
    status: 409,
    en: 'A month cannot be closed before it has begun',
    fr: 'Un mois ne peut pas être clôturé avant d’avoir commencé',
  },
  reportChanged: {
    status: 409,
    en: 'The technician has changed this report. Read it again',
    fr: 'Le technicien a modifié ce rapport. Relisez-le',
  },
  reportNotSubmitted: {
    status: 409,
    en: 'This report is not waiting for review',
    fr: 'Ce rapport n’est pas en attente de validation',
  },
  nothingToPrint: {
    status: 409,
    en: 'No report has been submitted for this visit',
    fr: 'Aucun rapport n’a été envoyé pour cette visite',
  },
  visitNotStarted: {
    status: 409,
    en: 'This visit was never started',
    fr: 'Cette visite n’a pas été commencée',
  },
  visitNotEnded: {
    status: 409,
    en: 'This visit has no recorded time yet',
    fr: 'Cette visite n’a pas encore de temps enregistré',
  },
  alwaysBilled: {
    status: 409,
    en: 'A finished visit is always billed',
    fr: 'Une visite terminée est toujours facturée',
  },
} satisfies ErrorEntries;
