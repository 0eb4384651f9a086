package proposal

import (
	"fmt"
	"math"
	"strings"

	"adret/server/api"
)

const (
	figureMarginMM  = 8
	outlineWidthMM  = 0.18
	maxScaleBarPart = 0.25
)

type rgbColor struct{ red, green, blue float64 }

type shapeStyle struct {
	fill    rgbColor
	stroke  string
	opacity float64
}

var shapeStyles = map[api.ProposalShapeKind]shapeStyle{
	api.ProposalShapeKindWall:  {rgbColor{246, 238, 226}, "#B8AC9A", 1},
	api.ProposalShapeKindFace:  {rgbColor{222, 124, 82}, "#8F4325", 1},
	api.ProposalShapeKindPanel: {rgbColor{27, 56, 112}, "#B9CBEA", 1},
	api.ProposalShapeKindShade: {rgbColor{17, 24, 39}, "#111827", 0.4},
}

// drawing is a roof view, defined once in the document and placed by figures.
type drawing struct {
	ID    string
	Paths []drawingPath
}

type drawingPath struct {
	Data    string
	Fill    string
	Stroke  string
	Opacity float64
}

// figure places a drawing in the middle of a frame. Lengths are millimetres.
type figure struct {
	DrawingID     string
	Width, Height float64
	X, Y, Scale   float64
	StrokeWidth   float64
	Labels        []figureLabel
	ScaleBarM     float64
	ScaleBarWidth float64
}

type figureLabel struct {
	Number int
	X, Y   float64
}

func newDrawing(id string, view api.ProposalView) drawing {
	paths := make([]drawingPath, len(view.Shapes))
	for index, shape := range view.Shapes {
		style := shapeStyles[shape.Kind]
		paths[index] = drawingPath{
			Data:    formatPathData(shape.Polygons),
			Fill:    formatLitColor(style.fill, shape.Lightness),
			Stroke:  style.stroke,
			Opacity: style.opacity,
		}
	}
	return drawing{ID: id, Paths: paths}
}

func formatPathData(polygons [][]int) string {
	var data strings.Builder
	for _, polygon := range polygons {
		data.WriteString("M" + strings.Trim(fmt.Sprint(polygon), "[]") + "Z")
	}
	return data.String()
}

func formatLitColor(color rgbColor, lightness float64) string {
	factor := 0.62 + 0.38*lightness
	return fmt.Sprintf("#%02X%02X%02X", int(color.red*factor), int(color.green*factor), int(color.blue*factor))
}

func newFigure(drawingID string, view api.ProposalView, width, height float64) figure {
	viewWidth, viewHeight := float64(view.Width), float64(view.Height)
	scale := min((width-2*figureMarginMM)/viewWidth, (height-2*figureMarginMM)/viewHeight)
	result := figure{
		DrawingID:   drawingID,
		Width:       width,
		Height:      height,
		X:           roundCoordinate((width - viewWidth*scale) / 2),
		Y:           roundCoordinate((height - viewHeight*scale) / 2),
		Scale:       scale,
		StrokeWidth: roundCoordinate(outlineWidthMM / scale),
	}
	for _, label := range view.Labels {
		result.Labels = append(result.Labels, figureLabel{
			Number: label.FaceNumber,
			X:      roundCoordinate(result.X + float64(label.X)*scale),
			Y:      roundCoordinate(result.Y + float64(label.Y)*scale),
		})
	}
	millimetresPerMetre := view.UnitsPerMetre * scale
	result.ScaleBarM = math.Max(1, roundUpToStep(width*maxScaleBarPart/millimetresPerMetre/2))
	result.ScaleBarWidth = roundCoordinate(result.ScaleBarM * millimetresPerMetre)
	return result
}
