package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/mail"
	"adret/server/internal/store"
)

// SendMailToAdmins sends content to each admin of an organisation. One failure does not stop the rest.
func SendMailToAdmins(ctx context.Context, database *store.Store, mailer mail.Mailer, orgID uuid.UUID, content mail.Content) error {
	var emails []string
	err := database.AsOwner(ctx).Model(&store.Member{}).
		Where("org_id = ? AND role = ?", orgID, api.RoleAdmin).Order("email").Pluck("email", &emails).Error
	if err != nil {
		return fmt.Errorf("list the admins of organisation %s: %w", orgID, err)
	}
	var failures []error
	for _, email := range emails {
		failures = append(failures, mail.SendContent(ctx, mailer, email, content))
	}
	return errors.Join(failures...)
}
