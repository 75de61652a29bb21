import type { ErrorEntries } from './error-entry';

export const generalErrors = {
  invalidInput: { status: 400, en: 'Some values are not valid', fr: 'Certaines valeurs ne sont pas valides' },
  unreadableRequest: {
    status: 400,
    en: 'The request could not be read. Send JSON in UTF-8',
    fr: 'La requête est illisible. Envoyez du JSON en UTF-8',
  },
  invalidCredentials: { status: 401, en: 'Invalid credentials', fr: 'Identifiants incorrects' },
  unauthenticated: {
    status: 401,
    en: 'Your session has ended. Sign in again',
    fr: 'Votre session a pris fin. Reconnectez-vous',
  },
  userDeactivated: {
    status: 401,
    en: 'Your account has been deactivated. Contact your company',
    fr: 'Votre compte a été désactivé. Contactez votre entreprise',
  },
  forbidden: { status: 403, en: 'Your role does not allow this', fr: 'Votre rôle ne le permet pas' },
  passwordChangeRequired: {
    status: 403,
    en: 'Choose your own password first',
    fr: 'Choisissez d’abord votre mot de passe',
  },
  notFound: { status: 404, en: 'This could not be found', fr: 'Cet élément est introuvable' },
  versionConflict: {
    status: 409,
    en: 'Someone else changed this while you were working on it',
    fr: 'Quelqu’un a modifié cet élément entre-temps',
  },
  inUse: {
    status: 409,
    en: 'Other records refer to this. Archive it instead',
    fr: 'D’autres éléments y font référence. Archivez-le plutôt',
  },
  operationIdReused: {
    status: 409,
    en: 'This operation id was already used for another request',
    fr: 'Cet identifiant d’opération a déjà servi à une autre requête',
  },
  tooLarge: {
    status: 413,
    en: 'This is larger than the limit of {{megabytes}} MB',
    fr: 'La taille dépasse la limite de {{megabytes}} Mo',
  },
  tooManyAttempts: {
    status: 429,
    en: 'Too many attempts. Try again in {{minutes}} min',
    fr: 'Trop de tentatives. Réessayez dans {{minutes}} min',
  },
  internal: {
    status: 500,
    en: 'Something went wrong on the server. Try again',
    fr: 'Le serveur a rencontré un problème. Réessayez',
  },
  unavailable: {
    status: 503,
    en: 'The server is not available just now. Try again shortly',
    fr: 'Le serveur est indisponible. Réessayez dans un instant',
  },
} satisfies ErrorEntries;
