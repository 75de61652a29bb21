import type { Wording } from '@roundbook/contract';
import type { ImportNoteCode } from '@roundbook/domain';

export const NOTE_WORDINGS: Record<ImportNoteCode, Wording> = {
  extraCells: {
    en: 'This row has more cells than the header. A value with a separator in it needs quotation marks',
    fr: 'Cette ligne a plus de cellules que l’en-tête. Une valeur qui contient le séparateur doit être entre guillemets',
  },
  tooLong: {
    en: '{{column}}: longer than {{limit}} characters',
    fr: '{{column}}\u00a0: plus de {{limit}} caractères',
  },
  roundedReference: {
    en: '{{column}}: the spreadsheet has cut this number down to “{{value}}”. Format the column as text and enter it again',
    fr: '{{column}}\u00a0: le tableur a tronqué ce numéro en «\u00a0{{value}}\u00a0». Mettez la colonne au format texte et ressaisissez-le',
  },
  unreadablePosition: {
    en: '{{column}}: “{{value}}” is not a position in degrees',
    fr: '{{column}}\u00a0: «\u00a0{{value}}\u00a0» n’est pas une position en degrés',
  },
  unreadableDate: {
    en: '{{column}}: “{{value}}” is not a date. Write it as 2027-03-29',
    fr: '{{column}}\u00a0: «\u00a0{{value}}\u00a0» n’est pas une date. Écrivez-la comme 2027-03-29',
  },
  ambiguousDate: {
    en: '{{column}}: say whether the day or the month comes first in “{{value}}”',
    fr: '{{column}}\u00a0: précisez si le jour ou le mois vient en premier dans «\u00a0{{value}}\u00a0»',
  },
  unreadableTime: {
    en: '{{column}}: “{{value}}” is not a time. Write it as 14:30',
    fr: '{{column}}\u00a0: «\u00a0{{value}}\u00a0» n’est pas une heure. Écrivez-la comme 14:30',
  },
  unreadableDuration: {
    en: '{{column}}: “{{value}}” is not a duration of a day or less. Write it as 90 min or 1h30',
    fr: '{{column}}\u00a0: «\u00a0{{value}}\u00a0» n’est pas une durée d’un jour au plus. Écrivez-la comme 90 min ou 1h30',
  },
  repeatedReference: {
    en: 'The reference {{value}} is repeated: row {{otherRow}} already has it',
    fr: 'La référence {{value}} est en double\u00a0: elle figure déjà à la ligne {{otherRow}}',
  },
  repeatedRow: {
    en: 'This repeats row {{otherRow}}. If both are wanted, give each its own reference',
    fr: 'Cette ligne répète la ligne {{otherRow}}. Pour garder les deux, donnez à chacune sa référence',
  },
  severalMatches: {
    en: 'This matches more than one record. Give it a reference that only one of them has',
    fr: 'Plusieurs fiches correspondent à cette ligne. Donnez-lui une référence propre à l’une d’elles',
  },
  siteDiffers: {
    en: 'Row {{otherRow}} gives this site another name, address or position',
    fr: 'La ligne {{otherRow}} donne à ce site un autre nom, une autre adresse ou une autre position',
  },
  archivedSite: {
    en: 'The site “{{value}}” is archived. Restore it first',
    fr: 'Le site «\u00a0{{value}}\u00a0» est archivé. Restaurez-le d’abord',
  },
  missingSite: { en: 'A new site needs a name', fr: 'Un nouveau site doit avoir un nom' },
  missingService: { en: 'No service is given', fr: 'Aucune prestation n’est indiquée' },
  unknownService: {
    en: 'There is no service called “{{value}}”',
    fr: 'Aucune prestation ne s’appelle «\u00a0{{value}}\u00a0»',
  },
  missingDate: { en: 'No date is given', fr: 'Aucune date n’est indiquée' },
  endsBeforeStart: { en: 'The window ends before it starts', fr: 'Le créneau se termine avant de commencer' },
  windowTooLong: {
    en: 'The window spans more than {{limit}} days',
    fr: 'Le créneau couvre plus de {{limit}} jours',
  },
  outsideContract: {
    en: 'The window falls outside the contract’s dates',
    fr: 'Le créneau est en dehors des dates du contrat',
  },
  otherContract: {
    en: 'The reference {{value}} belongs to another contract of this client',
    fr: 'La référence {{value}} appartient à un autre contrat de ce client',
  },
  cannotChange: {
    en: 'This change cannot be made. {{value}}',
    fr: 'Cette modification est impossible. {{value}}',
  },
  halfPosition: {
    en: '{{column}} is filled in without the other coordinate, so it is left out',
    fr: '{{column}}\u00a0: l’autre coordonnée manque, celle-ci est donc ignorée',
  },
  siteDetailIgnored: {
    en: 'The site keeps the contact and access notes of row {{otherRow}}',
    fr: 'Le site garde le contact et les consignes d’accès de la ligne {{otherRow}}',
  },
  inThePast: { en: 'This window is already over', fr: 'Ce créneau est déjà passé' },
  started: {
    en: 'Work has started, so it stays as it is',
    fr: 'L’intervention a commencé\u00a0: elle reste telle quelle',
  },
  cancelled: {
    en: 'This intervention was cancelled, and stays cancelled',
    fr: 'Cette intervention a été annulée et le reste',
  },
};
