import type { reportForm as en } from '../en/report-form';

export const reportForm: typeof en = {
  form: { notes: 'Notes', noAnswer: 'Sans réponse', changeSign: 'Changer le signe' },
  photos: {
    camera: 'Appareil photo',
    gallery: 'Galerie',
    position: 'Photo {{position}} sur {{total}}',
    used: 'Photos du rapport\u00a0: {{used}} sur {{limit}}',
    full: 'Ce rapport a ses {{limit}} photos. Retirez-en une pour en ajouter une autre.',
    leftOut_one: '{{count}} photo n’a pas été ajoutée, faute de place',
    leftOut_other: '{{count}} photos n’ont pas été ajoutées, faute de place',
    notAdded:
      'Une photo n’a pas pu être ajoutée. Vérifiez qu’il s’agit d’une image et qu’il reste de l’espace sur l’appareil.',
    remove: { title: 'Retirer cette photo\u00a0?', confirmLabel: 'Retirer' },
    refused: {
      title: 'Roundbook n’a pas accès à l’appareil photo',
      message: 'Autorisez l’appareil photo dans vos réglages, ou choisissez une photo dans la galerie.',
      confirmLabel: 'Ouvrir les réglages',
    },
  },
  signature: {
    open: 'Toucher pour signer',
    signed: 'Signé',
    pad: 'Zone de signature',
    here: 'Signez au-dessus de la ligne',
    turn: 'Tournez le téléphone pour plus de place',
    signerName: 'Nom du signataire',
  },
};
