package proposal

import (
	"fmt"
	"math"
	"unicode/utf8"

	"adret/server/api"
)

// Pages have a fixed size, because printers disagree on margins and on repeated table headers.
// These lengths, in millimetres, match templates/style.css.
const (
	contentWidthMM    = 178
	roofPageHeightMM  = 228
	coverWidthMM      = 194
	coverHeightMM     = 112
	figureGapMM       = 4
	minFigureHeightMM = 72
	maxFigureHeightMM = 110
	sideWidthMM       = (contentWidthMM - figureGapMM) / 2
	tableFrameMM      = 28
	faceRowMM         = 7.5
	nameLineMM        = 4.2
)

// Names are measured as if every character were a capital W, the widest letter.
const (
	maxInlineNameLength = 14
	nameLineLength      = 52
)

type faceRow struct {
	api.ProposalFace
	Number int
	Label  string
	// HasLongName is true when the name needs a row of its own above the figures.
	HasLongName bool
}

// faceTable is the part of the table of faces that fits on one page.
type faceTable struct {
	Rows   []faceRow
	Totals *faceTotals
}

type faceTotals struct {
	AreaM2     float64
	PanelCount int
	AnnualKWh  float64
}

type roofView struct {
	Drawings          []drawing
	Cover             figure
	Plan, Perspective figure
	PanelCount        int
	HasShade          bool
	FirstTable        faceTable
	FollowingTables   []faceTable
}

func newRoofView(content api.ProposalContent) roofView {
	view := roofView{
		Drawings:   []drawing{newDrawing("plan", content.PlanView), newDrawing("perspective", content.PerspectiveView)},
		Cover:      newFigure("perspective", content.PerspectiveView, coverWidthMM, coverHeightMM),
		PanelCount: countPanels(content.Faces),
	}
	tables := paginateFaces(content.Faces)
	view.FirstTable, view.FollowingTables = tables[0], tables[1:]
	for _, face := range content.Faces {
		view.HasShade = view.HasShade || face.ShadeLossPct > 0
	}

	view.Plan, view.Perspective = arrangeFigures(content, roofPageHeightMM-measureTable(view.FirstTable))
	return view
}

// arrangeFigures stacks the two views or puts them side by side, whichever draws them larger.
func arrangeFigures(content api.ProposalContent, freeHeight float64) (plan, perspective figure) {
	stackedHeight, sideHeight := (freeHeight-figureGapMM)/2, min(freeHeight, maxFigureHeightMM)
	stackedPlan := newFigure("plan", content.PlanView, contentWidthMM, stackedHeight)
	stackedPerspective := newFigure("perspective", content.PerspectiveView, contentWidthMM, stackedHeight)
	sidePlan := newFigure("plan", content.PlanView, sideWidthMM, sideHeight)
	sidePerspective := newFigure("perspective", content.PerspectiveView, sideWidthMM, sideHeight)
	if stackedHeight >= minFigureHeightMM || stackedPlan.Scale+stackedPerspective.Scale > sidePlan.Scale+sidePerspective.Scale {
		return stackedPlan, stackedPerspective
	}
	return sidePlan, sidePerspective
}

func newFaceRow(face api.ProposalFace, number int) faceRow {
	row := faceRow{ProposalFace: face, Number: number, Label: fmt.Sprintf("Pan %d", number)}
	if face.Name != nil && *face.Name != "" {
		row.Label = *face.Name
	}
	row.HasLongName = utf8.RuneCountInString(row.Label) > maxInlineNameLength
	return row
}

func measureRow(row faceRow) float64 {
	if !row.HasLongName {
		return faceRowMM
	}
	lineCount := math.Ceil(float64(utf8.RuneCountInString(row.Label)) / nameLineLength)
	return faceRowMM + lineCount*nameLineMM
}

func measureTable(table faceTable) float64 {
	height := float64(tableFrameMM)
	for _, row := range table.Rows {
		height += measureRow(row)
	}
	return height
}

// paginateFaces returns at least one table. The first shares its page with the views, and the last
// has the totals.
func paginateFaces(faces []api.ProposalFace) []faceTable {
	var tables []faceTable
	var current faceTable
	var totals faceTotals
	availableHeight := float64(roofPageHeightMM - minFigureHeightMM)
	for index, face := range faces {
		row := newFaceRow(face, index+1)
		if measureTable(current)+measureRow(row) > availableHeight {
			tables = append(tables, current)
			current, availableHeight = faceTable{}, roofPageHeightMM
		}
		current.Rows = append(current.Rows, row)
		totals.AreaM2 += face.AreaM2
		totals.PanelCount += face.PanelCount
		totals.AnnualKWh += face.AnnualKWh
	}
	current.Totals = &totals
	return append(tables, current)
}
