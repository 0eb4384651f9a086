package export

import (
	"io"

	"adret/server/api"
)

// WriteAnnexTable writes document as an XLSX workbook that holds the tableau récapitulatif of
// annex 6-1 of the arrêté of 2014-09-04.
func WriteAnnexTable(writer io.Writer, document Document) error {
	rows := func(yield func(Operation, error) bool) {
		for _, operation := range document.Operations {
			if !yield(operation, nil) {
				return
			}
		}
	}
	return writeWorkbook(writer, "Tableau récapitulatif", listAnnexColumns(document.Party), rows)
}

func listAnnexColumns(party api.PartySnapshot) []column[Operation] {
	return []column[Operation]{
		{"Raison sociale du demandeur", 28, textFormat, func(Operation) any { return party.Name }},
		{"SIREN du demandeur", 14, textFormat, func(Operation) any { return party.Siren }},
		{"Référence EMMY de la demande", 18, textFormat, nil},
		{"Référence interne de l'opération", 18, textFormat, func(row Operation) any { return row.Reference }},
		{"Nom du bénéficiaire de l'opération", 24, textFormat, func(row Operation) any { return normalizePersonName(row.Snapshot.ClientName) }},
		{"Prénom du bénéficiaire de l'opération", 20, textFormat, func(row Operation) any { return normalizePersonName(row.Snapshot.ClientFirstName) }},
		{"Adresse de l'opération", 36, textFormat, func(row Operation) any { return row.Snapshot.Address }},
		{"Code postal (sans Cedex)", 14, textFormat, func(row Operation) any { return row.Snapshot.Postcode }},
		{"Ville", 22, textFormat, func(row Operation) any { return row.Snapshot.City }},
		{"Volume CEE « hors précarité énergétique » (kWh cumac)", 22, integerFormat, func(row Operation) any { return row.getClassCumac(api.CertificateClassStandard) }},
		{"Volume CEE « précarité énergétique » (kWh cumac)", 22, integerFormat, func(row Operation) any { return row.getClassCumac(api.CertificateClassPrecarity) }},
		{"Référence de la fiche d'opération standardisée", 20, textFormat, func(row Operation) any { return row.SheetCode }},
		{"Date d'engagement de l'opération", 16, dateFormat, func(row Operation) any { return row.SignedAt }},
		{"Date de la facture", 14, dateFormat, func(row Operation) any { return row.CompletedAt }},
		{"Nature de la bonification", 14, textFormat, func(row Operation) any { return row.BonusCode }},
		{"SIREN du professionnel", 14, textFormat, func(row Operation) any { return row.Snapshot.ContractorSiren }},
		{"Raison sociale du professionnel", 28, textFormat, func(row Operation) any { return row.Snapshot.ContractorName }},
		{"SIREN du sous-traitant", 14, textFormat, nil},
		{"Raison sociale du sous-traitant", 18, textFormat, nil},
		{"Nature du rôle actif et incitatif", 16, textFormat, func(row Operation) any { return row.getIncentiveKind() }},
		{"SIREN de l'organisme de contrôle", 16, textFormat, nil},
		{"Raison sociale de l'organisme de contrôle", 20, textFormat, nil},
		{"SIRET de l'entreprise ayant réalisé l'opération", 20, textFormat, func(row Operation) any { return row.Snapshot.ContractorSiret }},
		{"Numéro de téléphone du bénéficiaire", 18, textFormat, func(row Operation) any { return row.Snapshot.Phone }},
		{"Adresse de courriel du bénéficiaire", 28, textFormat, func(row Operation) any { return row.Snapshot.Email }},
		{"Montant du rôle actif et incitatif (€)", 16, amountFormat, func(row Operation) any { return row.IncentiveAmount }},
		{"Commentaire", 16, textFormat, nil},
		// Required since 2026-07-01. Their official position is unknown, so they come last.
		{"Coût de l'opération (€)", 16, amountFormat, func(row Operation) any { return row.CostAmount }},
		{"Montant des aides hors CEE (€)", 16, amountFormat, func(row Operation) any { return row.GrantAmount }},
	}
}
