export const payments = {
  "emptyTitle": "No payment to follow yet",
  "emptyMessage": "Premiums, grants and settlements appear here once the project has an operation.",
  "ceeValue": "CEE value",
  "settledShare": "Settled by the obligated party",
  "received": "CEE settled",
  "costAmount": "Cost of the works",
  "incentiveAmount": "CEE premium",
  "grantAmount": "MaPrimeRénov’",
  "householdRemainder": "Left to pay",
  "partial": "Some operations lack this figure",
  "household": "Household",
  "party": "Obligated party",
  "noParty": "Choose an obligated party on the operation to see its value.",
  "noCost": "Enter the cost on the operation to see what is left to pay.",
  "noBatch": "Not in a batch yet.",
  "provisionalGrant": "MaPrimeRénov’ is not granted yet, so this amount can change.",
  "rejected": "Rejected, so it is left out of the totals."
};
