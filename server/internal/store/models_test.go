package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/clock"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

func TestOrganisationTakesColumnDefaults(t *testing.T) {
	database := testdatabase.Open(t)
	admin := testdatabase.CreateOrganisation(t, database)

	var organisation store.Organisation
	require.NoError(t, database.WithTenantSnapshot(t.Context(), admin, func(tx *store.Tx) error {
		return tx.Take(&organisation).Error
	}))

	assert.Equal(t, "0.2001", organisation.BuyPrice.String())
	assert.Equal(t, clock.Date("2026-08-01"), organisation.BuyPriceDate)
	assert.Equal(t, 400, organisation.PanelWp)
}

func TestOperationKeepsItsValuesThroughTheModel(t *testing.T) {
	database := testdatabase.Open(t)
	admin := testdatabase.CreateOrganisation(t, database)
	project := testdatabase.NewProject()
	operation := testdatabase.NewOperation(project.ID)
	operation.SignedAt = new(clock.Date("2026-12-01"))
	operation.Params = store.JSON(`{"surface": 70.1}`)
	testdatabase.Insert(t, database, admin, project, operation)

	var stored store.Operation
	require.NoError(t, database.WithTenantSnapshot(t.Context(), admin, func(tx *store.Tx) error {
		return tx.Take(&stored, "id = ?", operation.ID).Error
	}))

	assert.Equal(t, admin.OrgID, stored.OrgID)
	assert.Equal(t, operation.SignedAt, stored.SignedAt)
	assert.JSONEq(t, `{"surface": 70.1}`, string(stored.Params))
	assert.Equal(t, api.OperationStatusDraft, stored.Status)
	assert.Equal(t, new("OP-000001"), stored.Reference)
	assert.Empty(t, stored.Snapshot)
}

func TestEveryModelMatchesItsTable(t *testing.T) {
	database := testdatabase.Open(t)
	models := []any{
		&store.User{}, &store.Organisation{}, &store.Member{}, &store.Invitation{}, &store.Project{},
		&testdatabase.ReferenceOverride{}, &store.Contractor{}, &store.Operation{},
		&testdatabase.ObligatedParty{}, &store.Batch{}, &testdatabase.Settlement{},
		&store.Proposal{}, &store.StoredFile{},
	}
	for _, model := range models {
		session := database.AsOwner(t.Context())
		session.QueryFields = true
		assert.NoError(t, session.Limit(1).Find(model).Error, "%T", model)
	}
}
