// Package proposal renders a client proposal as HTML and stores its printed file.
package proposal

import (
	"embed"
	"fmt"
	"html/template"
	"regexp"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"adret/server/api"
)

//go:embed templates
var templateFiles embed.FS

var documentTemplate = template.Must(template.New("document.html").Funcs(template.FuncMap{
	"formatNumber":    formatNumber,
	"formatCompact":   formatCompact,
	"formatEuros":     formatEuros,
	"formatYears":     formatYears,
	"formatDate":      formatDate,
	"formatSIREN":     formatSIREN,
	"formatDirection": formatDirection,
}).ParseFS(templateFiles, "templates/*"))

const (
	maxRegularNameLength  = 60
	maxRegularBlockLength = 260
)

var imageDataURIPattern = regexp.MustCompile(`^data:image/(png|jpeg);base64,[A-Za-z0-9+/=]+$`)

// Party is the client or the installer. Absent values are empty.
type Party struct {
	Name     string
	Address  string
	Postcode string
	City     string
}

// GetSizeClass returns the CSS class that keeps a long name or address within its block.
func (p Party) GetSizeClass() string {
	switch {
	case utf8.RuneCountInString(p.Name+p.Address+p.City) > maxRegularBlockLength:
		return "long-text"
	case utf8.RuneCountInString(p.Name) > maxRegularNameLength:
		return "long-name"
	default:
		return ""
	}
}

// Installer is the organisation that issues the proposal.
type Installer struct {
	Party
	Phone     string
	Email     string
	SIREN     string
	RGENumber string
	// Logo is a PNG or JPEG data URI.
	Logo string
}

// Document holds everything that one version prints.
type Document struct {
	Version     int
	IssuedOn    time.Time
	ValidUntil  time.Time
	Client      Party
	Departement string
	Installer   Installer
	DataCredit  string
	KWp         float64
	AnnualKWh   float64
	SystemCost  decimal.Decimal
	Content     api.ProposalContent
}

// documentView is the data of the templates.
type documentView struct {
	Document
	Logo    template.URL
	Roof    roofView
	Energy  energyView
	Finance financeView
}

// RenderHTML returns A4 pages that load no external resource. The Lato font is named but not
// embedded. The document must have passed ValidateFigures.
func RenderHTML(document Document) (string, error) {
	finance, err := newFinanceView(document)
	if err != nil {
		return "", fmt.Errorf("render proposal: %w", err)
	}
	view := documentView{
		Document: document,
		Roof:     newRoofView(document.Content),
		Energy:   newEnergyView(document),
		Finance:  finance,
	}
	if imageDataURIPattern.MatchString(document.Installer.Logo) {
		view.Logo = template.URL(document.Installer.Logo)
	}
	var html strings.Builder
	if err := documentTemplate.Execute(&html, view); err != nil {
		return "", fmt.Errorf("render proposal: %w", err)
	}
	return html.String(), nil
}
