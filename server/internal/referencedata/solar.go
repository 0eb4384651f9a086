package referencedata

import (
	"fmt"
	"math"

	"adret/server/api"
	"adret/server/internal/apperror"
)

const monthlyTotalTolerancePct = 1

type valueRange struct{ minimum, maximum float64 }

// The app applies the same ranges, in src/domain/solar/overrides.ts.
var solarValueRanges = map[api.ReferenceTableName]valueRange{
	api.ReferenceTableNameYield:       {500, 2500},
	api.ReferenceTableNameOrientation: {0, 1.5},
	api.ReferenceTableNameMonthly:     {0, 100},
}

// ValidateSolarOverride checks an organisation's replacement for a row of the yield, orientation or
// monthly table. It accepts the rows of any other table.
func ValidateSolarOverride(tableName api.ReferenceTableName, rowKey string, value map[string]any) error {
	limits, isSolarTable := solarValueRanges[tableName]
	if !isSolarTable {
		return nil
	}
	valueCount, isKnownRow := countSolarRowValues(tableName)[rowKey]
	if !isKnownRow {
		return apperror.Invalid("rowKey", apperror.FieldInvalid, "table %s has no row %q", tableName, rowKey)
	}
	values, _ := value["values"].([]any)
	if len(value) != 1 || len(values) != valueCount {
		return apperror.Invalid("value", apperror.FieldInvalid, "expected only values, with %d numbers", valueCount)
	}
	total := 0.0
	for index, item := range values {
		number, isNumber := item.(float64)
		if !isNumber || number < limits.minimum || number > limits.maximum {
			return apperror.Invalid("value", apperror.FieldOutOfRange,
				"values[%d] is not a number from %g to %g", index, limits.minimum, limits.maximum)
		}
		total += number
	}
	if tableName == api.ReferenceTableNameMonthly && math.Abs(total-100) > monthlyTotalTolerancePct {
		return apperror.Invalid("value", apperror.FieldInvalid, "values add up to %g, expected 100", total)
	}
	return nil
}

// countSolarRowValues returns the number of values in each row of a table, by row key.
func countSolarRowValues(tableName api.ReferenceTableName) map[string]int {
	solar := GetBundle().Data.Solar
	regions := map[api.SolarRegion]api.SolarRegionTables{
		api.SolarRegionNorth:  solar.Regions.North,
		api.SolarRegionCentre: solar.Regions.Centre,
		api.SolarRegionSouth:  solar.Regions.South,
	}
	valueCounts := map[string]int{}
	switch tableName {
	case api.ReferenceTableNameYield:
		for _, row := range solar.Yields {
			valueCounts[row.Departement] = 1
		}
	case api.ReferenceTableNameOrientation:
		for region := range regions {
			for _, tilt := range solar.Tilts {
				valueCounts[fmt.Sprintf("%s:%g", region, tilt)] = len(solar.Azimuths)
			}
		}
	case api.ReferenceTableNameMonthly:
		for region, tables := range regions {
			for _, row := range tables.MonthlyDistributions {
				valueCounts[fmt.Sprintf("%s:%g:%g", region, row.TiltMin, row.AzimuthMin)] = len(row.MonthlyPct)
			}
		}
	}
	return valueCounts
}
