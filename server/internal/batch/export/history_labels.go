package export

import (
	"slices"
	"time"

	"adret/server/api"
	"adret/server/internal/clock"
)

type historyField struct {
	name  string
	label string
}

// historyFields names the audited columns of batches, operations and settlements, then the keys of
// a party snapshot. A whole record is listed in this order.
var historyFields = []historyField{
	{"reference", "Référence"},
	{"name", "Nom"},
	{"status", "Statut"},
	{"project_id", "Chantier"},
	{"batch_id", "Lot"},
	{"obligated_party_id", "Obligé"},
	{"contractor_id", "Professionnel"},
	{"resubmitted_from_id", "Reprise de"},
	{"sheet_code", "Fiche"},
	{"sheet_version", "Version de la fiche"},
	{"sheet_id", "Barème appliqué"},
	{"visited_at", "Date de la visite technique"},
	{"incentive_offered_at", "Date de l'offre de prime"},
	{"signed_at", "Date d'engagement"},
	{"works_started_at", "Date de début des travaux"},
	{"completed_at", "Date d'achèvement"},
	{"filed_at", "Date de transmission"},
	{"cost_amount", "Coût (€)"},
	{"incentive_amount", "Prime CEE (€)"},
	{"grant_amount", "MaPrimeRénov' (€)"},
	{"base_cumac", "Volume de base (kWh cumac)"},
	{"precarity_factor", "Facteur de précarité"},
	{"final_cumac", "Volume (kWh cumac)"},
	{"bonus_code", "Bonification"},
	{"certificate_class", "Type de certificat"},
	{"acknowledged_warnings", "Avertissements confirmés"},
	{"is_eligible", "Éligible"},
	{"is_rejected", "Rejetée"},
	{"rejection_reason", "Motif du rejet"},
	{"closed_at", "Date de clôture"},
	{"closed_by", "Clôturé par"},
	{"party_snapshot", "Obligé à la clôture"},
	{"exported_at", "Date d'export"},
	{"xml_file_uri", "Fichier XML"},
	{"validated_at", "Date de validation"},
	{"registry_reference", "Référence au registre"},
	{"operation_count", "Nombre d'opérations"},
	{"total_cumac", "Volume total (kWh cumac)"},
	{"standard_cumac", "Volume classique (kWh cumac)"},
	{"precarity_cumac", "Volume précarité (kWh cumac)"},
	{"rejected_cumac", "Volume rejeté (kWh cumac)"},
	{"expected_amount", "Montant attendu (€)"},
	{"settled_amount", "Montant réglé (€)"},
	{"amount", "Montant (€)"},
	{"paid_at", "Date du règlement"},
	{"void_reason", "Motif de l'annulation"},
	{"voided_at", "Date de l'annulation"},
	{"siren", "SIREN"},
	{"registryAccountId", "Compte au registre"},
	{"pricePerMWhc", "Prix classique (€/MWhc)"},
	{"precarityPricePerMWhc", "Prix précarité (€/MWhc)"},
}

var entityLabels = map[api.EntityName]string{
	api.EntityNameBatch:      "Lot",
	api.EntityNameOperation:  "Opération",
	api.EntityNameSettlement: "Règlement",
}

var actionLabels = map[api.MutationAction]string{
	api.MutationActionCreate: "Création",
	api.MutationActionUpdate: "Modification",
	api.MutationActionDelete: "Suppression",
}

var valueLabels = map[string]string{
	"draft":     "Brouillon",
	"eligible":  "Éligible",
	"batched":   "En lot",
	"rejected":  "Rejeté",
	"open":      "Ouvert",
	"closed":    "Clôturé",
	"exported":  "Exporté",
	"validated": "Validé",
	"paid":      "Payé",
	"standard":  "Classique",
	"precarity": "Précarité",
}

var warningLabels = map[api.WarningCode]string{
	api.WarningCodeConstructionYearMissing:    "Année de construction manquante",
	api.WarningCodeBuildingAgeUncertain:       "Âge du bâtiment à vérifier",
	api.WarningCodeQualificationMissing:       "Qualification RGE manquante",
	api.WarningCodeVisitDateMissing:           "Date de la visite technique manquante",
	api.WarningCodeOfferDateMissing:           "Date de l'offre de prime manquante",
	api.WarningCodeWorksStartMissing:          "Date de début des travaux manquante",
	api.WarningCodeDuplicateOperation:         "Même fiche deux fois à cette adresse",
	api.WarningCodeWorksBeforeGrantSubmission: "Travaux commencés avant le dépôt MaPrimeRénov'",
}

func getColumnLabel(name string) string {
	index := slices.IndexFunc(historyFields, func(field historyField) bool { return field.name == name })
	if index < 0 {
		return name
	}
	return historyFields[index].label
}

// formatDateOrInstant returns dd/mm/yyyy. The entry's own timestamp gives the time of an instant.
func formatDateOrInstant(text string) string {
	date := clock.Date(text)
	if instant, err := time.Parse(time.RFC3339, text); err == nil {
		date = clock.DateOf(instant)
	}
	return date.ToTime().Format("02/01/2006")
}
