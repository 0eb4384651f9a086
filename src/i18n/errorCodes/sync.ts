import type { ErrorTranslations } from './types';

export const syncErrors: ErrorTranslations = {
  offline: {
    en: 'You are offline. Connect to the internet and try again.',
    fr: 'Vous êtes hors ligne. Connectez-vous à Internet et réessayez.',
  },
  network_unreachable: {
    en: "Can't reach the server",
    fr: 'Impossible de joindre le serveur',
  },
  timeout: {
    en: "Can't reach the server: it took too long to answer.",
    fr: 'Impossible de joindre le serveur : il met trop de temps à répondre.',
  },
  storage_failed: {
    en: 'This device’s storage is full or unavailable. Free some space and try again.',
    fr: 'Le stockage de l’appareil est plein ou indisponible. Libérez de l’espace et réessayez.',
  },
  lost_in_restore: {
    en: 'The server was restored from a backup made before this change.',
    fr: 'Le serveur a été restauré à partir d’une sauvegarde antérieure à cette modification.',
  },
  batch_closed: {
    en: 'This batch is closed, so its operations can no longer change.',
    fr: 'Ce lot est clôturé : ses opérations ne sont plus modifiables.',
  },
  record_in_use: {
    en: 'This item is still in use and cannot be deleted.',
    fr: 'Cet élément est encore utilisé et ne peut pas être supprimé.',
  },
  children_changed: {
    en: 'A colleague has just worked on this item. Review it before deleting it.',
    fr: 'Un collègue vient de travailler sur cet élément. Vérifiez-le avant de le supprimer.',
  },
  organisation_mismatch: {
    en: 'This change belongs to another organisation.',
    fr: 'Cette modification appartient à une autre organisation.',
  },
  dependency_failed: {
    en: 'This change depends on another one that was refused.',
    fr: 'Cette modification dépend d’une autre, qui a été refusée.',
  },
};
