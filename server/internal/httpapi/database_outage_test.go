package httpapi_test

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/httpapi"
	"adret/server/internal/httpapi/apitest"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

// outageFixture is a server that reaches its database through a proxy. directStore bypasses it.
type outageFixture struct {
	server      *apitest.Server
	admin       *apitest.Client
	proxy       *testdatabase.Proxy
	directStore *store.Store
}

func newOutageFixture(t *testing.T) outageFixture {
	databaseURL := testdatabase.CreateMigrated(t)
	proxy := testdatabase.StartProxy(t, databaseURL)
	server := apitest.Start(t, func(dependencies *httpapi.Dependencies) {
		dependencies.Store = testdatabase.OpenURL(t, proxy.URL)
		dependencies.Logger = slog.New(slog.DiscardHandler)
	})
	return outageFixture{server, server.CreateOrganisation(), proxy, testdatabase.OpenURL(t, databaseURL)}
}

func (f outageFixture) waitUntilReadiness(t *testing.T, status int) {
	require.Eventually(t, func() bool { return f.admin.Send("GET", "/health/ready", nil).Status == status }, 15*time.Second, 10*time.Millisecond)
}

func TestOutageAnswersServiceUnavailable(t *testing.T) {
	f := newOutageFixture(t)

	f.proxy.StartOutage()

	f.waitUntilReadiness(t, http.StatusServiceUnavailable)
	f.admin.Send("GET", "/sync", nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	f.admin.Send("POST", "/sync", newPushBody(f.admin)).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	f.admin.Send("GET", "/health", nil).RequireStatus(http.StatusOK)
}

func TestPushCutByAnOutageSucceedsOnRetry(t *testing.T) {
	f := newOutageFixture(t)
	create := newCreateMutation(api.EntityNameObligatedParty, newPartyFields())
	cutStatus := make(chan int, 1)
	require.NoError(t, f.directStore.WithTenantTransaction(t.Context(), f.admin.Tenant, func(tx *store.Tx) error {
		go func() { cutStatus <- f.admin.Send("POST", "/sync", newPushBody(f.admin, create)).Status }()
		testdatabase.WaitUntilBlocking(t, tx)
		f.proxy.StartOutage()
		assert.Equal(t, http.StatusServiceUnavailable, <-cutStatus)
		return nil
	}))

	f.proxy.EndOutage()

	f.waitUntilReadiness(t, http.StatusOK)
	assert.Equal(t, http.StatusOK, sendPush(f.admin, create).Results[0].Status)
}

func TestSocketAnnouncesWritesAfterAnOutage(t *testing.T) {
	f := newOutageFixture(t)
	socket := dialSocket(t, f.server, f.admin.SignAccessToken())
	requireSyncRequired(t, socket)
	f.proxy.StartOutage()
	f.waitUntilReadiness(t, http.StatusServiceUnavailable)
	testdatabase.Insert(t, f.directStore, f.admin.Tenant, testdatabase.NewProject())

	f.proxy.EndOutage()

	requireSyncRequired(t, socket)
	for range 2 {
		testdatabase.Insert(t, f.directStore, f.admin.Tenant, testdatabase.NewProject())
		requireSyncRequired(t, socket)
	}
}
