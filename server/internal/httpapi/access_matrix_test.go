package httpapi_test

import (
	"cmp"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/auth"
	"adret/server/internal/httpapi/apitest"
	"adret/server/internal/store"
)

const socketRoute = "GET /sync/socket"

var minimalPDF = []byte("%PDF-1.7\n%%EOF")

// accessFixture is an organisation with one record of each entity, and one caller.
type accessFixture struct {
	malformedFixture
	server      *apitest.Server
	kind        callerKind
	caller      *apitest.Client
	accessToken string
}

func runForEachCaller(t *testing.T, test func(*testing.T, accessFixture)) {
	for _, kind := range callerKinds {
		t.Run(string(kind), func(t *testing.T) {
			f := newAccessFixture(t, kind)
			sequenceBefore := f.getLastAuditSequence()

			test(t, f)

			if kind != callerEditor && kind != callerAdmin {
				assert.Equal(t, sequenceBefore, f.getLastAuditSequence(), "the organisation's records changed")
			}
		})
	}
}

func newAccessFixture(t *testing.T, kind callerKind) accessFixture {
	f := accessFixture{malformedFixture: newMalformedFixture(t), kind: kind}
	f.server = f.admin.Server
	f.admin.SendBytes(http.MethodPut, f.getPath(contractRoute{path: "/proposals/{id}/file"}), "application/pdf", minimalPDF).RequireStatus(http.StatusNoContent)
	f.admin.Send(http.MethodPost, f.getPath(contractRoute{path: "/batches/{id}/export"}), nil).RequireStatus(http.StatusOK)

	switch kind {
	case callerOtherAdmin:
		f.caller = f.server.CreateOrganisation()
	case callerViewer, callerEditor:
		f.caller = f.server.CreateMember(f.admin.OrgID, api.Role(kind))
	default:
		f.caller = f.server.CreateMember(f.admin.OrgID, api.RoleAdmin)
	}
	if kind == callerRemovedMember {
		require.NoError(t, f.server.Store.AsOwner(t.Context()).Delete(&store.Member{}, "user_id = ?", f.caller.UserID).Error)
	}
	if kind != callerNoToken {
		// Every token claims the admin role, which the server must ignore.
		var err error
		f.accessToken, err = f.server.Auth.SignAccessToken(auth.Identity{UserID: f.caller.UserID, OrgID: f.caller.OrgID, Role: api.RoleAdmin})
		require.NoError(t, err)
	}
	if kind == callerExpiredToken {
		f.server.Clock.Advance(time.Hour)
	}
	f.caller = f.caller.WithHeader("Authorization", "Bearer "+f.accessToken)
	return f
}

// getLastAuditSequence ignores the entry for the caller's own account deletion.
func (f accessFixture) getLastAuditSequence() (sequence int64) {
	require.NoError(f.t, f.server.Store.AsOwner(f.t.Context()).Raw(
		"SELECT max(sequence) FROM audit_entries WHERE org_id = ? AND NOT (entity = 'member' AND action = 'delete' AND entity_id <> ?)",
		f.admin.OrgID, f.recordsByCollection["members"]["id"]).Scan(&sequence).Error)
	return sequence
}

// findEntityIndex returns the index in entityAccesses of a resource route's entity, or -1.
func (f accessFixture) findEntityIndex(route contractRoute) int {
	if !slices.Contains(f.contract.Paths.Value(route.path).GetOperation(route.method).Tags, "records") {
		return -1
	}
	schemas := f.getRecordSchemas()
	return slices.IndexFunc(entityAccesses, func(access entityAccess) bool {
		return strings.TrimSuffix(route.path, "/{id}") == "/"+getCollection(schemas[access.entity])
	})
}

// listRoutesInSafeOrder puts deletions last: children first, and the caller's account at the end.
func (f accessFixture) listRoutesInSafeOrder() []contractRoute {
	getRank := func(route contractRoute) int {
		switch {
		case route.method != http.MethodDelete:
			return -2
		case route.path == "/account":
			return len(entityAccesses)
		}
		return f.findEntityIndex(route)
	}
	routes := f.listRoutes()
	slices.SortStableFunc(routes, func(a, b contractRoute) int { return cmp.Compare(getRank(a), getRank(b)) })
	return routes
}

// getEntityFields returns the fields of the existing record, and whether they name a parent record.
func (f accessFixture) getEntityFields(entity api.EntityName, action api.MutationAction) (fields map[string]any, namesParent bool) {
	schema := f.getRecordSchemas()[entity]
	if action == api.MutationActionDelete {
		return map[string]any{}, false
	}
	fields = selectWritableFields(schema, f.recordsByCollection[getCollection(schema)], action)
	for name, value := range fields {
		namesParent = namesParent || (value != nil && schema.Properties[name].Value.Format == "uuid")
	}
	return fields, namesParent
}

// sendRoute sends a request that the contract accepts, so that only access can explain a refusal.
func (f accessFixture) sendRoute(route contractRoute) (response *apitest.Response, namesRecord bool) {
	path, namesRecord := f.getPath(route), strings.Contains(route.path, "{id}")
	if strings.HasPrefix(route.path, "/account/invitations/") {
		path = strings.Replace(route.path, "{id}", f.recordsByCollection["invitations"]["id"].(string), 1)
	}
	switch entityIndex := f.findEntityIndex(route); {
	case route.content == nil:
		return f.caller.Send(route.method, path, nil), namesRecord
	case entityIndex >= 0:
		action := map[string]api.MutationAction{http.MethodPost: api.MutationActionCreate, http.MethodPatch: api.MutationActionUpdate}[route.method]
		fields, namesParent := f.getEntityFields(entityAccesses[entityIndex].entity, action)
		return f.caller.Send(route.method, path, fields), namesRecord || namesParent
	case route.path == "/sync":
		return f.caller.Send(route.method, path, newPushBody(f.caller, []api.Mutation{}...)), false
	case route.content.Get("application/pdf") != nil:
		return f.caller.SendBytes(route.method, path, "application/pdf", minimalPDF), namesRecord
	case route.content.Get("multipart/form-data") != nil:
		field := route.content.Get("multipart/form-data").Schema.Value.Required[0]
		return f.caller.SendFiles(route.method, path, field, apitest.File{Name: "file.txt", Content: []byte("text")}), namesRecord
	}
	return f.caller.Send(route.method, path, f.generateBody(route)), namesRecord
}

func classifyOutcome(status int, code api.ErrorCode) api.ErrorCode {
	accessCodes := []api.ErrorCode{
		api.ErrorCodeUnauthenticated, api.ErrorCodeTokenExpired, api.ErrorCodeMembershipRevoked,
		api.ErrorCodeOrganisationRequired, api.ErrorCodeOrganisationMismatch, api.ErrorCodeForbidden,
	}
	switch {
	case status == http.StatusNotFound:
		return api.ErrorCodeNotFound
	case status >= http.StatusInternalServerError || slices.Contains(accessCodes, code):
		return code
	}
	return accessGranted
}

func classifyResponse(response *apitest.Response) api.ErrorCode {
	if response.Status < http.StatusBadRequest {
		return accessGranted
	}
	return classifyOutcome(response.Status, apitest.Decode[api.Error](response).Code)
}

func (f accessFixture) pushMutation(mutation api.Mutation) api.ErrorCode {
	response := f.caller.Send(http.MethodPost, "/sync", newPushBody(f.caller, mutation))
	if response.Status != http.StatusOK {
		return classifyResponse(response)
	}
	if result := apitest.Decode[api.PushResponse](response).Results[0]; result.Error != nil {
		return classifyOutcome(result.Status, result.Error.Code)
	}
	return accessGranted
}

// assertOutcome allows for one case: deleting a record that the caller cannot see succeeds and
// does nothing, as for one that is already deleted. runForEachCaller checks that it did nothing.
func (f accessFixture) assertOutcome(expected, actual api.ErrorCode, isRecordDeletion bool, request string) {
	if f.kind == callerOtherAdmin && isRecordDeletion && actual == accessGranted {
		return
	}
	assert.Equal(f.t, expected, actual, request)
}

func TestRouteAccess(t *testing.T) {
	runForEachCaller(t, func(t *testing.T, f accessFixture) {
		for _, route := range f.listRoutesInSafeOrder() {
			name, entityIndex := route.method+" "+route.path, f.findEntityIndex(route)
			level, isListed := accessByRoute[name]
			switch {
			case name == socketRoute:
				continue
			case entityIndex >= 0 && route.method == http.MethodGet:
				level = accessViewer
			case entityIndex >= 0:
				level = entityAccesses[entityIndex].writeLevel
			default:
				require.True(t, isListed, "%s needs an entry in accessByRoute or entityAccesses", name)
			}

			response, namesRecord := f.sendRoute(route)

			expected := getExpectedOutcome(f.kind, level, namesRecord)
			f.assertOutcome(expected, classifyResponse(response), entityIndex >= 0 && route.method == http.MethodDelete, name)
			if f.kind == callerOtherAdmin && response.Status < http.StatusBadRequest {
				assert.NotContains(t, string(response.Body), f.admin.OrgID.String(), name)
			}
		}
	})
}

func TestSyncEntityAccess(t *testing.T) {
	runForEachCaller(t, func(t *testing.T, f accessFixture) {
		schemas := f.getRecordSchemas()
		require.Len(t, entityAccesses, len(schemas), "every entity needs an entry in entityAccesses")
		for _, action := range []api.MutationAction{api.MutationActionUpdate, api.MutationActionCreate, api.MutationActionDelete} {
			for _, access := range entityAccesses {
				schema := schemas[access.entity]
				fields, namesParent := f.getEntityFields(access.entity, action)
				mutation := newCreateMutation(access.entity, fields)
				mutation.Action = action
				// A simulation always has the id of its project.
				if action != api.MutationActionCreate || access.entity == api.EntityNameSimulation {
					mutation.EntityID = uuid.MustParse(f.recordsByCollection[getCollection(schema)]["id"].(string))
				}

				actual := f.pushMutation(mutation)

				expected := getExpectedOutcome(f.kind, access.writeLevel, namesParent || action != api.MutationActionCreate)
				isMember := expected == accessGranted || expected == api.ErrorCodeNotFound
				if isMember && !slices.Contains(schema.Extensions["x-record"].(map[string]any)["actions"].([]any), any(string(action))) {
					expected = api.ErrorCodeForbidden
				}
				f.assertOutcome(expected, actual, action == api.MutationActionDelete, string(action)+" "+string(access.entity))
			}
		}
	})
}

func TestSocketAccess(t *testing.T) {
	runForEachCaller(t, func(t *testing.T, f accessFixture) {
		socket := dialSocket(t, f.server, f.accessToken)

		if expected := getExpectedOutcome(f.kind, accessViewer, false); expected == accessGranted {
			requireSyncRequired(t, socket)
		} else {
			_, message, _ := socket.ReadMessage()
			assert.Empty(t, message)
			assertClosedAsUnauthorized(t, socket, expected)
		}
	})
}

func TestTheRouterHasOnlyRoutesOfTheContract(t *testing.T) {
	f := newMalformedFixture(t)
	contractRoutes := map[string]bool{}
	for _, route := range f.listRoutes() {
		contractRoutes[route.method+" "+route.path] = true
	}

	servedRoutes := map[string]bool{}
	for _, route := range f.admin.Server.App.GetRoutes(true) {
		servedRoutes[route.Method+" "+strings.Replace(route.Path, ":id", "{id}", 1)] = true
	}

	assert.Equal(t, contractRoutes, servedRoutes, "a route outside the contract has no guard")
	assert.Subset(t, slices.Collect(maps.Keys(contractRoutes)), slices.Collect(maps.Keys(accessByRoute)))
}
