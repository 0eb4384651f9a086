package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/auth"
	"adret/server/internal/httpapi/apitest"
)

func dialSocket(t *testing.T, server *apitest.Server, accessToken string) *websocket.Conn {
	t.Helper()
	socket, response, err := new(websocket.Dialer).Dial(strings.Replace(server.URL, "http", "ws", 1)+"/sync/socket", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(15*time.Second)))
	require.NoError(t, socket.WriteJSON(map[string]string{"accessToken": accessToken}))
	return socket
}

func requireSyncRequired(t *testing.T, socket *websocket.Conn) {
	t.Helper()
	_, message, err := socket.ReadMessage()
	require.NoError(t, err)
	require.JSONEq(t, `{"type": "sync_required"}`, string(message))
}

func assertClosedAsUnauthorized(t *testing.T, socket *websocket.Conn, expected api.ErrorCode) {
	t.Helper()
	var err error
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	assert.Equal(t, &websocket.CloseError{Code: 4401, Text: string(expected)}, err)
}

func TestSocketAnnouncesAWriteOnAnotherInstance(t *testing.T) {
	writingServer, listeningServer := apitest.Start(t), apitest.Start(t)
	admin := writingServer.CreateOrganisation()
	socket := dialSocket(t, listeningServer, listeningServer.NewClient(admin.Tenant).SignAccessToken())
	requireSyncRequired(t, socket)

	// The listener's start-up can announce once, but not three times.
	for range 3 {
		postParty(admin)
		requireSyncRequired(t, socket)
	}
}

func TestSocketRefusesAnInvalidToken(t *testing.T) {
	socket := dialSocket(t, apitest.Start(t), "not-a-token")

	assertClosedAsUnauthorized(t, socket, api.ErrorCodeUnauthenticated)
}

func TestSocketClosesWhenTheTokenExpires(t *testing.T) {
	server := apitest.Start(t)
	accessToken := server.CreateOrganisation().SignAccessToken()
	server.Clock.Advance(auth.DefaultAccessTokenLifetime - 50*time.Millisecond)

	socket := dialSocket(t, server, accessToken)

	requireSyncRequired(t, socket)
	assertClosedAsUnauthorized(t, socket, api.ErrorCodeTokenExpired)
}

func TestSocketClosesWhenTheMemberIsRemoved(t *testing.T) {
	server := apitest.Start(t)
	editor := server.CreateMember(server.CreateOrganisation().OrgID, api.RoleEditor)
	socket := dialSocket(t, server, editor.SignAccessToken())
	requireSyncRequired(t, socket)

	require.NoError(t, server.Store.AsOwner(t.Context()).Exec("DELETE FROM members WHERE user_id = ?", editor.UserID).Error)

	assertClosedAsUnauthorized(t, socket, api.ErrorCodeMembershipRevoked)
}

func TestSocketRouteRequiresAnUpgrade(t *testing.T) {
	apitest.Start(t).NewAnonymousClient().Send("GET", "/sync/socket", nil).RequireStatus(http.StatusUpgradeRequired)
}
