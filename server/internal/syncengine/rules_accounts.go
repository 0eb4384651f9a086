package syncengine

import (
	"context"
	"time"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/account"
	"adret/server/internal/auth"
)

// AccountsDependencies are the services that the rules of members and invitations use.
type AccountsDependencies struct {
	// OnInvitationUnsent is called after the commit of a new or resent invitation. If it is nil,
	// the mail waits for the worker.
	OnInvitationUnsent func(orgID, invitationID uuid.UUID)
}

func getAccountsRules() map[api.EntityName]entityRules {
	return map[api.EntityName]entityRules{
		api.EntityNameMember:     {beforeWrite: checkAdminStepDown},
		api.EntityNameInvitation: {beforeWrite: prepareInvitation},
	}
}

// checkAdminStepDown keeps one admin, and cancels the invitations of a demoted or removed one.
func checkAdminStepDown(w *writeContext, change *Change) error {
	wasAdmin := change.Previous.GetString("role") == string(api.RoleAdmin)
	staysAdmin := change.Action != api.MutationActionDelete && change.GetRecord().GetString("role") == string(api.RoleAdmin)
	if !wasAdmin || staysAdmin {
		return nil
	}
	userID := change.Previous.GetUUID("userId")
	if err := account.RequireAnotherAdmin(w.tx, userID); err != nil {
		return err
	}
	return account.DeleteInvitationsOfAuthor(w.tx, userID)
}

func prepareInvitation(w *writeContext, change *Change) error {
	if change.Action == api.MutationActionCreate {
		email, err := auth.ParseEmailField(change.Fields.GetString("email"))
		if err != nil {
			return err
		}
		if err := account.RequireInvitable(w.tx, email); err != nil {
			return err
		}
		change.Fields["email"] = email
	} else if change.Commands["resend"] != true {
		return nil
	}

	change.Fields["invitedBy"] = w.tx.UserID.String()
	change.Fields["expiresAt"] = w.now.Add(account.InvitationLifetime).Format(time.RFC3339)
	change.Fields["sentAt"] = nil
	if notify := w.Accounts.OnInvitationUnsent; notify != nil {
		w.runAfterCommit(func(context.Context) { notify(w.tx.OrgID, change.ID) })
	}
	return nil
}
