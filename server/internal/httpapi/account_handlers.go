package httpapi

import (
	"net/http"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/account"
)

func (s *server) GetAccount(c fiber.Ctx) error {
	user, err := s.auth.RequireUser(c.Context(), getTenant(c).UserID)
	if err != nil {
		return err
	}
	passkeys, err := s.auth.ListPasskeys(c.Context(), user.ID)
	if err != nil {
		return err
	}
	invitations, err := account.ListReceivedInvitations(c.Context(), s.store, user, s.clock.Now())
	if err != nil {
		return err
	}
	return c.JSON(api.Account{UserID: user.ID, Email: user.Email, Passkeys: passkeys, Invitations: invitations})
}

func (s *server) DeleteAccount(c fiber.Ctx) error {
	if err := account.DeleteUser(c.Context(), s.store, getTenant(c).UserID); err != nil {
		return err
	}
	return c.SendStatus(http.StatusNoContent)
}

func (s *server) AcceptInvitation(c fiber.Ctx, invitationID uuid.UUID) error {
	user, err := s.auth.RequireUser(c.Context(), getTenant(c).UserID)
	if err != nil {
		return err
	}
	membership, err := account.AcceptInvitation(c.Context(), s.store, user, invitationID, s.clock.Now())
	if err != nil {
		return err
	}
	return c.JSON(membership)
}

func (s *server) CreateOrganisation(c fiber.Ctx) error {
	request, err := decodeBody[api.OrganisationCreation](c)
	if err != nil {
		return err
	}
	user, err := s.auth.RequireUser(c.Context(), getTenant(c).UserID)
	if err != nil {
		return err
	}
	membership, err := account.CreateOrganisation(c.Context(), s.store, user, request)
	if err != nil {
		return err
	}
	return c.Status(http.StatusCreated).JSON(membership)
}

func (s *server) PutOrganisationLogo(c fiber.Ctx) error {
	files, err := readFormFiles(c, "file")
	if err != nil {
		return err
	}
	if err := account.ReplaceLogo(c.Context(), s.store, getTenant(c), files[0]); err != nil {
		return err
	}
	return c.SendStatus(http.StatusNoContent)
}

func (s *server) DeleteOrganisationLogo(c fiber.Ctx) error {
	if err := account.DeleteLogo(c.Context(), s.store, getTenant(c)); err != nil {
		return err
	}
	return c.SendStatus(http.StatusNoContent)
}
