export const pipeline = {
  "title": "Pipeline",
  "columns": "Operations by status",
  "volumeUnit": "MWhc",
  "listSummary_one": "{{count}} operation · {{volume}} · {{amount}}",
  "listSummary_other": "{{count}} operations · {{volume}} · {{amount}}",
  "unpriced_one": "{{count}} has no obligated party yet, so its value is not counted.",
  "unpriced_other": "{{count}} have no obligated party yet, so their value is not counted.",
  "descriptions": {
    "draft": "Incomplete, or failing a criterion",
    "eligible": "Ready to be filed or batched",
    "filed": "Handed to their obligated party, not yet in a batch",
    "batched": "In an open, closed or exported batch",
    "validated": "Validated, awaiting settlement",
    "paid": "In a fully settled batch",
    "rejected": "Rejected, to correct and resubmit"
  },
  "emptyColumn": "No operation at this stage",
  "emptyTitle": "Nothing to track yet",
  "emptyMessage": "CEE operations added to a project appear here, from draft to payment.",
  "emptyAction": "Go to projects",
  "actions": {
    "deadlines": {
      "title": "Filing deadlines",
      "caption": "within 60 days",
      "empty": "No operation has to be filed within 60 days."
    },
    "qualifications": {
      "title": "RGE expiring",
      "caption": "within 60 days",
      "empty": "No qualification expires within 60 days."
    },
    "balances": {
      "title": "Balances due",
      "caption": "on closed batches",
      "empty": "Every closed batch is settled."
    },
    "grants": {
      "title": "MaPrimeRénov’",
      "caption": "awaiting ANAH",
      "empty": "No application awaits a decision or a payment."
    },
    "emptyTitle": "Nothing to do here",
    "expiresOn": "Expires {{date}}",
    "submittedOn": "submitted {{date}}"
  },
  "filing": {
    "action": "File with the obligated party",
    "submit": "File",
    "date": "Filing date",
    "warnings": "To confirm before filing",
    "acknowledge": "I have checked these points",
    "acknowledgeError": "Confirm these points to file the operation",
    "noParty": "An admin must first add an obligated party in Settings.",
    "done": "Operation filed",
    "withdraw": "Withdraw filing",
    "withdrawn": "Filing withdrawn"
  },
  "case": {
    "title": "CEE case",
    "filedOn": "Filed with {{party}} on {{date}}",
    "notFiled": "Not filed yet.",
    "needsEligibility": "It can be filed once every criterion passes.",
    "saveFirst": "Save your changes first.",
    "deadlineMessage": "An operation must be filed less than 12 months after completion.",
    "original": "Rejected operation that it replaces",
    "copy": "Resubmission"
  }
};
