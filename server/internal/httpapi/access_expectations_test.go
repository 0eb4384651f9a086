package httpapi_test

import "adret/server/api"

// accessLevel is who may use a route or write an entity.
type accessLevel int

const (
	accessPublic accessLevel = iota
	// accessUser needs a valid token, but no membership.
	accessUser
	// accessOwner is for an id that belongs to one user, who is none of the matrix's callers.
	accessOwner
	accessViewer
	accessEditor
	accessAdmin
)

// accessByRoute has every route except the resource routes and the socket, which entityAccesses
// and TestSocketAccess cover.
var accessByRoute = map[string]accessLevel{
	"GET /health":       accessPublic,
	"GET /health/ready": accessPublic,
	"GET /.well-known/apple-app-site-association": accessPublic,
	"GET /.well-known/assetlinks.json":            accessPublic,
	"POST /auth/code/request":                     accessPublic,
	"POST /auth/code/verify":                      accessPublic,
	"POST /auth/refresh":                          accessPublic,
	"POST /auth/sign-out":                         accessPublic,
	"POST /auth/passkey/assert/options":           accessPublic,
	"POST /auth/passkey/assert":                   accessPublic,

	"POST /auth/passkey/register/options": accessUser,
	"POST /auth/passkey/register":         accessUser,
	"GET /account":                        accessUser,
	"DELETE /account":                     accessUser,
	"POST /organisations":                 accessUser,

	"DELETE /account/passkeys/{id}":         accessOwner,
	"POST /account/invitations/{id}/accept": accessOwner,

	"GET /sync":                 accessViewer,
	"POST /sync":                accessViewer, // Each mutation has its own answer: see TestSyncEntityAccess.
	"POST /sync/receipts":       accessViewer,
	"GET /audit-entries":        accessViewer,
	"GET /reference-data":       accessViewer,
	"GET /proposals/{id}/file":  accessViewer,
	"GET /batches/{id}/export":  accessViewer,
	"GET /batches/{id}/history": accessViewer,

	"PUT /proposals/{id}/file":       accessEditor,
	"POST /load-curve-summaries":     accessEditor,
	"POST /batches/{id}/close":       accessEditor,
	"POST /batches/{id}/export":      accessEditor,
	"POST /batches/{id}/settlements": accessEditor,

	"PUT /organisation-logo":    accessAdmin,
	"DELETE /organisation-logo": accessAdmin,
	"GET /backup-status":        accessAdmin,
}

type entityAccess struct {
	entity     api.EntityName
	writeLevel accessLevel
}

// entityAccesses repeats the roles of the contract on purpose, so that a change there fails a test.
// Any member can read. Children come before their parents, which is the order of deletion.
var entityAccesses = []entityAccess{
	{api.EntityNameProposal, accessEditor},
	{api.EntityNameSimulation, accessEditor},
	{api.EntityNameShadeZone, accessEditor},
	{api.EntityNameRoofFace, accessEditor},
	{api.EntityNameGrantApplication, accessEditor},
	{api.EntityNameOperation, accessEditor},
	{api.EntityNameProject, accessEditor},
	{api.EntityNameContractor, accessEditor},
	{api.EntityNameSettlement, accessEditor},
	{api.EntityNameBatch, accessEditor},
	{api.EntityNameObligatedParty, accessAdmin},
	{api.EntityNameSheet, accessAdmin},
	{api.EntityNameReferenceOverride, accessAdmin},
	{api.EntityNameInvitation, accessAdmin},
	{api.EntityNameMember, accessAdmin},
	{api.EntityNameOrganisation, accessAdmin},
}

type callerKind string

const (
	callerNoToken       callerKind = "no token"
	callerExpiredToken  callerKind = "expired token"
	callerViewer        callerKind = "viewer"
	callerEditor        callerKind = "editor"
	callerAdmin         callerKind = "admin"
	callerRemovedMember callerKind = "removed member"
	callerOtherAdmin    callerKind = "admin of another organisation"
)

var callerKinds = []callerKind{
	callerNoToken, callerExpiredToken, callerViewer, callerEditor, callerAdmin, callerRemovedMember, callerOtherAdmin,
}

// accessGranted is the outcome of a request that got past every access check, even if a business
// rule then refused it. Every other outcome is the code of the refusal.
const accessGranted api.ErrorCode = "granted"

// getExpectedOutcome returns what caller gets at level. namesRecord tells whether the request
// holds the id of one of the organisation's records.
func getExpectedOutcome(caller callerKind, level accessLevel, namesRecord bool) api.ErrorCode {
	switch {
	case level == accessPublic:
		return accessGranted
	case caller == callerNoToken:
		return api.ErrorCodeUnauthenticated
	case caller == callerExpiredToken:
		return api.ErrorCodeTokenExpired
	case level == accessUser:
		return accessGranted
	case level == accessOwner:
		return api.ErrorCodeNotFound
	case caller == callerRemovedMember:
		return api.ErrorCodeMembershipRevoked
	case caller == callerOtherAdmin && namesRecord:
		return api.ErrorCodeNotFound
	case caller == callerViewer && level > accessViewer, caller == callerEditor && level > accessEditor:
		return api.ErrorCodeForbidden
	}
	return accessGranted
}
