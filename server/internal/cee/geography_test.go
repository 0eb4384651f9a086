package cee_test

import (
	"strconv"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"adret/server/api"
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

func TestProposeIncomeBracket(t *testing.T) {
	type incomeCase struct {
		Name, Postcode, Date string
		HouseholdSize        int
		ReferenceIncome      decimal.Decimal
		Expected             api.IncomeBracket
	}
	for _, testCase := range loadCases[incomeCase](t, "geography/incomes.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			departement, err := cee.ResolveDepartement(bundledData, testCase.Postcode, "")
			require.NoError(t, err)
			year, err := strconv.Atoi(testCase.Date[:4])
			require.NoError(t, err)
			household := cee.Household{
				Region: departement.IncomeRegion, Size: testCase.HouseholdSize, ReferenceIncome: testCase.ReferenceIncome,
			}

			bracket, _ := cee.ProposeIncomeBracket(bundledData, household, year)

			require.Equal(t, testCase.Expected, bracket)
		})
	}
}
