package proposal

import (
	"fmt"
	"math"
	"strings"
	"time"

	"github.com/shopspring/decimal"
)

// French typography calls for U+202F between digit groups, but Lato has no glyph for it.
const noBreakSpace = "\u00a0"

var monthNames = [12]string{
	"janvier", "février", "mars", "avril", "mai", "juin",
	"juillet", "août", "septembre", "octobre", "novembre", "décembre",
}

var directionNames = [8]string{"Sud", "Sud-ouest", "Ouest", "Nord-ouest", "Nord", "Nord-est", "Est", "Sud-est"}

func groupDigits(digits string) string {
	for index := len(digits) - 3; index > 0; index -= 3 {
		digits = digits[:index] + noBreakSpace + digits[index:]
	}
	return digits
}

// localiseNumber turns "-12500.50" into "−12 500,50".
func localiseNumber(plain string) string {
	unsigned, isNegative := strings.CutPrefix(plain, "-")
	integerPart, fraction, hasFraction := strings.Cut(unsigned, ".")
	text := groupDigits(integerPart)
	if hasFraction {
		text += "," + fraction
	}
	if isNegative {
		return "−" + text
	}
	return text
}

// formatNumber rounds half away from zero, as the app does.
func formatNumber(value float64, decimalCount int32) string {
	return localiseNumber(decimal.NewFromFloat(value).StringFixed(decimalCount))
}

// formatCompact is formatNumber without trailing zeros.
func formatCompact(value float64, maxDecimalCount int32) string {
	return localiseNumber(decimal.NewFromFloat(value).Round(maxDecimalCount).String())
}

func formatEuros(amount decimal.Decimal, decimalCount int32) string {
	return localiseNumber(amount.StringFixed(decimalCount)) + noBreakSpace + "€"
}

func formatYears(years *float64) string {
	if years == nil {
		return "—"
	}
	if decimal.NewFromFloat(*years).Round(1).LessThan(decimal.NewFromInt(2)) {
		return formatNumber(*years, 1) + noBreakSpace + "an"
	}
	return formatNumber(*years, 1) + noBreakSpace + "ans"
}

func formatDate(date time.Time) string {
	day := fmt.Sprint(date.Day())
	if date.Day() == 1 {
		day = "1er"
	}
	return fmt.Sprintf("%s %s %d", day, monthNames[date.Month()-1], date.Year())
}

func formatSIREN(siren string) string {
	return groupDigits(siren)
}

// formatDirection names the compass point nearest to an azimuth, where 0 is south and 90 is west.
func formatDirection(azimuth float64) string {
	return directionNames[int(math.Round((azimuth+360)/45))%len(directionNames)]
}
