package main

import (
	"net/url"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"

	"adret/server/internal/apperror"
	"adret/server/internal/auth"
)

const preflightCacheSeconds = 3600

// registerDevRoutes lets the browser preview call the API, and adds GET /dev/mail and POST /dev/accounts.
func registerDevRoutes(router fiber.Router, accounts accountFactory, mailer *ConsoleMailer) {
	router.Use(cors.New(cors.Config{
		AllowOriginsFunc: isLoopbackOrigin,
		ExposeHeaders:    []string{fiber.HeaderRetryAfter, fiber.HeaderETag, fiber.HeaderContentDisposition, fiber.HeaderXRequestID},
		MaxAge:           preflightCacheSeconds,
	}))

	router.Get("/dev/mail", func(c fiber.Ctx) error {
		email, err := auth.ParseEmailField(c.Query("email"))
		if err != nil {
			return err
		}
		lastMail, isFound := mailer.FindLastMail(email)
		if !isFound {
			return apperror.NotFound("no mail was sent to %s", email)
		}
		return c.JSON(lastMail)
	})

	router.Post("/dev/accounts", func(c fiber.Ctx) error {
		var request accountRequest
		if err := c.Bind().JSON(&request); err != nil {
			return apperror.Invalid("body", apperror.FieldInvalid, "%s", err)
		}
		response, err := accounts.signIn(c.Context(), request)
		if err != nil {
			return err
		}
		return c.JSON(response)
	})
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && (parsed.Hostname() == "localhost" || parsed.Hostname() == "127.0.0.1")
}
