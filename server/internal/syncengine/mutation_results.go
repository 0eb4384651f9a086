package syncengine

import (
	"context"
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
)

// ListKnownMutations returns the ids, among mutationIDs, for which the user has a stored result.
func (e *Engine) ListKnownMutations(ctx context.Context, tenant store.Tenant, mutationIDs []uuid.UUID) ([]uuid.UUID, error) {
	knownIDs := []uuid.UUID{}
	err := e.dependencies.Store.WithTenantSnapshot(ctx, tenant, func(tx *store.Tx) error {
		results, err := loadResults(tx, mutationIDs)
		knownIDs = slices.AppendSeq(knownIDs, maps.Keys(results))
		return err
	})
	return knownIDs, err
}

func loadResults(tx *store.Tx, mutationIDs []uuid.UUID) (map[uuid.UUID]api.MutationResult, error) {
	var text []byte
	err := tx.QueryRow(`
		SELECT coalesce(json_object_agg(id, result), '{}') FROM mutation_results
		WHERE user_id = $1 AND id IN (SELECT unnest($2::uuid[]))`, tx.UserID, mutationIDs).Scan(&text)
	if err != nil {
		return nil, err
	}
	results := map[uuid.UUID]api.MutationResult{}
	return results, json.Unmarshal(text, &results)
}

func saveResults(tx *store.Tx, results []api.MutationResult) error {
	text, err := toJSONText(results)
	if err != nil {
		return err
	}
	return tx.Exec("SELECT save_mutation_results(?)", text).Error
}

// isRefusal reports whether err condemns one mutation for good, rather than failing the request.
func isRefusal(err error) bool {
	switch apperror.From(err).Status {
	case http.StatusForbidden, http.StatusNotFound, http.StatusConflict, http.StatusUnprocessableEntity:
		return true
	}
	return false
}

func newRefusalResult(mutationID string, refusal *apperror.Error) api.MutationResult {
	response := refusal.ToResponse()
	// An error can quote a field name, and jsonb cannot store U+0000.
	response.Message = removeNULs(response.Message)
	for index, fieldError := range response.FieldErrors {
		response.FieldErrors[index].Field = removeNULs(fieldError.Field)
		response.FieldErrors[index].Message = removeNULs(fieldError.Message)
	}
	return api.MutationResult{ID: mutationID, Status: refusal.Status, Error: &response}
}

func removeNULs(text string) string {
	return strings.ReplaceAll(text, "\x00", "")
}
