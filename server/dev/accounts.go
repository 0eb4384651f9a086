package main

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/account"
	"adret/server/internal/auth"
	"adret/server/internal/store"
)

const (
	demoAdminEmail       = "admin@adret.test"
	demoOrganisationName = "Soleil & Chaleur du Rhône"
	demoSiren            = "123456782"
)

type accountRequest struct {
	Email            string    `json:"email"`
	Role             api.Role  `json:"role"`
	OrgID            uuid.UUID `json:"orgId"`
	OrganisationName string    `json:"organisationName"`
}

type accountResponse struct {
	api.AuthTokens
	UserID uuid.UUID `json:"userId"`
	OrgID  uuid.UUID `json:"orgId"`
}

// accountFactory creates users and memberships without a code or an invitation.
type accountFactory struct {
	store *store.Store
	auth  *auth.Service
}

func (f accountFactory) signIn(ctx context.Context, request accountRequest) (accountResponse, error) {
	tenant, err := f.findOrCreateMember(ctx, request)
	if err != nil {
		return accountResponse{}, err
	}
	tokens, err := f.auth.StartSession(ctx, tenant.UserID)
	return accountResponse{AuthTokens: tokens, UserID: tenant.UserID, OrgID: tenant.OrgID}, err
}

// findOrCreateMember keeps an existing membership. Otherwise the user joins request.OrgID with
// request.Role (admin by default), or becomes the admin of a new organisation.
func (f accountFactory) findOrCreateMember(ctx context.Context, request accountRequest) (store.Tenant, error) {
	email, err := auth.ParseEmailField(request.Email)
	if err != nil {
		return store.Tenant{}, err
	}
	user, err := f.auth.FindOrCreateUser(ctx, email)
	if err != nil {
		return store.Tenant{}, err
	}
	member, isMember, err := account.FindMember(ctx, f.store, user.ID)
	if err != nil || isMember {
		return store.Tenant{OrgID: member.OrgID, UserID: user.ID}, err
	}
	if request.OrgID == uuid.Nil {
		creation := api.OrganisationCreation{Name: cmp.Or(request.OrganisationName, demoOrganisationName), Siren: demoSiren}
		membership, err := account.CreateOrganisation(ctx, f.store, user, creation)
		return store.Tenant{OrgID: membership.OrgID, UserID: user.ID}, err
	}
	tenant := store.Tenant{OrgID: request.OrgID, UserID: user.ID}
	return tenant, f.store.WithSystemTransaction(ctx, tenant, func(tx *store.Tx) error {
		return account.AddMember(tx, user, cmp.Or(request.Role, api.RoleAdmin))
	})
}

// createDemoOrganisation creates what is missing of admin@, editor@ and viewer@adret.test.
func (f accountFactory) createDemoOrganisation(ctx context.Context) error {
	admin, err := f.findOrCreateMember(ctx, accountRequest{Email: demoAdminEmail})
	if err != nil {
		return fmt.Errorf("create the demo organisation: %w", err)
	}
	for _, role := range []api.Role{api.RoleEditor, api.RoleViewer} {
		request := accountRequest{Email: string(role) + "@adret.test", Role: role, OrgID: admin.OrgID}
		if _, err := f.findOrCreateMember(ctx, request); err != nil {
			return fmt.Errorf("create the demo %s: %w", role, err)
		}
	}
	return nil
}
