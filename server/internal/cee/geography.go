package cee

import (
	"errors"
	"regexp"
	"slices"
	"strings"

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
