package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gofiber/contrib/v3/websocket"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/auth"
	"adret/server/internal/store"
	"adret/server/internal/syncengine"
)

const (
	socketAuthenticationTimeout = 10 * time.Second
	socketWriteTimeout          = 10 * time.Second
	// JavaScript cannot see ping frames, so the heartbeat is a message.
	socketHeartbeatInterval = 25 * time.Second
	maxSocketMessageSize    = 4 << 10

	closeCodeUnauthorized = 4401
)

type socketMessage struct {
	Type string `json:"type"`
}

// serveSyncSocket runs one connection of GET /sync/socket until it ends or ctx is done.
func (s *server) serveSyncSocket(ctx context.Context, socket *websocket.Conn) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	identity, err := s.authenticateSocket(socket)
	if err != nil {
		closeSocket(socket, err)
		return
	}
	// Reading is what answers pings and notices that the client has left.
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		defer cancel()
		discardMessages(socket)
	}()
	closeSocket(socket, s.sendSocketEvents(ctx, socket, identity))
	<-readerDone
}

func (s *server) authenticateSocket(socket *websocket.Conn) (auth.Identity, error) {
	var message struct {
		AccessToken string `json:"accessToken"`
	}
	socket.SetReadLimit(maxSocketMessageSize)
	_ = socket.SetReadDeadline(time.Now().Add(socketAuthenticationTimeout))
	// A missing or malformed message leaves the token empty, which is then refused.
	_ = socket.ReadJSON(&message)
	_ = socket.SetReadDeadline(time.Time{})
	return s.auth.VerifyAccessToken(message.AccessToken)
}

// sendSocketEvents returns the reason to close the socket.
func (s *server) sendSocketEvents(ctx context.Context, socket *websocket.Conn, identity auth.Identity) error {
	// Subscribing comes before the membership check, so that no removal falls between them.
	subscription, unsubscribe := s.notifier.Subscribe(identity.OrgID)
	defer unsubscribe()
	if err := s.requireMembership(ctx, identity); err != nil {
		return err
	}
	if err := sendSocketMessage(socket, "sync_required"); err != nil {
		return err
	}
	return s.relaySubscription(ctx, socket, identity, subscription)
}

func (s *server) relaySubscription(ctx context.Context, socket *websocket.Conn, identity auth.Identity, subscription *syncengine.Subscription) (err error) {
	expiry := time.After(identity.ExpiresAt.Sub(s.clock.Now()))
	heartbeats := time.Tick(socketHeartbeatInterval)
	for err == nil {
		select {
		case <-subscription.SyncRequired:
			err = sendSocketMessage(socket, "sync_required")
		case <-heartbeats:
			err = sendSocketMessage(socket, "heartbeat")
		case <-subscription.MemberRemoved:
			err = s.requireMembership(ctx, identity)
		case <-expiry:
			err = apperror.New(http.StatusUnauthorized, api.ErrorCodeTokenExpired, "the access token has expired")
		case <-ctx.Done():
			err = ctx.Err()
		}
	}
	return err
}

func (s *server) requireMembership(ctx context.Context, identity auth.Identity) error {
	ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()
	tenant := store.Tenant{OrgID: identity.OrgID, UserID: identity.UserID}
	return s.store.RequireMember(ctx, tenant, api.RoleViewer)
}

func sendSocketMessage(socket *websocket.Conn, messageType string) error {
	_ = socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout))
	return socket.WriteJSON(socketMessage{Type: messageType})
}

func discardMessages(socket *websocket.Conn) {
	for {
		if _, _, err := socket.NextReader(); err != nil {
			return
		}
	}
}

func closeSocket(socket *websocket.Conn, reason error) {
	frame := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
	if codedError := apperror.From(reason); codedError.Status == http.StatusUnauthorized {
		frame = websocket.FormatCloseMessage(closeCodeUnauthorized, string(codedError.Code))
	}
	_ = socket.WriteControl(websocket.CloseMessage, frame, time.Now().Add(socketWriteTimeout))
	_ = socket.Close()
}
