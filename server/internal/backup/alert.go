package backup

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/account"
	"adret/server/internal/mail"
	"adret/server/internal/store"
)

type translation struct{ french, english string }

var failureDescriptions = map[api.BackupState]translation{
	api.BackupStateArchiveFailing: {
		french:  "Les dernières modifications ne sont plus copiées vers le serveur de sauvegarde.",
		english: "The latest changes are no longer being copied to the backup server.",
	},
	api.BackupStateBackupOverdue: {
		french:  "La sauvegarde quotidienne n’a pas eu lieu.",
		english: "The daily backup has not run.",
	},
}

// AlertAdmins mails each organisation's admins once per failure. A mail that cannot be sent is
// tried again on the next call.
func AlertAdmins(ctx context.Context, database *store.Store, mailer mail.Mailer, state api.BackupState) error {
	owner := database.AsOwner(ctx)
	description, isFailing := failureDescriptions[state]
	if !isFailing {
		return owner.Exec("UPDATE backup_status SET alerted_org_ids = '{}' WHERE alerted_org_ids <> '{}'").Error
	}
	var orgIDs []uuid.UUID
	err := owner.Raw("SELECT id FROM organisations, backup_status WHERE id <> ALL (alerted_org_ids)").Scan(&orgIDs).Error
	if err != nil {
		return fmt.Errorf("list the organisations to alert: %w", err)
	}
	var failures []error
	for _, orgID := range orgIDs {
		err := account.SendMailToAdmins(ctx, database, mailer, orgID, composeAlert(description))
		if err == nil {
			err = owner.Exec("UPDATE backup_status SET alerted_org_ids = array_append(alerted_org_ids, ?)", orgID).Error
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

func composeAlert(description translation) mail.Content {
	return mail.Content{
		Subject: "Adret\u00a0: la sauvegarde est en échec / backup is failing",
		Sections: []mail.Section{
			{
				Language: "fr",
				Heading:  "La sauvegarde est en échec",
				Paragraphs: []string{
					description.french,
					"Vos données sont intactes et Adret reste utilisable. Prévenez la personne qui exploite votre serveur. L’état de la sauvegarde figure dans les réglages.",
				},
			},
			{
				Language: "en",
				Heading:  "Backup is failing",
				Paragraphs: []string{
					description.english,
					"Your data is intact and Adret still works. Tell whoever runs your server. Settings shows the state of the backup.",
				},
			},
		},
	}
}
