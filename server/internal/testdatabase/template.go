package testdatabase

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"slices"

	"github.com/jackc/pgx/v5"

	"adret/server/internal/store"
	"adret/server/migrations"
)

const templatePrefix = "adret_template_"

// cloneTemplate creates a database from the template of the current migrations, which it builds
// if no earlier test process has. The lock keeps a template from being dropped before it is cloned.
func cloneTemplate(name string) error {
	templateName, err := getTemplateName()
	if err != nil {
		return err
	}
	return withServerConnection(func(ctx context.Context, connection *pgx.Conn) error {
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", templatePrefix); err != nil {
			return err
		}
		rows, _ := connection.Query(ctx, `SELECT datname FROM pg_database
			WHERE starts_with(datname, $1) AND pg_get_userbyid(datdba) = current_user`, templatePrefix)
		existingNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
		if err != nil {
			return err
		}
		if !slices.Contains(existingNames, templateName) {
			if err := replaceTemplates(ctx, existingNames, templateName); err != nil {
				return fmt.Errorf("build template %s: %w", templateName, err)
			}
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+name+" TEMPLATE "+templateName)
		return err
	})
}

// replaceTemplates renames the new template last, so that an interrupted run leaves no partial one.
func replaceTemplates(ctx context.Context, outdatedNames []string, templateName string) error {
	for _, outdatedName := range outdatedNames {
		if err := dropDatabase(outdatedName); err != nil {
			return err
		}
	}
	draftName := generateName()
	if err := executeOnServer("CREATE DATABASE " + draftName); err != nil {
		return err
	}
	if err := migrateDatabase(ctx, draftName); err != nil {
		return errors.Join(err, dropDatabase(draftName))
	}
	return executeOnServer("ALTER DATABASE " + draftName + " RENAME TO " + templateName)
}

func migrateDatabase(ctx context.Context, name string) error {
	database, err := store.Open(ctx, getDatabaseURL(name), 2)
	if err != nil {
		return err
	}
	defer database.Close()
	return database.Migrate(ctx)
}

// getTemplateName derives the name from the migrations and the server URL, whose user owns the tables.
func getTemplateName() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	digest := sha256.New()
	digest.Write([]byte(getServerURL()))
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		digest.Write([]byte(fileName))
		digest.Write(content)
	}
	return fmt.Sprintf("%s%x", templatePrefix, digest.Sum(nil)[:8]), nil
}
