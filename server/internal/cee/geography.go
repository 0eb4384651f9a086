package cee

import (
	"errors"
	"regexp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"adret/server/api"
)

const firstHauteCorsePostcode = "20200"

var postcodePattern = regexp.MustCompile(`^\d{5}$`)

// The errors of ResolveDepartement.
var (
	ErrUnknownPostcode     = errors.New("postcode is unknown or outside the CEE scheme")
	ErrDepartementRequired = errors.New("postcode spans two departements, so departement is required")
	ErrDepartementMismatch = errors.New("postcode does not serve departement")
)

// ResolveDepartement returns the departement of a project. chosenCode may be empty, unless postcode
// spans two departements.
func ResolveDepartement(data *api.ReferenceData, postcode, chosenCode string) (*api.Departement, error) {
	codes := slices.DeleteFunc(listPostcodeDepartementCodes(data, postcode), func(code string) bool {
		return findDepartement(data, code) == nil
	})
	switch {
	case len(codes) == 0:
		return nil, ErrUnknownPostcode
	case chosenCode == "" && len(codes) > 1:
		return nil, ErrDepartementRequired
	case chosenCode == "":
		return findDepartement(data, codes[0]), nil
	case !slices.Contains(codes, chosenCode):
		return nil, ErrDepartementMismatch
	}
	return findDepartement(data, chosenCode), nil
}

func listPostcodeDepartementCodes(data *api.ReferenceData, postcode string) []string {
	if !postcodePattern.MatchString(postcode) {
		return nil
	}
	prefixCode := getPrefixDepartementCode(postcode)
	for _, exception := range data.PostcodeExceptions {
		if exception.Postcode != postcode {
			continue
		}
		if exception.IsShared {
			return []string{prefixCode, exception.Departement}
		}
		return []string{exception.Departement}
	}
	return []string{prefixCode}
}

func getPrefixDepartementCode(postcode string) string {
	switch {
	case strings.HasPrefix(postcode, "97"):
		return postcode[:3]
	case !strings.HasPrefix(postcode, "20"):
		return postcode[:2]
	case postcode < firstHauteCorsePostcode:
		return "2A"
	}
	return "2B"
}

func findDepartement(data *api.ReferenceData, code string) *api.Departement {
	for index := range data.Departements {
		if data.Departements[index].Code == code {
			return &data.Departements[index]
		}
	}
	return nil
}

// Household is what decides an income bracket.
type Household struct {
	Region          api.IncomeRegion
	Size            int
	ReferenceIncome decimal.Decimal
}

// ProposeIncomeBracket applies the latest table published by year. Ceilings are inclusive. The
// second result is false when no table is that old.
func ProposeIncomeBracket(data *api.ReferenceData, household Household, year int) (api.IncomeBracket, bool) {
	var latest api.IncomeRow
	for _, row := range data.Income {
		if row.Region == household.Region && row.Year <= year && row.Year > latest.Year {
			latest = row
		}
	}
	isWithin := func(ceilings api.IncomeCeilings) bool {
		listedSize := min(household.Size, len(ceilings.BySize))
		ceiling := ceilings.BySize[listedSize-1] + (household.Size-listedSize)*ceilings.PerExtraPerson
		return household.ReferenceIncome.LessThanOrEqual(decimal.NewFromInt(int64(ceiling)))
	}
	switch {
	case latest.Year == 0:
		return "", false
	case isWithin(latest.VeryModest):
		return api.IncomeBracketVeryModest, true
	case isWithin(latest.Modest):
		return api.IncomeBracketModest, true
	case isWithin(latest.Intermediate):
		return api.IncomeBracketIntermediate, true
	}
	return api.IncomeBracketHigh, true
}
