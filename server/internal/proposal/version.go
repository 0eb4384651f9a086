package proposal

import (
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/clock"
	"adret/server/internal/referencedata"
	"adret/server/internal/store"
)

// Every device stores the HTML of every version, in values of at most 500 kB.
const maxHTMLBytes = 450_000

// Request holds the fields that create a proposal. They have passed the schema.
type Request struct {
	ProjectID    uuid.UUID           `json:"projectId"`
	SimulationID uuid.UUID           `json:"simulationId"`
	KWp          float64             `json:"kWp"`
	AnnualKWh    float64             `json:"annualKWh"`
	SystemCost   decimal.Decimal     `json:"systemCost"`
	Content      api.ProposalContent `json:"content"`
}

// Version is what the server adds to a request.
type Version struct {
	Number     int
	ValidUntil clock.Date
	HTML       string
}

// PrepareVersion numbers and renders the next version of a project's proposal. The organisation's
// write lock, which tx holds, keeps the number free until the caller has inserted it.
func PrepareVersion(tx *store.Tx, request Request, today clock.Date) (Version, error) {
	if request.SimulationID != request.ProjectID {
		return Version{}, apperror.Invalid("simulationId", apperror.FieldInvalid, "must equal projectId")
	}
	if err := ValidateFigures(request.KWp, request.AnnualKWh, request.Content); err != nil {
		return Version{}, apperror.Invalid("content", apperror.FieldInvalid, "%s", err)
	}

	var project store.Project
	if err := tx.Take(&project, "id = ?", request.ProjectID).Error; errors.Is(err, gorm.ErrRecordNotFound) {
		return Version{}, apperror.NotFound("project %s does not exist", request.ProjectID)
	} else if err != nil {
		return Version{}, fmt.Errorf("read the project of a proposal: %w", err)
	}
	var organisation store.Organisation
	if err := tx.Take(&organisation, "id = ?", tx.OrgID).Error; err != nil {
		return Version{}, fmt.Errorf("read the organisation of a proposal: %w", err)
	}
	version := Version{ValidUntil: today.AddDays(organisation.ProposalValidityDays)}
	err := tx.Model(&store.Proposal{}).Where("project_id = ?", project.ID).
		Select("coalesce(max(version), 0) + 1").Scan(&version.Number).Error
	if err != nil {
		return Version{}, fmt.Errorf("number a proposal: %w", err)
	}

	version.HTML, err = RenderHTML(Document{
		Version:     version.Number,
		IssuedOn:    today.ToTime(),
		ValidUntil:  version.ValidUntil.ToTime(),
		Client:      newClient(project),
		Departement: project.Departement,
		Installer:   newInstaller(organisation),
		DataCredit:  referencedata.GetBundle().Data.Solar.Credit,
		KWp:         request.KWp,
		AnnualKWh:   request.AnnualKWh,
		SystemCost:  request.SystemCost,
		Content:     request.Content,
	})
	if len(version.HTML) > maxHTMLBytes {
		return Version{}, apperror.LimitExceeded("the proposal takes %d bytes of HTML; the limit is %d", len(version.HTML), maxHTMLBytes)
	}
	return version, err
}

func newClient(project store.Project) Party {
	return Party{
		Name:     strings.TrimSpace(getText(project.ClientFirstName) + " " + project.ClientName),
		Address:  project.Address,
		Postcode: project.Postcode,
		City:     getText(project.City),
	}
}

func newInstaller(organisation store.Organisation) Installer {
	return Installer{
		Party: Party{
			Name:     organisation.Name,
			Address:  getText(organisation.Address),
			Postcode: getText(organisation.Postcode),
			City:     getText(organisation.City),
		},
		Phone:     getText(organisation.Phone),
		Email:     getText(organisation.Email),
		SIREN:     organisation.Siren,
		RGENumber: getText(organisation.RgeNumber),
		Logo:      getText(organisation.Logo),
	}
}

func getText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
