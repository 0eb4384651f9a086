package cee_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"adret/server/internal/cee"
)

func TestResolveDepartement(t *testing.T) {
	type postcodeCase struct {
		Name, Postcode, ChosenCode string
		Expected                   struct{ Departement, ClimateZone, Error string }
	}
	errorsByCode := map[string]error{
		"unknown_postcode":     cee.ErrUnknownPostcode,
		"departement_required": cee.ErrDepartementRequired,
		"departement_mismatch": cee.ErrDepartementMismatch,
	}
	for _, testCase := range loadCases[postcodeCase](t, "geography/postcodes.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			departement, err := cee.ResolveDepartement(bundledData, testCase.Postcode, testCase.ChosenCode)

			require.Equal(t, errorsByCode[testCase.Expected.Error], err)
			if err == nil {
				require.Equal(t, testCase.Expected.Departement, departement.Code)
				require.EqualValues(t, testCase.Expected.ClimateZone, departement.ClimateZone)
			}
		})
	}
}
