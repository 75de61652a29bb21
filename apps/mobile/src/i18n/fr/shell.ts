import type { shell as en } from '../en/shell';

export const shell: typeof en = {
  signIn: {
    title: 'Se connecter',
    hint: 'Utilisez les identifiants fournis par votre entreprise.',
    expired:
      'Votre session a pris fin. Reconnectez-vous\u00a0: le travail enregistré sur cet appareil est conservé.',
    companyCode: 'Code entreprise',
    username: 'Identifiant',
    password: 'Mot de passe',
    noAccount: 'Pas de compte, ou mot de passe oublié\u00a0?',
    contact: 'Contactez votre entreprise',
    headline: 'Chaque tournée,\ndu premier appel au rapport final.',
    pitch: 'Planifiez la journée, suivez-la en direct et facturez au centime près, avec ou sans réseau.',
  },
  password: {
    title: 'Changer de mot de passe',
    firstTitle: 'Choisissez votre mot de passe',
    firstHint:
      'Bienvenue, {{name}}. Remplacez le mot de passe qui vous a été remis par un mot de passe personnel.',
    current: 'Mot de passe actuel',
    new: 'Nouveau mot de passe',
    rule: '{{length}} caractères au minimum.',
    otherDevices: 'Le changer vous déconnecte de vos autres appareils.',
    changed: 'Mot de passe modifié',
  },
  signOut: {
    action: 'Se déconnecter',
    offlineTitle: 'Se déconnecter sans réseau\u00a0?',
    offline: 'Il vous faudra du réseau pour vous reconnecter et retrouver votre travail.',
    pendingTitle: 'Se déconnecter malgré les envois en attente\u00a0?',
    pending_one:
      '{{count}} modification n’a pas atteint le serveur. Elle reste sur cet appareil et partira à votre prochaine connexion ici.',
    pending_other:
      '{{count}} modifications n’ont pas atteint le serveur. Elles restent sur cet appareil et partiront à votre prochaine connexion ici.',
  },
  more: {
    title: 'Plus',
    language: 'Langue',
    passwordHint: 'Déconnecte vos autres appareils',
    version: 'Roundbook {{version}}',
  },
  groups: {
    work: 'Mon travail',
    dispatch: 'Exploitation',
    planning: 'Planification',
    management: 'Gestion',
    account: 'Compte',
  },
  menu: 'Menu principal',
  skipMenu: 'Passer le menu',
  notFound: {
    title: 'Page introuvable',
    heading: 'Il n’y a rien à cette adresse',
    hint: 'Le lien est peut-être périmé, ou destiné à un autre rôle.',
    action: 'Revenir à l’accueil',
  },
};
