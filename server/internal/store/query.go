package store

import (
	"database/sql"

	"github.com/google/uuid"
)

// Query runs SQL with $n placeholders. Unlike Raw, it passes a slice as one PostgreSQL array.
func (tx *Tx) Query(query string, arguments ...any) (*sql.Rows, error) {
	return tx.Statement.ConnPool.QueryContext(tx.Statement.Context, query, arguments...)
}

// QueryRow is Query for a statement that returns one row.
func (tx *Tx) QueryRow(query string, arguments ...any) *sql.Row {
	return tx.Statement.ConnPool.QueryRowContext(tx.Statement.Context, query, arguments...)
}

// Execute is Query for a statement that returns no row.
func (tx *Tx) Execute(statement string, arguments ...any) error {
	_, err := tx.Statement.ConnPool.ExecContext(tx.Statement.Context, statement, arguments...)
	return err
}

// QueryIDs is Query for a statement that returns one uuid column.
func (tx *Tx) QueryIDs(query string, arguments ...any) ([]uuid.UUID, error) {
	rows, err := tx.Query(query, arguments...)
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var ids []uuid.UUID
	for rows.Next() {
		var id uuid.UUID
		if err := rows.Scan(&id); err != nil {
			return nil, err
		}
		ids = append(ids, id)
	}
	return ids, rows.Err()
}
