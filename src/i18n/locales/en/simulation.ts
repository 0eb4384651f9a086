export const simulation = {
  "title": "Simulation",
  "saved": "Simulation saved",
  "openDesigner": "Open the Roof Designer",
  "unplacedPanels_one": "{{count}} panel does not fit on its face, but is counted in these figures.",
  "unplacedPanels_other": "{{count}} panels do not fit on their face, but are counted in these figures.",
  "blocked": {
    "no_panels": {
      "title": "No panels to simulate",
      "message": "At least one roof face needs panels."
    },
    "invalid_tilt": {
      "title": "A tilt is not valid",
      "message": "The tilt of each roof face must be between 0 and 90°."
    },
    "no_yield_table": {
      "title": "No solar data for this département",
      "message": "The yield tables cover mainland France and Corsica. CEE operations are still available for this project."
    }
  },
  "units": {
    "kWp": "kWp",
    "wp": "Wp",
    "years_one": "year",
    "years_other": "years"
  },
  "figures": {
    "power": "Peak power",
    "panels_one": "{{count}} panel of {{panelWp}} Wp",
    "panels_other": "{{count}} panels of {{panelWp}} Wp",
    "production": "Annual production",
    "specificYield": "{{value}} kWh per kWp",
    "selfConsumption": "Self-consumption",
    "usedOnSite": "{{value}} kWh used on site",
    "savings": "Annual savings",
    "fromSurplus": "Including {{amount}} of sales",
    "payback": "Payback",
    "forCost": "For a cost of {{amount}}",
    "noSavings": "No savings",
    "roi": "20-year ROI",
    "finalBalance": "Balance: {{amount}}",
    "needsConsumption": "Consumption needed",
    "needsCost": "System cost needed"
  },
  "inputs": {
    "consumptionTitle": "Household",
    "consumption": "Annual consumption",
    "consumptionHint": "It is on the client’s electricity bill.",
    "daytimeShare": "Daytime share",
    "automatic": "Computed",
    "shareSource": {
      "standard_profile": "Computed hour by hour from the national profile. Type a value to replace it.",
      "load_curve": "Computed hour by hour from the Linky readings.",
      "manual": "Typed by hand. A guessed share often overstates the savings."
    },
    "useComputedShare": "Use the computed {{share}}",
    "financeTitle": "Cost and tariffs",
    "cost": "System cost",
    "buyPrice": "Purchase price",
    "sellPrice": "Feed-in price",
    "tariffDate": "Tariff of {{date}}",
    "defaultTariff": "Tariff of {{date}}: {{price}}",
    "systemTitle": "Equipment",
    "panelWp": "Panel power",
    "systemLoss": "System loss",
    "neededForProposal": "Needed to generate the proposal"
  },
  "linky": {
    "title": "Linky readings",
    "import": "Import Linky files",
    "replace": "Replace the files",
    "remove": "Remove the Linky readings",
    "hint": "Hourly consumption from the client’s Enedis account: one or more CSV or XLSX files.",
    "offline": "Connect to import Linky files.",
    "imported": "Linky readings imported",
    "failed": "Nothing was imported",
    "fileAndLine": "{{name}}, line {{line}}",
    "period": "{{firstDate}} to {{lastDate}}",
    "measured_one": "Measured over {{count}} day",
    "measured_other": "Measured over {{count}} days",
    "annual": "Over a year",
    "useAnnualEnergy": "Use as annual consumption",
    "filledMonths": "Filled from the national profile: {{months}}",
    "allMonthsMeasured": "All twelve months are measured."
  },
  "energy": {
    "selfConsumed": "Self-consumed",
    "surplus": "Surplus",
    "consumption": "Consumption"
  },
  "monthly": {
    "title": "Monthly production",
    "description": "In kWh. Tap a month to see its values.",
    "year": "Whole year",
    "period": "{{period}}: {{energy}}"
  },
  "cashFlow": {
    "title": "Cumulative cash flow over 20 years",
    "paidBack": "Paid back during year {{year}}, then {{amount}} gained, at constant tariffs.",
    "notPaidBack": "{{amount}} is still to be recovered after 20 years, at constant tariffs.",
    "deficit": "Still to recover (€)",
    "gain": "Net gain (€)"
  },
  "days": {
    "title": "Typical days",
    "description": "Mean power in kW, hour by hour.",
    "summer": "Summer (July)",
    "winter": "Winter (January)",
    "hour": "{{hour}}:00",
    "totals": "{{produced}} kWh produced, {{consumed}} kWh consumed"
  },
  "losses": {
    "title": "Losses by face",
    "description": "From {{referenceYield}} kWh per kWp in this département, facing south at 30°.",
    "face_one": "{{direction}} · {{tilt}}° · {{count}} panel",
    "face_other": "{{direction}} · {{tilt}}° · {{count}} panels",
    "orientation": "Orientation",
    "orientationGain": "Orientation gain",
    "shade": "Shade",
    "system": "System"
  }
};
