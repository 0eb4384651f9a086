// Package evaluation keeps the stored results of operations equal to what package cee computes.
// Every query filters on org_id, so it also runs in a system transaction.
package evaluation

import (
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/cee"
	"adret/server/internal/clock"
	"adret/server/internal/store"
)

// maxProjectsPerChunk bounds the memory of a run that covers a whole organisation.
const maxProjectsPerChunk = 2000

// Address is where a project is, or was.
type Address struct {
	Postcode string
	Street   string
}

// Scope selects operations. Each one brings in every operation at its address, since cumulation
// and duplicates link them.
type Scope struct {
	ProjectIDs []uuid.UUID
	// FormerAddresses are those of moved or deleted projects.
	FormerAddresses []Address
	ContractorIDs   []uuid.UUID
	SheetCodes      []string
	BatchIDs        []uuid.UUID
	IncludesAll     bool
}

// Reevaluate stores the current result of each operation in scope that is not in a closed batch.
// It returns the ids of those that changed, and leaves their status to package batch.
func Reevaluate(tx *store.Tx, scope Scope, today clock.Date) ([]uuid.UUID, error) {
	chunks, err := loadProjectChunks(tx, scope)
	if err != nil || len(chunks) == 0 {
		return nil, err
	}
	data, err := LoadReferenceData(tx)
	if err != nil {
		return nil, err
	}
	var changedIDs []uuid.UUID
	for _, projects := range chunks {
		operations, err := loadOperations(tx, projects)
		if err != nil {
			return nil, fmt.Errorf("load operations to evaluate: %w", err)
		}
		updates := listUpdates(operations, data, today)
		if err := saveUpdates(tx, updates); err != nil {
			return nil, fmt.Errorf("save evaluations: %w", err)
		}
		for _, update := range updates {
			changedIDs = append(changedIDs, update.ID)
		}
	}
	return changedIDs, nil
}

func listUpdates(operations []storedOperation, data *api.ReferenceData, today clock.Date) []derivedFields {
	index := cee.AddressIndex{}
	for _, operation := range operations {
		index.Add(operation.link)
	}
	var updates []derivedFields
	for _, operation := range operations {
		if operation.IsLocked {
			continue
		}
		input := operation.Input
		input.SiblingSheetCodes, input.DuplicateOperationID = index.FindRelations(operation.link)
		current := derivedFields{
			ID:          operation.Stored.ID,
			GrantAmount: operation.CurrentGrantAmount,
			Result:      cee.Evaluate(input, data, string(today)),
		}
		if !reflect.DeepEqual(current, operation.Stored) {
			updates = append(updates, current)
		}
	}
	return updates
}
