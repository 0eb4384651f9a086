package backup

import (
	"context"
	"fmt"

	"adret/server/internal/auth"
	"adret/server/internal/store"
)

// FinalizeRestore makes every device sign in and pull again. A restore brings back revoked
// sessions, and leaves clients with cursors that are ahead of the database. It is safe to repeat.
func FinalizeRestore(ctx context.Context, database *store.Store) error {
	if err := auth.RevokeAllSessions(ctx, database); err != nil {
		return err
	}
	if err := store.ResetSyncEpoch(database.AsOwner(ctx)); err != nil {
		return fmt.Errorf("replace the sync epoch: %w", err)
	}
	return nil
}
