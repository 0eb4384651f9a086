package export

import (
	"encoding/xml"
	"fmt"
	"io"
	"maps"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"adret/server/api"
)

// This file is the whole XML mapping. api/registry-export.xsd describes its output.

const registryFormatVersion = "3"

// xmlText is user input. encoding/xml alone would write U+FFFD for each control character.
type xmlText string

func (text xmlText) MarshalText() ([]byte, error) {
	return []byte(removeControlCharacters(string(text))), nil
}

type xmlBatch struct {
	XMLName        xml.Name       `xml:"lot"`
	Version        string         `xml:"version,attr"`
	Reference      string         `xml:"reference"`
	ClosedAt       string         `xml:"dateCloture"`
	PartyName      xmlText        `xml:"demandeur>raisonSociale"`
	PartySiren     string         `xml:"demandeur>siren"`
	PartyAccountID xmlText        `xml:"demandeur>compteRegistre"`
	OperationCount int            `xml:"totaux>nombreOperations"`
	StandardCumac  string         `xml:"totaux>volumeClassique"`
	PrecarityCumac string         `xml:"totaux>volumePrecarite"`
	TotalCumac     string         `xml:"totaux>volumeTotal"`
	Operations     []xmlOperation `xml:"operations>operation"`
}

// xmlOperation follows the column order of annex 6. Fields that Adret never fills stay empty.
type xmlOperation struct {
	PartyName          xmlText        `xml:"raisonSocialeDemandeur"`
	PartySiren         string         `xml:"sirenDemandeur"`
	RegistryReference  string         `xml:"referenceEmmy"`
	Reference          string         `xml:"referenceInterne"`
	ClientName         xmlText        `xml:"nomBeneficiaire"`
	ClientFirstName    xmlText        `xml:"prenomBeneficiaire"`
	Address            xmlText        `xml:"adresse"`
	Postcode           string         `xml:"codePostal"`
	City               xmlText        `xml:"ville"`
	StandardCumac      string         `xml:"volumeClassique"`
	PrecarityCumac     string         `xml:"volumePrecarite"`
	SheetCode          xmlText        `xml:"fiche"`
	SignedAt           string         `xml:"dateEngagement"`
	CompletedAt        string         `xml:"dateFacture"`
	BonusCode          xmlText        `xml:"natureBonification"`
	ContractorSiren    string         `xml:"sirenProfessionnel"`
	ContractorName     xmlText        `xml:"raisonSocialeProfessionnel"`
	SubcontractorSiren string         `xml:"sirenSousTraitant"`
	SubcontractorName  string         `xml:"raisonSocialeSousTraitant"`
	IncentiveKind      string         `xml:"natureRoleActifIncitatif"`
	InspectorSiren     string         `xml:"sirenOrganismeControle"`
	InspectorName      string         `xml:"raisonSocialeOrganismeControle"`
	ContractorSiret    string         `xml:"siretEntreprise"`
	Phone              xmlText        `xml:"telephoneBeneficiaire"`
	Email              xmlText        `xml:"courrielBeneficiaire"`
	IncentiveAmount    string         `xml:"montantRoleActifIncitatif"`
	Comment            string         `xml:"commentaire"`
	CostAmount         string         `xml:"coutOperation"`
	GrantAmount        string         `xml:"montantAidesHorsCee"`
	SheetVersion       xmlText        `xml:"versionFiche"`
	Parameters         []xmlParameter `xml:"parametres>parametre"`
}

type xmlParameter struct {
	Name  xmlText `xml:"nom,attr"`
	Value xmlText `xml:",chardata"`
}

// WriteRegistryXML writes document in Adret's version 3 registry format.
func WriteRegistryXML(writer io.Writer, document Document) error {
	root := xmlBatch{
		Version:        registryFormatVersion,
		Reference:      document.Reference,
		ClosedAt:       document.ClosedAt.UTC().Format(time.RFC3339),
		PartyName:      xmlText(document.Party.Name),
		PartySiren:     document.Party.Siren,
		PartyAccountID: xmlText(document.Party.RegistryAccountID),
		OperationCount: len(document.Operations),
		StandardCumac:  document.StandardCumac.String(),
		PrecarityCumac: document.PrecarityCumac.String(),
		TotalCumac:     document.TotalCumac.String(),
		Operations:     make([]xmlOperation, len(document.Operations)),
	}
	for index, operation := range document.Operations {
		root.Operations[index] = mapXMLOperation(document.Party, operation)
	}

	if _, err := io.WriteString(writer, xml.Header); err != nil {
		return fmt.Errorf("write XML declaration: %w", err)
	}
	encoder := xml.NewEncoder(writer)
	encoder.Indent("", "\t")
	if err := encoder.Encode(root); err != nil {
		return fmt.Errorf("encode batch %s as XML: %w", document.Reference, err)
	}
	return nil
}

func mapXMLOperation(party api.PartySnapshot, operation Operation) xmlOperation {
	snapshot := operation.Snapshot
	return xmlOperation{
		PartyName:       xmlText(party.Name),
		PartySiren:      party.Siren,
		Reference:       operation.Reference,
		ClientName:      xmlText(snapshot.ClientName),
		ClientFirstName: xmlText(snapshot.ClientFirstName),
		Address:         xmlText(snapshot.Address),
		Postcode:        snapshot.Postcode,
		City:            xmlText(snapshot.City),
		StandardCumac:   operation.getClassCumac(api.CertificateClassStandard).String(),
		PrecarityCumac:  operation.getClassCumac(api.CertificateClassPrecarity).String(),
		SheetCode:       xmlText(operation.SheetCode),
		SignedAt:        operation.SignedAt.Format(time.DateOnly),
		CompletedAt:     operation.CompletedAt.Format(time.DateOnly),
		BonusCode:       xmlText(operation.BonusCode),
		ContractorSiren: snapshot.ContractorSiren,
		ContractorName:  xmlText(snapshot.ContractorName),
		IncentiveKind:   operation.getIncentiveKind(),
		ContractorSiret: snapshot.ContractorSiret,
		Phone:           xmlText(snapshot.Phone),
		Email:           xmlText(snapshot.Email),
		IncentiveAmount: formatXMLAmount(operation.IncentiveAmount),
		CostAmount:      formatXMLAmount(operation.CostAmount),
		GrantAmount:     formatXMLAmount(operation.GrantAmount),
		SheetVersion:    xmlText(operation.SheetVersion),
		Parameters:      mapXMLParameters(operation.Parameters),
	}
}

func mapXMLParameters(values map[string]string) []xmlParameter {
	parameters := make([]xmlParameter, 0, len(values))
	for _, name := range slices.Sorted(maps.Keys(values)) {
		parameters = append(parameters, xmlParameter{Name: xmlText(name), Value: xmlText(values[name])})
	}
	return parameters
}

func formatXMLAmount(amount decimal.NullDecimal) string {
	if !amount.Valid {
		return ""
	}
	return amount.Decimal.StringFixed(2)
}
