package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Channel is a PostgreSQL notification channel whose payload is an organisation's id.
type Channel string

// The channels that the triggers notify.
const (
	ChannelSyncRequired  Channel = "sync_required"
	ChannelMemberRemoved Channel = "member_removed"
)

// listenerPingInterval bounds the time during which a dead connection goes unnoticed.
const listenerPingInterval = 15 * time.Second

// Listen calls onListening once it listens to every channel, then onNotification for each
// notification. It uses a connection of its own, and returns when that fails or ctx is done.
func (s *Store) Listen(ctx context.Context, onListening func(), onNotification func(Channel, uuid.UUID)) error {
	connection, err := pgx.ConnectConfig(ctx, s.config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, fmt.Sprintf("LISTEN %s; LISTEN %s", ChannelSyncRequired, ChannelMemberRemoved)); err != nil {
		return err
	}
	onListening()
	for {
		if err := receiveNotification(ctx, connection, onNotification); err != nil {
			return err
		}
	}
}

func receiveNotification(ctx context.Context, connection *pgx.Conn, onNotification func(Channel, uuid.UUID)) error {
	waitContext, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitContext)
	if errors.Is(err, context.DeadlineExceeded) {
		pingContext, cancelPing := context.WithTimeout(ctx, connectTimeout)
		defer cancelPing()
		return connection.Ping(pingContext)
	}
	if err != nil {
		return err
	}
	if orgID, err := uuid.Parse(notification.Payload); err == nil {
		onNotification(Channel(notification.Channel), orgID)
	}
	return nil
}
