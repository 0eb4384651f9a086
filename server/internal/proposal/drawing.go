package proposal

import (
	"fmt"
	"math"
	"strings"

	"adret/server/api"
)

const (
	figureMarginMM  = 7
	outlineWidthMM  = 0.18
	maxScaleBarPart = 0.25
)

type rgbColor struct{ red, green, blue float64 }

// shapeStyle fills a shape with a colour between dark and light, by its intensity.
type shapeStyle struct {
	dark, light rgbColor
	stroke      string
}

var shapeStyles = map[api.ProposalShapeKind]shapeStyle{
	api.ProposalShapeKindWall:    {rgbColor{185, 178, 166}, rgbColor{251, 247, 239}, "#B8AC9A"},
	api.ProposalShapeKindOpening: {rgbColor{51, 70, 95}, rgbColor{84, 110, 143}, "#FFFFFF"},
	api.ProposalShapeKindFace:    {rgbColor{122, 59, 40}, rgbColor{222, 128, 86}, "#8F4325"},
	api.ProposalShapeKindTerrace: {rgbColor{140, 147, 158}, rgbColor{196, 202, 211}, "#6B7280"},
	api.ProposalShapeKindPanel:   {rgbColor{16, 28, 54}, rgbColor{24, 48, 98}, "#9FB0C8"},
	api.ProposalShapeKindZone:    {rgbColor{92, 72, 190}, rgbColor{92, 72, 190}, "#5C48BE"},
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
	IsZone  bool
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
		paths[index] = newDrawingPath(shape)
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

func newDrawingPath(shape api.ProposalShape) drawingPath {
	path := drawingPath{Data: formatPathData(shape.Polygons), Opacity: 1, IsZone: shape.Kind == api.ProposalShapeKindZone}
	if shape.Kind == api.ProposalShapeKindShadow {
		// Each page sets the colour, to suit its background.
		path.Fill, path.Stroke = "currentColor", "currentColor"
		return path
	}
	style := shapeStyles[shape.Kind]
	path.Fill, path.Stroke = mixColors(style.dark, style.light, shape.Intensity), style.stroke
	if path.IsZone {
		path.Opacity = roundCoordinate(0.25 + 0.35*shape.Intensity)
	}
	return path
}

func mixColors(from, to rgbColor, ratio float64) string {
	mixChannel := func(start, end float64) int { return int(start + (end-start)*ratio) }
	return fmt.Sprintf("#%02X%02X%02X", mixChannel(from.red, to.red), mixChannel(from.green, to.green), mixChannel(from.blue, to.blue))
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
	if view.UnitsPerMetre != nil {
		millimetresPerMetre := *view.UnitsPerMetre * scale
		result.ScaleBarM = math.Max(1, roundUpToStep(width*maxScaleBarPart/millimetresPerMetre/2))
		result.ScaleBarWidth = roundCoordinate(result.ScaleBarM * millimetresPerMetre)
	}
	return result
}
