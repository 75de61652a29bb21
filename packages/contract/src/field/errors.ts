import type { ErrorEntries } from '../error-entry';

export const fieldErrors = {
  statusOutOfOrder: {
    status: 409,
    en: 'This step does not follow the last one recorded for the visit',
    fr: 'Cette étape ne suit pas la dernière enregistrée pour la visite',
  },
  visitAlreadyEnded: {
    status: 409,
    en: 'This visit has already ended',
    fr: 'Cette visite est déjà terminée',
  },
  reportLocked: {
    status: 409,
    en: 'This report has been validated and can no longer be changed',
    fr: 'Ce rapport a été validé et ne peut plus être modifié',
  },
  fileIdTaken: {
    status: 409,
    en: 'This photo belongs to another report',
    fr: 'Cette photo appartient à un autre rapport',
  },
  notAPhoto: {
    status: 415,
    en: 'This is not a readable JPEG, PNG or WebP photo of up to {{megapixels}} megapixels. Replace it',
    fr: 'Ce n’est pas une photo JPEG, PNG ou WebP lisible de {{megapixels}} mégapixels au plus. Remplacez-la',
  },
} satisfies ErrorEntries;
