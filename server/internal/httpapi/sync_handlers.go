package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v3"

	"adret/server/api"
)

// syncServices is the state of the sync routes.
type syncServices struct{}

// startSyncServices sets s.syncServices and registers the resource routes.
func (s *server) startSyncServices(context.Context, fiber.Router) error {
	return nil
}

func (s *server) PullChanges(fiber.Ctx, api.PullChangesParams) error {
	return fiber.ErrNotFound
}

func (s *server) PushMutations(fiber.Ctx) error {
	return fiber.ErrNotFound
}

func (s *server) ListAuditEntries(fiber.Ctx, api.ListAuditEntriesParams) error {
	return fiber.ErrNotFound
}
