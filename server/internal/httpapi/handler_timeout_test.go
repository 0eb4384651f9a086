package httpapi_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/internal/httpapi"
)

// measureHandlerTimeout returns the time left to a handler of /sync when it starts.
func measureHandlerTimeout(t *testing.T, method string) (timeout time.Duration) {
	app := httpapi.NewApp(slog.New(slog.DiscardHandler), nil)
	app.All("/sync", func(c fiber.Ctx) error {
		deadline, _ := c.Context().Deadline()
		timeout = time.Until(deadline)
		return nil
	})
	response, err := app.Test(httptest.NewRequest(method, "/sync", nil), fiber.TestConfig{Timeout: time.Minute})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return timeout
}

func TestOnlyAPushMayRunForOverAMinute(t *testing.T) {
	assert.Greater(t, measureHandlerTimeout(t, http.MethodPost), time.Minute)
	assert.Less(t, measureHandlerTimeout(t, http.MethodGet), time.Minute)
}
