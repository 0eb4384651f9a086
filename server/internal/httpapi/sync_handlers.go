package httpapi

import (
	"context"
	"encoding/json"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"adret/server/api"
	"adret/server/internal/syncengine"
)

// minCompressedBodySize is the size below which compression saves no more than a packet or two.
const minCompressedBodySize = 4 << 10

// syncServices is the state of the sync routes.
type syncServices struct {
	engine          *syncengine.Engine
	notifier        *syncengine.Notifier
	upgradeToSocket fiber.Handler
}

// startSyncServices sets s.syncServices and registers the resource routes.
func (s *server) startSyncServices(ctx context.Context, router fiber.Router) error {
	engine, err := syncengine.New(syncengine.Dependencies{
		Store:    s.store,
		Clock:    s.clock,
		Accounts: syncengine.AccountsDependencies{OnInvitationUnsent: s.sendInvitationInBackground},
	})
	if err != nil {
		return err
	}
	s.syncServices = syncServices{
		engine:          engine,
		notifier:        syncengine.StartNotifier(ctx, s.store, s.logger),
		upgradeToSocket: websocket.New(func(socket *websocket.Conn) { s.serveSyncSocket(ctx, socket) }),
	}
	s.registerRecordRoutes(router)
	return nil
}

func (s *server) PullChanges(c fiber.Ctx, params api.PullChangesParams) error {
	page, err := s.engine.Pull(c.Context(), getTenant(c), params)
	if err != nil {
		return err
	}
	return sendCompressedJSON(c, page)
}

func (s *server) PushMutations(c fiber.Ctx) error {
	request, err := decodeBody[syncengine.PushRequest](c)
	if err != nil {
		return err
	}
	response, err := s.engine.Push(c.Context(), getTenant(c), request)
	if err != nil {
		return err
	}
	return c.JSON(response)
}

func (s *server) ListMutationReceipts(c fiber.Ctx) error {
	request, err := decodeBody[api.ListMutationReceiptsJSONBody](c)
	if err != nil {
		return err
	}
	knownIDs, err := s.engine.ListKnownMutations(c.Context(), getTenant(c), request.MutationIds)
	if err != nil {
		return err
	}
	return c.JSON(api.MutationReceipts{KnownIds: knownIDs})
}

func (s *server) OpenSyncSocket(c fiber.Ctx) error {
	return s.upgradeToSocket(c)
}

func (s *server) ListAuditEntries(c fiber.Ctx, params api.ListAuditEntriesParams) error {
	page, err := s.engine.ListAuditEntries(c.Context(), getTenant(c), params)
	if err != nil {
		return err
	}
	body, err := json.Marshal(page)
	if err != nil {
		return err
	}
	return sendCompressedJSON(c, body)
}

// sendCompressedJSON is for the pages of a first download, which often crosses a mobile network.
func sendCompressedJSON(c fiber.Ctx, body json.RawMessage) error {
	c.Vary(fiber.HeaderAcceptEncoding)
	if len(body) >= minCompressedBodySize && c.Request().Header.HasAcceptEncoding("gzip") {
		c.Set(fiber.HeaderContentEncoding, "gzip")
		body = fasthttp.AppendGzipBytesLevel(nil, body, fasthttp.CompressBestSpeed)
	}
	return sendRawJSON(c, body)
}

// sendRawJSON sends body without copying or parsing it.
func sendRawJSON(c fiber.Ctx, body json.RawMessage) error {
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSONCharsetUTF8)
	c.Response().SetBodyRaw(body)
	return nil
}
