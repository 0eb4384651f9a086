import type { ErrorTranslations } from './types';

export const ceeErrors: ErrorTranslations = {
  unknown_postcode: {
    en: 'This postcode is unknown or outside the CEE scheme.',
    fr: 'Ce code postal est inconnu ou hors du dispositif CEE.',
  },
  departement_required: {
    en: 'This postcode spans two départements. Choose the commune’s.',
    fr: 'Ce code postal couvre deux départements. Choisissez celui de la commune.',
  },
  departement_mismatch: {
    en: 'This postcode is not in this département.',
    fr: 'Ce code postal n’est pas dans ce département.',
  },
  dates_reversed: {
    en: 'The end date is before the start date.',
    fr: 'La date de fin précède la date de début.',
  },
  overlapping_dates: {
    en: 'These dates overlap those of another version or rule.',
    fr: 'Ces dates chevauchent celles d’une autre version ou d’une autre règle.',
  },
  unknown_field: {
    en: 'A rule reads a field that the sheet does not have.',
    fr: 'Une règle porte sur un champ absent de la fiche.',
  },
  invalid_value: {
    en: 'A value does not suit its field.',
    fr: 'Une valeur ne convient pas à son champ.',
  },
  duplicate_name: {
    en: 'Two fields or criteria have the same name.',
    fr: 'Deux champs ou critères portent le même nom.',
  },
  missing_amount: { en: 'An amount is missing.', fr: 'Un montant manque.' },
  invalid_band: {
    en: 'A band’s lower limit must be below its upper limit.',
    fr: 'La borne basse d’une tranche doit être inférieure à sa borne haute.',
  },
  band_gap: {
    en: 'There is a gap between two bands.',
    fr: 'Il reste un intervalle sans montant entre deux tranches.',
  },
  band_overlap: { en: 'Two bands overlap.', fr: 'Deux tranches se chevauchent.' },
  duplicate_row: {
    en: 'Two rows cover the same case.',
    fr: 'Deux lignes couvrent le même cas.',
  },
  ceilings_out_of_order: {
    en: 'Ceilings must rise with the household size, and from one bracket to the next.',
    fr: 'Les plafonds doivent augmenter avec la taille du foyer, et d’une catégorie à la suivante.',
  },
  sheet_in_use: {
    en: 'Operations use this version. End it instead of deleting it.',
    fr: 'Des opérations utilisent cette version. Donnez-lui une date de fin au lieu de la supprimer.',
  },
};
