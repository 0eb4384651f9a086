package proposal

import (
	"fmt"
	"math"
	"strings"
)

// Chart lengths are millimetres.
const (
	axisLabelWidthMM  = 14
	axisLabelHeightMM = 6
	chartTopMarginMM  = 5
	maxGridStepCount  = 5
)

// chart is a frame with a vertical scale, and the marks drawn in it.
type chart struct {
	Width, Height float64
	Left, Bottom  float64
	GridLines     []gridLine
	Bars          []chartBar
	Areas         []chartArea
	Labels        []chartLabel
	lowest        float64
	highest       float64
}

type gridLine struct {
	Y      float64
	Text   string
	IsZero bool
}

type chartBar struct {
	X, Y, Width, Height float64
	Class               string
}

type chartArea struct {
	Points string
	Class  string
}

type chartLabel struct {
	X, Y  float64
	Text  string
	Class string
}

func roundCoordinate(value float64) float64 {
	return math.Round(value*100) / 100
}

// roundUpToStep returns the smallest of 1, 2 or 5 times a power of ten that is not below value.
func roundUpToStep(value float64) float64 {
	magnitude := math.Pow(10, math.Floor(math.Log10(value)))
	for _, multiple := range []float64{1, 2, 5} {
		if value <= multiple*magnitude {
			return multiple * magnitude
		}
	}
	return 10 * magnitude
}

// newChart returns a frame whose scale covers zero, lowest and highest, on round steps.
func newChart(width, height, lowest, highest float64) *chart {
	lowest, highest = min(lowest, 0), max(highest, 0)
	if highest-lowest < 0.1 {
		highest = lowest + 0.1
	}
	step := roundUpToStep((highest - lowest) / maxGridStepCount)
	firstStep, lastStep := int(math.Floor(lowest/step)), int(math.Ceil(highest/step))
	frame := &chart{
		Width:   width,
		Height:  height,
		Left:    axisLabelWidthMM,
		Bottom:  height - axisLabelHeightMM,
		lowest:  float64(firstStep) * step,
		highest: float64(lastStep) * step,
	}
	for stepIndex := firstStep; stepIndex <= lastStep; stepIndex++ {
		value := float64(stepIndex) * step
		frame.GridLines = append(frame.GridLines, gridLine{frame.getY(value), formatCompact(value, 2), stepIndex == 0})
	}
	return frame
}

func (c *chart) getY(value float64) float64 {
	return roundCoordinate(c.Bottom - (value-c.lowest)/(c.highest-c.lowest)*(c.Bottom-chartTopMarginMM))
}

// getX returns the middle of one of slotCount equal slots.
func (c *chart) getX(slotIndex, slotCount int) float64 {
	return roundCoordinate(c.Left + (float64(slotIndex)+0.5)*(c.Width-c.Left)/float64(slotCount))
}

func (c *chart) addBar(slotIndex, slotCount int, from, to float64, class string) {
	width := roundCoordinate(0.64 * (c.Width - c.Left) / float64(slotCount))
	top, bottom := c.getY(max(from, to)), c.getY(min(from, to))
	x := roundCoordinate(c.getX(slotIndex, slotCount) - width/2)
	c.Bars = append(c.Bars, chartBar{x, top, width, roundCoordinate(bottom - top), class})
}

func (c *chart) addLine(values []float64, class string) {
	points := make([]string, len(values))
	for index, value := range values {
		points[index] = fmt.Sprintf("%g,%g", c.getX(index, len(values)), c.getY(value))
	}
	c.Areas = append(c.Areas, chartArea{strings.Join(points, " "), class})
}

func (c *chart) addAxisLabel(slotIndex, slotCount int, text string) {
	c.Labels = append(c.Labels, chartLabel{c.getX(slotIndex, slotCount), c.Height - 1.5, text, "axis"})
}

func (c *chart) addValueLabel(slotIndex, slotCount int, value float64) {
	y := roundCoordinate(c.getY(value) - 1.4)
	c.Labels = append(c.Labels, chartLabel{c.getX(slotIndex, slotCount), y, formatNumber(value, 0), "value"})
}
