package cee

import (
	"strings"

	"golang.org/x/text/unicode/norm"
)

// GetAddressKey is equal for two addresses that differ only in case, accents, spaces or punctuation.
func GetAddressKey(postcode, address string) string {
	keepAlphanumeric := func(character rune) rune {
		if ('a' <= character && character <= 'z') || ('0' <= character && character <= '9') {
			return character
		}
		return -1
	}
	return postcode + " " + strings.Map(keepAlphanumeric, norm.NFD.String(strings.ToLower(address)))
}

// OperationLink is what the other operations at its address need to know of an operation.
type OperationLink struct {
	ID         string
	ProjectID  string
	AddressKey string
	SheetCode  string
	IsRejected bool
}

// AddressIndex holds the operations that are not rejected, by address key.
type AddressIndex map[string][]OperationLink

// Add indexes link, unless it is rejected.
func (index AddressIndex) Add(link OperationLink) {
	if !link.IsRejected {
		index[link.AddressKey] = append(index[link.AddressKey], link)
	}
}

// FindRelations returns the SiblingSheetCodes and the DuplicateOperationID of an Input.
func (index AddressIndex) FindRelations(link OperationLink) (siblingSheetCodes []string, duplicateID string) {
	if link.IsRejected {
		return nil, ""
	}
	for _, other := range index[link.AddressKey] {
		if other.ID == link.ID {
			continue
		}
		if other.ProjectID == link.ProjectID {
			siblingSheetCodes = append(siblingSheetCodes, other.SheetCode)
		}
		if other.SheetCode == link.SheetCode && (duplicateID == "" || other.ID < duplicateID) {
			duplicateID = other.ID
		}
	}
	return siblingSheetCodes, duplicateID
}
