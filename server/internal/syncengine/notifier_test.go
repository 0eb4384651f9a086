package syncengine

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"adret/server/internal/testdatabase"
)

func waitForEvent(t *testing.T, events <-chan struct{}) {
	t.Helper()
	select {
	case <-events:
	case <-time.After(15 * time.Second):
		t.Fatal("no event arrived")
	}
}

func TestWriteNotifiesOnlyItsOrganisation(t *testing.T) {
	device := newAdminDevice(t)
	stranger := testdatabase.CreateOrganisation(t, device.database)
	notifier := StartNotifier(t.Context(), device.database, slog.New(slog.DiscardHandler))
	own, _ := notifier.Subscribe(device.tenant.OrgID)
	// The listener's start-up notifies everyone, and is over once a first event has arrived.
	device.insertProject()
	waitForEvent(t, own.SyncRequired)
	other, _ := notifier.Subscribe(stranger.OrgID)

	for range 2 {
		device.insertProject()
		waitForEvent(t, own.SyncRequired)
	}

	assert.Empty(t, other.SyncRequired)
}
