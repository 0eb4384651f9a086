package httpapi

import (
	"net/http"
	"net/netip"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/auth"
	"adret/server/internal/store"
)

const organisationOptionalExtension = "x-organisation-optional"

var fiberPathReplacer = strings.NewReplacer("{", ":", "}", "")

type identityKey struct{}

// registerGuards puts authentication and validation in front of each operation of the contract.
// Guards and handlers share Fiber's router, so no spelling of a path reaches one without the other.
func (s *server) registerGuards(router fiber.Router) error {
	document, err := loadRequestContract()
	if err != nil {
		return err
	}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			router.Add([]string{method}, fiberPathReplacer.Replace(path), func(c fiber.Ctx) error {
				if err := s.authenticateRequest(c, operation); err != nil {
					return err
				}
				if err := validateRequest(c, route); err != nil {
					return err
				}
				return c.Next()
			})
		}
	}
	return nil
}

// authenticateRequest verifies the token. Membership and role are checked by the handler's transaction.
func (s *server) authenticateRequest(c fiber.Ctx, operation *openapi3.Operation) error {
	if isPublic := operation.Security != nil && len(*operation.Security) == 0; isPublic {
		return nil
	}
	identity, err := s.auth.VerifyAccessToken(getAccessToken(c))
	if err != nil {
		return err
	}
	if identity.OrgID == uuid.Nil && operation.Extensions[organisationOptionalExtension] != true {
		return apperror.New(http.StatusForbidden, api.ErrorCodeOrganisationRequired, "the access token has no orgId")
	}
	c.Locals(identityKey{}, identity)
	return nil
}

func getAccessToken(c fiber.Ctx) string {
	if scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " "); strings.EqualFold(scheme, "Bearer") {
		return token
	}
	return ""
}

func findIdentity(c fiber.Ctx) (auth.Identity, bool) {
	identity, isAuthenticated := c.Locals(identityKey{}).(auth.Identity)
	return identity, isAuthenticated
}

// getTenant returns the user and organisation of the request's access token.
func getTenant(c fiber.Ctx) store.Tenant {
	identity, _ := findIdentity(c)
	return store.Tenant{OrgID: identity.OrgID, UserID: identity.UserID}
}

// getClientAddress returns the zero address, which all such clients share, if there is no valid one.
func getClientAddress(c fiber.Ctx) netip.Addr {
	address, _ := netip.ParseAddr(c.IP())
	return address
}
