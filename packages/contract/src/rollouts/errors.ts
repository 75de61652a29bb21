import type { ErrorEntries } from '../error-entry';

export const rolloutsErrors = {
  sheetNotUtf8: {
    status: 422,
    en: 'This file is neither CSV in UTF-8 nor an .xlsx workbook. In Excel, choose File, Save As, then “CSV UTF-8” or “Excel Workbook”',
    fr: 'Ce fichier n’est ni un CSV en UTF-8 ni un classeur .xlsx. Dans Excel, choisissez Fichier, Enregistrer sous, puis «\u00a0CSV UTF-8\u00a0» ou «\u00a0Classeur Excel\u00a0»',
  },
  sheetQuoteBroken: {
    status: 422,
    en: 'A quotation mark in row {{row}} is not closed at the end of its cell. Remove it, or save the file again from your spreadsheet',
    fr: 'Un guillemet de la ligne {{row}} n’est pas refermé en fin de cellule. Retirez-le, ou réenregistrez le fichier depuis votre tableur',
  },
  workbookUnreadable: {
    status: 422,
    en: 'This workbook could not be read. Open it and save it again as .xlsx or as CSV UTF-8',
    fr: 'Ce classeur est illisible. Ouvrez-le et réenregistrez-le en .xlsx ou en CSV UTF-8',
  },
  sheetEmpty: {
    status: 422,
    en: 'This file has no rows to import',
    fr: 'Ce fichier ne contient aucune ligne à importer',
  },
  sheetTooLong: {
    status: 413,
    en: 'A sheet holds at most {{limit}} rows. Split it into several files',
    fr: 'Une feuille compte au plus {{limit}} lignes. Répartissez-la en plusieurs fichiers',
  },
  sheetTooWide: {
    status: 413,
    en: 'A sheet holds at most {{limit}} columns. Delete those you do not need',
    fr: 'Une feuille compte au plus {{limit}} colonnes. Supprimez celles qui ne servent pas',
  },
  workbookTooLarge: {
    status: 413,
    en: 'Unpacked, this workbook is larger than {{megabytes}} MB. Save the sheet to import on its own',
    fr: 'Décompressé, ce classeur dépasse {{megabytes}} Mo. Enregistrez à part la feuille à importer',
  },
  dateOrderNeeded: {
    status: 422,
    en: 'In row {{row}}, “{{text}}” can be read two ways. Set dateOrder to dayFirst or monthFirst',
    fr: 'À la ligne {{row}}, «\u00a0{{text}}\u00a0» se lit de deux façons. Indiquez dateOrder\u00a0: dayFirst ou monthFirst',
  },
  previewOutdated: {
    status: 409,
    en: 'Things have changed since this preview. Check it again, then confirm',
    fr: 'La situation a changé depuis cet aperçu. Vérifiez-le de nouveau, puis confirmez',
  },
  tooManyInterventions: {
    status: 422,
    en: 'This would make {{count}} interventions at once, and the limit is {{limit}}',
    fr: 'Cela créerait {{count}} interventions d’un coup, pour une limite de {{limit}}',
  },
} satisfies ErrorEntries;
