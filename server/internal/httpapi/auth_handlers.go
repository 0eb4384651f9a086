package httpapi

import (
	"net/http"

	"github.com/gofiber/fiber/v3"

	"adret/server/api"
)

func (s *server) RequestCode(c fiber.Ctx) error {
	request, err := decodeBody[api.CodeRequest](c)
	if err != nil {
		return err
	}
	if err := s.auth.SendCode(c.Context(), request, getClientAddress(c)); err != nil {
		return err
	}
	return c.SendStatus(http.StatusNoContent)
}

func (s *server) VerifyCode(c fiber.Ctx) error {
	request, err := decodeBody[api.CodeVerification](c)
	if err != nil {
		return err
	}
	tokens, err := s.auth.SignInWithCode(c.Context(), request, getClientAddress(c))
	if err != nil {
		return err
	}
	return c.JSON(tokens)
}

func (s *server) RefreshTokens(c fiber.Ctx) error {
	request, err := decodeBody[api.RefreshTokenRequest](c)
	if err != nil {
		return err
	}
	tokens, err := s.auth.RefreshTokens(c.Context(), request.RefreshToken)
	if err != nil {
		return err
	}
	return c.JSON(tokens)
}

func (s *server) SignOut(c fiber.Ctx) error {
	request, err := decodeBody[api.RefreshTokenRequest](c)
	if err != nil {
		return err
	}
	if err := s.auth.RevokeSession(c.Context(), request.RefreshToken); err != nil {
		return err
	}
	return c.SendStatus(http.StatusNoContent)
}
