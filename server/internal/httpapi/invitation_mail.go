package httpapi

import (
	"context"

	"github.com/google/uuid"

	"adret/server/internal/account"
)

// sendInvitationInBackground keeps a slow relay from delaying a push. After a failure or a
// shutdown the invitation has no sentAt, and the worker sends it.
func (s *server) sendInvitationInBackground(orgID, invitationID uuid.UUID) {
	go func() {
		ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
		defer cancel()
		sender := account.InvitationSender{Store: s.store, Clock: s.clock, Mailer: s.mailer}
		if err := sender.SendIfUnsent(ctx, orgID, invitationID); err != nil {
			s.logger.Warn("invitation mail failed", "orgId", orgID, "error", err)
		}
	}()
}
