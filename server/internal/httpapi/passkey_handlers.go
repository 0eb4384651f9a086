package httpapi

import (
	"net/http"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"adret/server/api"
)

func (s *server) BeginPasskeyRegistration(c fiber.Ctx) error {
	challenge, err := s.auth.BeginPasskeyRegistration(c.Context(), getTenant(c).UserID, getClientAddress(c))
	if err != nil {
		return err
	}
	return c.JSON(challenge)
}

func (s *server) RegisterPasskey(c fiber.Ctx) error {
	response, err := decodeBody[api.PasskeyResponse](c)
	if err != nil {
		return err
	}
	passkey, err := s.auth.RegisterPasskey(c.Context(), getTenant(c).UserID, response)
	if err != nil {
		return err
	}
	return c.Status(http.StatusCreated).JSON(passkey)
}

func (s *server) BeginPasskeyAssertion(c fiber.Ctx) error {
	challenge, err := s.auth.BeginPasskeyAssertion(c.Context(), getClientAddress(c))
	if err != nil {
		return err
	}
	return c.JSON(challenge)
}

func (s *server) AssertPasskey(c fiber.Ctx) error {
	response, err := decodeBody[api.PasskeyResponse](c)
	if err != nil {
		return err
	}
	tokens, err := s.auth.SignInWithPasskey(c.Context(), response)
	if err != nil {
		return err
	}
	return c.JSON(tokens)
}

func (s *server) DeletePasskey(c fiber.Ctx, passkeyID uuid.UUID) error {
	if err := s.auth.DeletePasskey(c.Context(), getTenant(c).UserID, passkeyID); err != nil {
		return err
	}
	return c.SendStatus(http.StatusNoContent)
}

func (s *server) GetAppleAppSiteAssociation(c fiber.Ctx) error {
	var association api.AppleAppSiteAssociation
	association.Webcredentials.Apps = append([]string{}, s.associatedApps.AppleAppIDs...)
	return c.JSON(association)
}

func (s *server) GetAssetLinks(c fiber.Ctx) error {
	links := api.AssetLinks{}
	for _, fingerprint := range s.associatedApps.AndroidCertificates {
		links = append(links, api.AssetLink{
			Relation: []string{"delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"},
			Target: api.AssetLinkTarget{
				Namespace:              "android_app",
				PackageName:            s.associatedApps.AndroidPackageName,
				Sha256CertFingerprints: []string{fingerprint.String()},
			},
		})
	}
	return c.JSON(links)
}
