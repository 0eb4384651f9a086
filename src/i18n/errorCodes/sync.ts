import type { ErrorTranslations } from './types';

export const syncErrors: ErrorTranslations = {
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
