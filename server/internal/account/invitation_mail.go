package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"adret/server/api"
	"adret/server/internal/clock"
	"adret/server/internal/mail"
	"adret/server/internal/ratelimit"
	"adret/server/internal/store"
)

var (
	// deliveryLease lets one process at a time send an invitation, and spaces out its retries.
	deliveryLease = ratelimit.Limit{Name: "invitation_delivery", MaxCount: 1, Window: time.Minute}
	// organisationMailLimit keeps the relay from being used to send spam.
	organisationMailLimit = ratelimit.Limit{Name: "invitation_mails_per_organisation", MaxCount: 50, Window: time.Hour}

	frenchRoleNames  = map[api.Role]string{api.RoleAdmin: "administrateur", api.RoleEditor: "éditeur", api.RoleViewer: "lecteur"}
	englishRoleNames = map[api.Role]string{api.RoleAdmin: "an admin", api.RoleEditor: "an editor", api.RoleViewer: "a viewer"}
)

// InvitationSender mails the invitations that have no sentAt.
type InvitationSender struct {
	Store  *store.Store
	Clock  clock.Clock
	Mailer mail.Mailer
}

// SendAllUnsent sends the unsent invitations of every organisation. One failure does not stop the rest.
func (s InvitationSender) SendAllUnsent(ctx context.Context) error {
	var invitations []validInvitation
	if err := s.selectUnsent(ctx).Find(&invitations).Error; err != nil {
		return fmt.Errorf("list the unsent invitations: %w", err)
	}
	var failures []error
	for _, invitation := range invitations {
		failures = append(failures, s.SendIfUnsent(ctx, invitation.OrgID, invitation.ID))
	}
	return errors.Join(failures...)
}

// SendIfUnsent sends one invitation. If a limit postpones it, it stays unsent and there is no error.
func (s InvitationSender) SendIfUnsent(ctx context.Context, orgID, invitationID uuid.UUID) error {
	err := s.sendUnderLease(ctx, orgID, invitationID)
	if _, isPostponed := errors.AsType[*ratelimit.ExceededError](err); err != nil && !isPostponed {
		return fmt.Errorf("send invitation %s: %w", invitationID, err)
	}
	return nil
}

func (s InvitationSender) selectUnsent(ctx context.Context) *gorm.DB {
	return selectValidInvitations(s.Store.AsOwner(ctx), s.Clock.Now()).Where("invitations.sent_at IS NULL")
}

func (s InvitationSender) sendUnderLease(ctx context.Context, orgID, invitationID uuid.UUID) error {
	limiter := ratelimit.Limiter{Store: s.Store, Clock: s.Clock}
	leaseSubject := orgID.String() + invitationID.String()
	if err := limiter.CountRequest(ctx, deliveryLease, leaseSubject); err != nil {
		return err
	}
	// Another process may have sent it just before the lease was taken.
	var invitation validInvitation
	result := s.selectUnsent(ctx).Where("invitations.org_id = ? AND invitations.id = ?", orgID, invitationID).Find(&invitation)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected > 0 {
		if err := limiter.CountRequest(ctx, organisationMailLimit, orgID.String()); err != nil {
			return err
		}
		if err := s.deliverInvitation(ctx, invitation); err != nil {
			return err
		}
	}
	return limiter.ResetCount(ctx, deliveryLease, leaseSubject)
}

func (s InvitationSender) deliverInvitation(ctx context.Context, invitation validInvitation) error {
	if err := mail.SendContent(ctx, s.Mailer, invitation.Email, createInvitationContent(invitation)); err != nil {
		return err
	}
	return s.Store.WithSystemTransaction(ctx, store.Tenant{OrgID: invitation.OrgID}, func(tx *store.Tx) error {
		return tx.Model(&store.Invitation{}).
			Where("org_id = ? AND id = ?", tx.OrgID, invitation.ID).Update("sent_at", s.Clock.Now()).Error
	})
}

// createInvitationContent writes in both languages, since the recipient's is not known yet.
func createInvitationContent(invitation validInvitation) mail.Content {
	author, organisation := invitation.InvitedByEmail, invitation.OrganisationName
	expiryDate := clock.DateOf(invitation.ExpiresAt).ToTime()
	return mail.Content{
		Subject: fmt.Sprintf("Invitation à rejoindre %s sur Adret", organisation),
		Sections: []mail.Section{{
			Language: "fr",
			Heading:  "Rejoignez " + organisation,
			Paragraphs: []string{
				fmt.Sprintf("%s vous invite à rejoindre %s sur Adret, avec le rôle %s.", author, organisation, frenchRoleNames[invitation.Role]),
				fmt.Sprintf("Ouvrez l’application Adret, connectez-vous avec l’adresse %s, puis acceptez l’invitation.", invitation.Email),
			},
			Footnote: fmt.Sprintf("L’invitation expire le %s. Si vous ne l’attendiez pas, ignorez ce message.", expiryDate.Format("02/01/2006")),
		}, {
			Language: "en",
			Heading:  "Join " + organisation,
			Paragraphs: []string{
				fmt.Sprintf("%s invites you to join %s on Adret as %s.", author, organisation, englishRoleNames[invitation.Role]),
				fmt.Sprintf("Open the Adret app, sign in as %s, then accept the invitation.", invitation.Email),
			},
			Footnote: fmt.Sprintf("The invitation expires on %s. If you did not expect it, ignore this message.", expiryDate.Format("2 January 2006")),
		}},
	}
}
