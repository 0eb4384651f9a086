import type { audit as english } from '../en/audit';

export const audit: typeof english = {
  "title": "Journal d’audit",
  "historyTitle": "Historique",
  "today": "Aujourd’hui",
  "yesterday": "Hier",
  "system": "Mise à jour automatique",
  "filters": {
    "project": "Chantier",
    "allProjects": "Tous les chantiers",
    "batch": "Lot",
    "allBatches": "Tous les lots"
  },
  "emptyTitle": "Aucune modification pour le moment",
  "emptyMessage": "Chaque création, modification et suppression apparaît ici une fois synchronisée.",
  "loadFailed": "L’historique n’a pas pu être chargé",
  "olderFailed": "Les modifications plus anciennes n’ont pas pu être chargées",
  "offline": "Vous êtes hors ligne. Les dernières modifications de vos collègues apparaîtront à la reconnexion.",
  "pending_one": "{{count}} de vos modifications apparaîtra ici une fois envoyée.",
  "pending_other": "{{count}} de vos modifications apparaîtront ici une fois envoyées.",
  "superseded": "Non retenue",
  "supersededHint": "Une modification plus récente, faite sur un autre appareil, a été conservée.",
  "showDetails_one": "Afficher {{count}} valeur",
  "showDetails_other": "Afficher les {{count}} valeurs",
  "showMore_one": "Afficher {{count}} autre modification",
  "showMore_other": "Afficher {{count}} autres modifications",
  "showLess": "Réduire",
  "export": "Exporter l’historique (XLSX)",
  "changeLabel": "{{label}} : de {{from}} à {{to}}",
  "values": {
    "empty": "vide",
    "changed": "Modification",
    "present": "Enregistré",
    "formerMember": "Ancien membre",
    "deletedRecord": "Élément supprimé",
    "otherField": "Autre information",
    "outline": "{{count}} sommets, périmètre {{perimeter}}",
    "faceName": "Pan {{number}}",
    "proposalVersion": "Version {{version}}",
    "categories": "catégories {{categories}}",
    "standard": "Classique",
    "precarity": "Précarité",
    "CDP": "Coup de pouce",
    "portrait": "Portrait",
    "landscape": "Paysage",
    "manual": "Saisie manuelle",
    "standard_profile": "Profil national",
    "load_curve": "Données Linky"
  },
  "units": {
    "kWp": "kWc",
    "Wp": "Wc"
  }
};
