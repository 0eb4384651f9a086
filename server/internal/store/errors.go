package store

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"net/http"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"adret/server/api"
	"adret/server/internal/apperror"
)

// SQLSTATE codes. Class AD is raised by the triggers of this schema.
const (
	sqlStateBatchClosed           = "AD001"
	sqlStateRuleViolation         = "AD002"
	sqlStateInsufficientPrivilege = "42501"
	sqlStateForeignKeyViolation   = "23503"
	sqlStateUniqueViolation       = "23505"
)

// TranslateError converts a database error into an *apperror.Error. It returns nil, coded errors
// and errors that it does not recognise unchanged.
func TranslateError(err error) error {
	if _, isCoded := errors.AsType[*apperror.Error](err); isCoded || err == nil {
		return err
	}
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, sql.ErrNoRows) {
		return apperror.NotFound("the record does not exist").WithCause(err)
	}
	if isUnavailable(err) {
		return apperror.New(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable,
			"the database is unavailable").WithCause(err)
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		if refusal := translateRefusal(postgresError); refusal != nil {
			return refusal.WithCause(err)
		}
	}
	return err
}

// GetViolatedForeignKey returns the name of the foreign key that err violates, if any.
func GetViolatedForeignKey(err error) (constraintName string, isViolation bool) {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok || postgresError.Code != sqlStateForeignKeyViolation {
		return "", false
	}
	return postgresError.ConstraintName, true
}

func translateRefusal(err *pgconn.PgError) *apperror.Error {
	switch {
	case err.Code == sqlStateBatchClosed:
		return apperror.New(http.StatusForbidden, api.ErrorCodeBatchClosed, "%s", err.Message)
	case err.Code == sqlStateRuleViolation:
		return apperror.Conflict("%s", err.Message)
	case err.Code == sqlStateInsufficientPrivilege:
		return apperror.Forbidden("the member's role does not allow this write")
	case err.Code == sqlStateUniqueViolation, err.Code == sqlStateForeignKeyViolation:
		return apperror.Conflict("the write violates constraint %s", err.ConstraintName)
	case hasClass(err, "22", "23", "54"): // Data exception, constraint violation, program limit.
		return apperror.New(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed, "%s",
			strings.TrimSpace("the database refused a value: SQLSTATE "+err.Code+" "+err.ConstraintName+err.ColumnName))
	}
	return nil
}

func isUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// Connection exception, transaction rollback, insufficient resources, operator intervention.
		return hasClass(postgresError, "08", "40", "53", "57")
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, sql.ErrTxDone) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, context.Canceled)
}

func hasClass(err *pgconn.PgError, classes ...string) bool {
	for _, class := range classes {
		if strings.HasPrefix(err.Code, class) {
			return true
		}
	}
	return false
}
