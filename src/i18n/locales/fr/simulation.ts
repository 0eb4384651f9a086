import type { simulation as english } from '../en/simulation';

export const simulation: typeof english = {
  "title": "Simulation",
  "saved": "Simulation enregistrée",
  "openDesigner": "Ouvrir le dessin de toiture",
  "unplacedPanels_one": "{{count}} panneau ne tient pas sur son pan, mais compte dans ces chiffres.",
  "unplacedPanels_other": "{{count}} panneaux ne tiennent pas sur leur pan, mais comptent dans ces chiffres.",
  "blocked": {
    "no_panels": {
      "title": "Aucun panneau à simuler",
      "message": "Placez des panneaux sur au moins un pan de toiture."
    },
    "invalid_tilt": {
      "title": "Une pente n’est pas valide",
      "message": "La pente de chaque pan doit être comprise entre 0 et 90°."
    },
    "no_yield_table": {
      "title": "Pas de données solaires pour ce département",
      "message": "Les tables de productible couvrent la France métropolitaine. Les opérations CEE restent disponibles pour ce chantier."
    }
  },
  "units": {
    "kWp": "kWc",
    "wp": "Wc",
    "years_one": "an",
    "years_other": "ans"
  },
  "figures": {
    "power": "Puissance",
    "panels_one": "{{count}} panneau de {{panelWp}} Wc",
    "panels_other": "{{count}} panneaux de {{panelWp}} Wc",
    "production": "Production par an",
    "specificYield": "{{value}} kWh par kWc",
    "selfConsumption": "Autoconsommation",
    "usedOnSite": "{{value}} kWh sur place",
    "savings": "Économies par an",
    "fromSurplus": "Dont {{amount}} de vente",
    "payback": "Temps de retour",
    "forCost": "Pour un coût de {{amount}}",
    "noSavings": "Aucune économie",
    "roi": "Rentabilité à 20 ans",
    "finalBalance": "Bilan : {{amount}}",
    "needsConsumption": "Consommation à saisir",
    "needsCost": "Coût à saisir"
  },
  "inputs": {
    "consumptionTitle": "Foyer",
    "consumption": "Consommation annuelle",
    "consumptionHint": "Elle figure sur la facture d’électricité du client.",
    "daytimeShare": "Part consommée en journée",
    "automatic": "Calculée",
    "shareSource": {
      "standard_profile": "Calculée heure par heure sur le profil national. Saisissez une valeur pour la remplacer.",
      "load_curve": "Calculée heure par heure sur les relevés Linky.",
      "manual": "Saisie à la main. Une part estimée surévalue souvent les économies."
    },
    "useComputedShare": "Revenir au calcul ({{share}})",
    "financeTitle": "Coût et tarifs",
    "cost": "Coût de l’installation",
    "buyPrice": "Prix d’achat",
    "sellPrice": "Prix de vente",
    "tariffDate": "Tarif du {{date}}",
    "defaultTariff": "Tarif du {{date}} : {{price}}",
    "systemTitle": "Matériel",
    "panelWp": "Puissance unitaire",
    "systemLoss": "Pertes du système",
    "neededForProposal": "Nécessaire pour générer la proposition"
  },
  "linky": {
    "title": "Relevés Linky",
    "import": "Importer des relevés Linky",
    "replace": "Remplacer les fichiers",
    "remove": "Retirer les relevés Linky",
    "hint": "Consommation horaire du compte Enedis du client : un ou plusieurs fichiers CSV ou XLSX.",
    "offline": "Connectez-vous au réseau pour importer des relevés Linky.",
    "imported": "Relevés Linky importés",
    "failed": "Rien n’a été importé",
    "fileAndLine": "{{name}}, ligne {{line}}",
    "period": "Du {{firstDate}} au {{lastDate}}",
    "measured_one": "Mesuré sur {{count}} jour",
    "measured_other": "Mesuré sur {{count}} jours",
    "annual": "Ramené à un an",
    "useAnnualEnergy": "Reprendre cette consommation",
    "filledMonths": "Complétés par le profil national : {{months}}",
    "allMonthsMeasured": "Les douze mois sont mesurés."
  },
  "energy": {
    "selfConsumed": "Autoconsommé",
    "surplus": "Surplus",
    "consumption": "Consommation"
  },
  "monthly": {
    "title": "Production mensuelle",
    "description": "En kWh. Touchez un mois pour voir ses valeurs.",
    "year": "Année entière",
    "period": "{{period}} : {{energy}}"
  },
  "cashFlow": {
    "title": "Bilan cumulé sur 20 ans",
    "paidBack": "Amorti pendant l’année {{year}}, puis {{amount}} de gain, à tarifs constants.",
    "notPaidBack": "Il reste {{amount}} à amortir après 20 ans, à tarifs constants.",
    "deficit": "Reste à amortir (€)",
    "gain": "Gain net (€)"
  },
  "days": {
    "title": "Journées types",
    "description": "Puissance moyenne en kW, heure par heure.",
    "summer": "Été (juillet)",
    "winter": "Hiver (janvier)",
    "hour": "{{hour}} h",
    "totals": "{{produced}} kWh produits, {{consumed}} kWh consommés"
  },
  "losses": {
    "title": "Pertes par pan",
    "description": "À partir de {{referenceYield}} kWh par kWc dans ce département, plein sud à 30°.",
    "face_one": "{{direction}} · {{tilt}}° · {{count}} panneau",
    "face_other": "{{direction}} · {{tilt}}° · {{count}} panneaux",
    "orientation": "Orientation",
    "orientationGain": "Gain d’orientation",
    "shade": "Ombrage",
    "system": "Système"
  }
};
