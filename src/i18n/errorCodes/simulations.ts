import type { ErrorTranslations } from './types';

const EXPORT_TO_DOWNLOAD = {
  en: 'In the client’s Enedis account, download the hourly consumption (load curve), as XLSX or CSV.',
  fr: 'Dans le compte Enedis du client, téléchargez la consommation horaire (courbe de charge), en XLSX ou CSV.',
};

export const simulationsErrors: ErrorTranslations = {
  load_curve_unknown_format: {
    en: `This file is not an Enedis load curve. ${EXPORT_TO_DOWNLOAD.en}`,
    fr: `Ce fichier n’est pas une courbe de charge Enedis. ${EXPORT_TO_DOWNLOAD.fr}`,
  },
  load_curve_daily: {
    en: `This file holds daily totals or meter indexes, not hours. ${EXPORT_TO_DOWNLOAD.en}`,
    fr: `Ce fichier contient des totaux quotidiens ou des index, sans le détail des heures. ${EXPORT_TO_DOWNLOAD.fr}`,
  },
  load_curve_production: {
    en: `This file measures production, not consumption. ${EXPORT_TO_DOWNLOAD.en}`,
    fr: `Ce fichier mesure la production, et non la consommation. ${EXPORT_TO_DOWNLOAD.fr}`,
  },
  load_curve_invalid_row: {
    en: `A date or a value is unreadable or ambiguous. ${EXPORT_TO_DOWNLOAD.en}`,
    fr: `Une date ou une valeur est illisible ou ambiguë. ${EXPORT_TO_DOWNLOAD.fr}`,
  },
  load_curve_ambiguous_dates: {
    en: 'The dates of this file can be read day first or month first. Import a file that covers several consecutive days.',
    fr: 'Les dates de ce fichier peuvent se lire jour/mois ou mois/jour. Importez un fichier qui couvre plusieurs jours consécutifs.',
  },
  load_curve_busy: {
    en: 'The server is reading other files. Try again in a few seconds.',
    fr: 'Le serveur lit d’autres fichiers. Réessayez dans quelques secondes.',
  },
  load_curve_mixed_meters: {
    en: 'This file comes from another meter than the others. Choose the files of one home.',
    fr: 'Ce fichier provient d’un autre compteur que les autres. Choisissez les fichiers d’un seul logement.',
  },
  load_curve_too_short: {
    en: 'The files hold less than one day of readings. Check that hourly recording is turned on in the client’s Enedis account, then download a longer period.',
    fr: 'Les fichiers contiennent moins d’une journée de relevés. Vérifiez que l’enregistrement horaire est activé dans le compte Enedis du client, puis téléchargez une période plus longue.',
  },
  load_curve_too_large: {
    en: 'Choose at most 60 files and 10 MB in all. One year of readings is enough.',
    fr: 'Choisissez au plus 60 fichiers et 10 Mo en tout. Une année de relevés suffit.',
  },
};
