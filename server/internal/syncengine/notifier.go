package syncengine

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"adret/server/internal/store"
)

const listenRetryInterval = time.Second

// Notifier relays the commits of every server instance to this instance's subscribers.
type Notifier struct {
	mutex         sync.Mutex
	subscriptions map[uuid.UUID]map[*Subscription]struct{}
}

// Subscription receives the events of one organisation. Events that are not read yet are merged,
// so a slow subscriber delays no other.
type Subscription struct {
	SyncRequired  chan struct{}
	MemberRemoved chan struct{}
}

// StartNotifier listens to the database until ctx is done, and reconnects after a failure.
func StartNotifier(ctx context.Context, database *store.Store, logger *slog.Logger) *Notifier {
	notifier := &Notifier{subscriptions: map[uuid.UUID]map[*Subscription]struct{}{}}
	go func() {
		for {
			err := database.Listen(ctx, notifier.publishToAll, notifier.publish)
			select {
			case <-ctx.Done():
				return
			case <-time.After(listenRetryInterval):
				logger.Warn("reconnecting the notification listener", "error", err.Error())
			}
		}
	}()
	return notifier
}

// Subscribe returns a subscription to an organisation, and the function that ends it.
func (n *Notifier) Subscribe(orgID uuid.UUID) (*Subscription, func()) {
	subscription := &Subscription{SyncRequired: make(chan struct{}, 1), MemberRemoved: make(chan struct{}, 1)}
	n.mutex.Lock()
	defer n.mutex.Unlock()
	if n.subscriptions[orgID] == nil {
		n.subscriptions[orgID] = map[*Subscription]struct{}{}
	}
	n.subscriptions[orgID][subscription] = struct{}{}
	return subscription, func() {
		n.mutex.Lock()
		defer n.mutex.Unlock()
		delete(n.subscriptions[orgID], subscription)
		if len(n.subscriptions[orgID]) == 0 {
			delete(n.subscriptions, orgID)
		}
	}
}

func (n *Notifier) publish(channel store.Channel, orgID uuid.UUID) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	for subscription := range n.subscriptions[orgID] {
		if channel == store.ChannelMemberRemoved {
			sendWithoutBlocking(subscription.MemberRemoved)
		} else {
			sendWithoutBlocking(subscription.SyncRequired)
		}
	}
}

// publishToAll stands for the notifications that were sent while nobody listened.
func (n *Notifier) publishToAll() {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	for _, subscriptions := range n.subscriptions {
		for subscription := range subscriptions {
			sendWithoutBlocking(subscription.MemberRemoved)
			sendWithoutBlocking(subscription.SyncRequired)
		}
	}
}

func sendWithoutBlocking(events chan<- struct{}) {
	select {
	case events <- struct{}{}:
	default:
	}
}
