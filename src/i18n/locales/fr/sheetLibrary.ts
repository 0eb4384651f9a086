import type { sheetLibrary as english } from '../en/sheetLibrary';

export const sheetLibrary: typeof english = {
  "title": "Bibliothèque de fiches",
  "checkedUntil": "Règles vérifiées jusqu’au {{date}}",
  "search": "Code ou intitulé de la fiche",
  "noMatch": "Aucune fiche ne correspond",
  "sheets": "Fiches d’opérations",
  "adminOnlyTitle": "Réservé aux administrateurs",
  "adminOnlyMessage": "Demandez à un administrateur de votre organisation de modifier les fiches et les barèmes.",
  "period": {
    "validFrom": "Début de validité",
    "validTo": "Fin de validité",
    "reversed": "La fin précède le début"
  },
  "tags": {
    "current": "En vigueur",
    "modified": "Modifiée",
    "added": "Ajoutée"
  },
  "version": {
    "validity": "Validité",
    "validityHint": "La date de signature d’une opération détermine sa version. Pour clore celle-ci, donnez-lui une date de fin.",
    "copy": "Nouvelle version par copie",
    "copyTitle": "Nouvelle version de {{code}}",
    "nameLabel": "Nom de la version",
    "nameTaken": "Cette version existe déjà",
    "startTaken": "La version {{version}} commence déjà à cette date",
    "continue": "Continuer",
    "copyNotice": "Cette copie de {{source}} n’est pas encore enregistrée.",
    "endsPrevious": "La version {{version}} prendra fin le {{date}}.",
    "restore": "Rétablir la version fournie",
    "restoreTitle": "Rétablir la version fournie de {{name}} ?",
    "restoreMessage": "Les modifications de votre organisation seront perdues.",
    "restoreConfirm": "Rétablir",
    "restored": "Version fournie rétablie",
    "delete": "Supprimer cette version",
    "deleteTitle": "Supprimer {{name}} ?",
    "deleteMessage": "Ses dates ne seront plus couvertes par aucune version.",
    "deleted": "Version supprimée",
    "open": "Ouvrir la fiche complète",
    "caveat": "Point non vérifié",
    "issues": "À corriger avant d’enregistrer",
    "hasIssues": "Corrigez les anomalies signalées avant d’enregistrer",
    "saveTitle": "Enregistrer {{name}} ?",
    "saved": "Fiche enregistrée",
    "impact_zero": "Aucune opération existante ne sera modifiée.",
    "impact_one": "{{count}} opération sera recalculée. Les lots clôturés restent inchangés.",
    "impact_other": "{{count}} opérations seront recalculées. Les lots clôturés restent inchangés."
  },
  "calculator": {
    "title": "Essayer la fiche",
    "hint": "Calculez un volume avec vos modifications",
    "stale": "Le calcul ignore vos modifications tant qu’elles ne sont pas valides."
  },
  "amounts": {
    "title": "Forfaits",
    "description": "Le volume de base est le produit des tableaux applicables.",
    "multipliedBy": "Multiplié par : {{field}}",
    "rowActions": "Actions pour {{row}}",
    "editBand": "Modifier la tranche",
    "addBand": "Ajouter une tranche en dessous",
    "removeBand": "Retirer la tranche",
    "lowerBound": "Borne inférieure",
    "upperBound": "Borne supérieure",
    "includesLower": "Borne inférieure incluse",
    "includesUpper": "Borne supérieure incluse",
    "boundsReversed": "Doit dépasser la borne inférieure",
    "unit": "kWh cumac"
  },
  "factors": {
    "title": "Facteurs par catégorie de revenus",
    "description": "Le volume de base est multiplié par le facteur de la catégorie du ménage. Les règles ne se cumulent pas : la plus élevée s’applique.",
    "additions": "Volume ajouté, en kWh cumac",
    "add": "Ajouter une règle",
    "edit": "Modifier la règle",
    "remove": "Retirer la règle",
    "ruleActions": "Actions pour {{rule}}",
    "label": "Nom de la règle"
  },
  "criteria": {
    "title": "Critères d’éligibilité",
    "none": "Cette version n’a aucun critère technique.",
    "add": "Ajouter un critère",
    "edit": "Modifier le critère",
    "remove": "Retirer le critère",
    "actions": "Actions pour {{criterion}}",
    "requirement": "Exigence",
    "message": "Libellé",
    "messageHint": "Affiché dans le panneau d’éligibilité. {value} est remplacé par la valeur exigée.",
    "alternative": "Alternative {{number}}"
  },
  "conditions": {
    "title": "S’applique seulement si",
    "prefix": "Si : {{conditions}}",
    "add": "Ajouter une condition",
    "remove": "Retirer la condition",
    "field": "Champ",
    "operator": "Comparaison",
    "value": "Valeur",
    "incomplete": "Choisissez un champ et une valeur",
    "operators": {
      "eq": "est",
      "in": "est parmi",
      "gt": "dépasse",
      "gte": "vaut au moins",
      "lt": "est sous",
      "lte": "vaut au plus"
    }
  },
  "fileRules": {
    "title": "Règles du dossier",
    "visit": "Visite technique préalable",
    "delay": "Jours entre signature et travaux",
    "qualifications": "Catégories RGE",
    "exclusions": "Non cumulable avec",
    "source": "Source"
  },
  "tables": {
    "title": "Barèmes",
    "names": {
      "yield": "Productible solaire",
      "orientation": "Facteurs d’orientation",
      "monthly": "Répartition mensuelle",
      "income": "Plafonds de revenus",
      "grant": "Montants MaPrimeRénov’"
    },
    "descriptions": {
      "yield": "kWh par kWc et par an, par département",
      "orientation": "Par région, inclinaison et azimut",
      "monthly": "Part de chaque mois dans l’année",
      "income": "Par année, région et taille du foyer",
      "grant": "Par geste, période et catégorie"
    },
    "search": "Nom ou numéro du département",
    "regionFilter": "Filtrer par région",
    "allRegions": "Toutes",
    "regions": {
      "north": "Nord",
      "centre": "Centre",
      "south": "Sud"
    },
    "incomeRegions": {
      "ile_de_france": "Île-de-France",
      "other": "Autres régions"
    },
    "yieldUnit": "kWh/kWc",
    "yieldLabel": "Productible avant pertes du système",
    "tiltRow": "{{region}}, inclinaison {{tilt}}°",
    "monthlyRow": "{{region}}, inclinaison {{tiltMin}}–{{tiltMax}}°, azimut ±{{azimuthMin}}–{{azimuthMax}}°",
    "azimuth": "Azimut {{azimuth}}°",
    "azimuthHint": "L’azimut 0° est le sud, −90° l’est et 90° l’ouest.",
    "range": "De {{min}} à {{max}}",
    "total": "Total : {{total}}",
    "totalNot100": "Les douze mois doivent totaliser 100 %",
    "personCount_one": "{{count}} personne",
    "personCount_other": "{{count}} personnes",
    "perExtraPerson": "Par personne en plus",
    "year": "Année",
    "yearTaken": "Cette région a déjà des plafonds pour cette année",
    "copyYear": "Copier vers une autre année",
    "expenseCeiling": "Plafond de dépense éligible",
    "unit": "unité",
    "newPeriod": "Ajouter une période",
    "newPeriodHint": "La période actuelle prendra fin la veille.",
    "startTooEarly": "Doit être postérieure au {{date}}",
    "editRow": "Modifier {{row}}",
    "rowActions": "Actions pour {{row}}",
    "restore": "Rétablir les valeurs fournies",
    "restoreTitle": "Rétablir « {{row}} » ?",
    "restoreMessage": "Les valeurs fournies remplaceront celles de votre organisation.",
    "deleteTitle": "Supprimer « {{row}} » ?",
    "deleteMessage": "Ces valeurs ne serviront plus aux estimations."
  }
};
