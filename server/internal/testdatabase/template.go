package testdatabase

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5"

	"adret/server/internal/store"
	"adret/server/migrations"
)

// cloneTemplate creates a database from the template of the current migrations, which it builds
// if no earlier test process has.
func cloneTemplate(name string) error {
	templateName, err := getTemplateName()
	if err != nil {
		return err
	}
	if err := ensureTemplate(templateName); err != nil {
		return fmt.Errorf("build template %s: %w", templateName, err)
	}
	return executeOnServer("CREATE DATABASE " + name + " TEMPLATE " + templateName)
}

func ensureTemplate(templateName string) error {
	return withServerConnection(func(ctx context.Context, connection *pgx.Conn) error {
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", templateName); err != nil {
			return err
		}
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", templateName).Scan(&exists)
		if err != nil || exists {
			return err
		}
		// Renaming comes last, so that an interrupted run leaves no partial template.
		draftName := generateName()
		if _, err := connection.Exec(ctx, "CREATE DATABASE "+draftName); err != nil {
			return err
		}
		if err := migrateDatabase(ctx, draftName); err != nil {
			_ = dropDatabase(draftName)
			return err
		}
		_, err = connection.Exec(ctx, "ALTER DATABASE "+draftName+" RENAME TO "+templateName)
		return err
	})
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
	return fmt.Sprintf("adret_template_%x", digest.Sum(nil)[:8]), nil
}
