package proposal

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/proposal/proposaltest"
)

func newDocument() Document {
	return Document{
		Version:    1,
		IssuedOn:   time.Date(2027, time.January, 2, 0, 0, 0, 0, time.UTC),
		ValidUntil: time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC),
		Client:     Party{Name: "Durand"},
		Installer:  Installer{Party: Party{Name: "Soleil du Rhône"}, SIREN: "012345678"},
		KWp:        proposaltest.KWp,
		AnnualKWh:  proposaltest.AnnualKWh,
		SystemCost: decimal.RequireFromString("12500.5"),
		Content:    proposaltest.NewContent(),
	}
}

// renderDocument returns the HTML with ordinary spaces in place of no-break ones.
func renderDocument(t *testing.T, document Document) string {
	t.Helper()
	html, err := RenderHTML(document)
	require.NoError(t, err)
	return strings.NewReplacer(noBreakSpace, " ", "&nbsp;", " ").Replace(html)
}

func TestValuesAreWrittenInFrench(t *testing.T) {
	html := renderDocument(t, newDocument())

	for _, expected := range []string{"12 500,50 €", "393,18 €", "22,9 ans", "−13 %", "1er février 2027", "012 345 678"} {
		assert.Contains(t, html, expected)
	}
}

func TestUserTextStaysText(t *testing.T) {
	markup := `</title><script>alert("x")</script>`
	party := Party{Name: markup, Address: markup, City: markup}
	document := newDocument()
	document.Client = party
	document.Installer = Installer{Party: party, Phone: markup, Email: markup, RGENumber: markup}
	document.Content.Faces[0].Name = &markup

	html := renderDocument(t, document)

	assert.NotContains(t, html, "<script")
	assert.Contains(t, html, "&lt;script&gt;")
}

func TestLogoIsInlined(t *testing.T) {
	document := newDocument()
	document.Installer.Logo = "data:image/png;base64,AAAA"

	assert.Contains(t, renderDocument(t, document), `<img src="data:image/png;base64,AAAA"`)
}

func TestLogoThatIsNotAnInlineImageIsLeftOut(t *testing.T) {
	document := newDocument()
	document.Installer.Logo = "https://logo.example/logo.png"

	assert.NotContains(t, renderDocument(t, document), "<img")
}

func TestStudyOfZerosShowsDashes(t *testing.T) {
	document := newDocument()
	document.AnnualKWh, document.SystemCost = 0, decimal.Zero
	content := &document.Content
	content.ConsumptionKWh, content.SelfConsumedKWh, content.PaybackYears, content.RoiPct = 0, 0, nil, nil
	content.SelfConsumptionSavings, content.SurplusRevenue = "0", "0"
	for _, series := range [][]float64{content.MonthlyKWh, content.SummerDay.ProductionKW, content.SummerDay.ConsumptionKW} {
		clear(series)
	}

	html := renderDocument(t, document)

	assert.Contains(t, html, "<dt>Temps de retour</dt><dd>—</dd>")
	assert.NotRegexp(t, `NaN|\bInf\b|ZgotmplZ`, html)
}

func TestTwelveFacesShareThePageOfTheViews(t *testing.T) {
	assert.Len(t, paginateFaces(make([]api.ProposalFace, 12)), 1)
}

func TestFiftyLongNamesContinueOnFurtherPages(t *testing.T) {
	faces := slices.Repeat([]api.ProposalFace{{Name: new(strings.Repeat("W", 200))}}, 50)

	rowCount := 0
	for _, table := range paginateFaces(faces) {
		assert.LessOrEqual(t, measureTable(table), float64(roofPageHeightMM))
		rowCount += len(table.Rows)
	}
	assert.Equal(t, 50, rowCount)
}

func TestFormatNumber(t *testing.T) {
	for value, expected := range map[float64]string{12.5: "13", -0.2: "0", -1234567.5: "−1\u00a0234\u00a0568"} {
		assert.Equal(t, expected, formatNumber(value, 0))
	}
}

func TestFormatDirection(t *testing.T) {
	for azimuth, expected := range map[float64]string{0: "Sud", -90: "Est", 50: "Sud-ouest", 180: "Nord", -180: "Nord"} {
		assert.Equal(t, expected, formatDirection(azimuth), fmt.Sprint(azimuth))
	}
}

func TestValidateFiguresRefusesInconsistentContent(t *testing.T) {
	changesByMessage := map[string]func(*api.ProposalContent){
		"has no panel":               func(c *api.ProposalContent) { c.Faces[0].PanelCount = 0 },
		"10 panels of 500 Wp":        func(c *api.ProposalContent) { c.PanelWp = 500 },
		"content.faces adds up":      func(c *api.ProposalContent) { c.Faces[0].AnnualKWh = 9000 },
		"content.monthlyKWh adds up": func(c *api.ProposalContent) { c.MonthlyKWh[0] = 0 },
		"exceeds":                    func(c *api.ProposalContent) { c.ConsumptionKWh = 1000 },
		"odd number of coordinates":  func(c *api.ProposalContent) { c.PlanView.Shapes[0].Polygons[0] = make([]int, 7) },
	}
	for message, change := range changesByMessage {
		t.Run(message, func(t *testing.T) {
			content := proposaltest.NewContent()
			change(&content)

			assert.ErrorContains(t, ValidateFigures(proposaltest.KWp, proposaltest.AnnualKWh, content), message)
		})
	}
}
