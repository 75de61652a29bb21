import type { ErrorEntries } from '../error-entry';

export const setupErrors = {
  lastAdmin: {
    status: 409,
    en: 'This is the company’s last admin. Make someone else an admin first',
    fr: 'C’est le dernier administrateur de l’entreprise. Nommez-en d’abord un autre',
  },
  ownAccount: {
    status: 409,
    en: 'You cannot do this to your own account. Ask another admin',
    fr: 'Cette action est impossible sur votre propre compte. Demandez à un autre administrateur',
  },
  technicianHasOpenWork: {
    status: 409,
    en: 'Reassign this technician’s open work before changing their role',
    fr: 'Réaffectez les interventions de ce technicien avant de changer son rôle',
  },
  absenceAlreadyDecided: {
    status: 409,
    en: 'A manager has already decided on this absence',
    fr: 'Un responsable a déjà statué sur cette absence',
  },
  restoreClashes: {
    status: 409,
    en: '“{{name}}” has taken its place. Change or archive that one first',
    fr: '«\u00a0{{name}}\u00a0» a pris sa place. Modifiez ou archivez d’abord cet élément',
  },
  restoreClientFirst: {
    status: 409,
    en: 'Its client is archived. Restore the client first',
    fr: 'Son client est archivé. Restaurez d’abord le client',
  },
  templateScopeTaken: {
    status: 409,
    en: '“{{name}}” already applies to the same work. Choose another client, contract or service, or edit that template',
    fr: '«\u00a0{{name}}\u00a0» s’applique déjà aux mêmes interventions. Changez de client, de contrat ou de prestation, ou modifiez ce modèle',
  },
} satisfies ErrorEntries;
