import type { ErrorTranslations } from './types';

export const commonErrors: ErrorTranslations = {
  validation_failed: {
    en: 'Some values were refused. Check them and try again.',
    fr: 'Certaines valeurs ont été refusées. Vérifiez-les, puis réessayez.',
  },
  unauthenticated: { en: 'Sign in again to continue.', fr: 'Reconnectez-vous pour continuer.' },
  token_expired: {
    en: 'Your session has expired. Sign in again.',
    fr: 'Votre session a expiré. Reconnectez-vous.',
  },
  membership_revoked: {
    en: 'You are no longer a member of this organisation.',
    fr: 'Vous ne faites plus partie de cette organisation.',
  },
  forbidden: {
    en: 'Your role does not allow this action.',
    fr: 'Votre rôle ne permet pas cette action.',
  },
  not_found: { en: 'This item no longer exists.', fr: 'Cet élément n’existe plus.' },
  conflict: {
    en: 'This conflicts with data that is already saved.',
    fr: 'Cette action est en conflit avec des données déjà enregistrées.',
  },
  limit_exceeded: {
    en: 'This exceeds the allowed size or number of items.',
    fr: 'La taille ou le nombre d’éléments autorisé est dépassé.',
  },
  rate_limited: {
    en: 'Too many attempts. Wait a moment and try again.',
    fr: 'Trop de tentatives. Patientez un instant, puis réessayez.',
  },
  internal_error: {
    en: 'The server ran into a problem. Try again.',
    fr: 'Le serveur a rencontré un problème. Réessayez.',
  },
  service_unavailable: {
    en: 'The service is unavailable for now. Try again in a moment.',
    fr: 'Le service est momentanément indisponible. Réessayez dans un instant.',
  },
  required: { en: 'This value is required.', fr: 'Cette valeur est obligatoire.' },
  invalid: { en: 'This value is not valid.', fr: 'Cette valeur n’est pas valide.' },
  out_of_range: { en: 'This value is out of range.', fr: 'Cette valeur est hors limites.' },
  too_long: { en: 'This text is too long.', fr: 'Ce texte est trop long.' },
};
