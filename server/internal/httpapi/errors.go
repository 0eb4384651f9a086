package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gofiber/fiber/v3"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/ratelimit"
	"adret/server/internal/store"
)

// writeError is the only place where an error becomes a response.
func writeError(c fiber.Ctx, err error) error {
	if exceeded, isRateLimited := errors.AsType[*ratelimit.ExceededError](err); isRateLimited {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(exceeded.RetryAfter.Seconds()))))
	}
	codedError := toCodedError(err)
	return c.Status(codedError.Status).JSON(codedError.ToResponse())
}

func toCodedError(err error) *apperror.Error {
	fiberError, isFiberError := errors.AsType[*fiber.Error](err)
	if !isFiberError {
		return apperror.From(store.TranslateError(err))
	}
	switch status := fiberError.Code; {
	case status == http.StatusNotFound, status == http.StatusMethodNotAllowed:
		return apperror.New(status, api.ErrorCodeNotFound, "no route has this method and path")
	case status == http.StatusRequestEntityTooLarge:
		return newTooLargeError("the request body", maxUploadBodySize)
	case status >= http.StatusInternalServerError:
		return apperror.From(err)
	default:
		return apperror.New(status, api.ErrorCodeValidationFailed, "%s", fiberError.Message)
	}
}
