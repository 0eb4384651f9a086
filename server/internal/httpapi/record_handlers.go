package httpapi

import (
	"net/http"
	"slices"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/syncengine"
)

const defaultRecordListLimit = 100

// recordHandlers serves the resource routes of one entity.
type recordHandlers struct {
	engine *syncengine.Engine
	entity api.EntityName
}

func (s *server) registerRecordRoutes(router fiber.Router) {
	for _, collection := range s.engine.ListCollections() {
		handlers := recordHandlers{engine: s.engine, entity: collection.Entity}
		collectionPath, itemPath := "/"+collection.Name, "/"+collection.Name+"/:id"
		router.Get(collectionPath, handlers.listRecords)
		router.Get(itemPath, handlers.getRecord)
		if slices.Contains(collection.Actions, api.MutationActionCreate) {
			router.Post(collectionPath, handlers.createRecord)
		}
		if slices.Contains(collection.Actions, api.MutationActionUpdate) {
			router.Patch(itemPath, handlers.updateRecord)
		}
		if slices.Contains(collection.Actions, api.MutationActionDelete) {
			router.Delete(itemPath, handlers.deleteRecord)
		}
	}
}

func (h recordHandlers) listRecords(c fiber.Ctx) error {
	after := parseValidatedID(c.Query("after"))
	records, err := h.engine.ListRecords(c.Context(), getTenant(c), h.entity, after, fiber.Query(c, "limit", defaultRecordListLimit))
	if err != nil {
		return err
	}
	return sendRawJSON(c, records)
}

func (h recordHandlers) getRecord(c fiber.Ctx) error {
	record, err := h.engine.GetRecord(c.Context(), getTenant(c), h.entity, parseValidatedID(c.Params("id")))
	if err != nil {
		return err
	}
	return sendRawJSON(c, record)
}

func (h recordHandlers) createRecord(c fiber.Ctx) error {
	fields, err := decodeBody[syncengine.Fields](c)
	if err != nil {
		return err
	}
	id := uuid.New()
	switch {
	case fields.Has("id"):
		if id = fields.GetUUID("id"); id == uuid.Nil {
			return apperror.Invalid("id", apperror.FieldInvalid, "the value must be a UUID")
		}
		delete(fields, "id")
	case h.entity == api.EntityNameSimulation:
		id = fields.GetUUID("projectId")
	}
	return h.writeRecord(c.Status(http.StatusCreated), api.MutationActionCreate, id, fields)
}

func (h recordHandlers) updateRecord(c fiber.Ctx) error {
	fields, err := decodeBody[syncengine.Fields](c)
	if err != nil {
		return err
	}
	return h.writeRecord(c, api.MutationActionUpdate, parseValidatedID(c.Params("id")), fields)
}

func (h recordHandlers) deleteRecord(c fiber.Ctx) error {
	return h.writeRecord(c.Status(http.StatusNoContent), api.MutationActionDelete, parseValidatedID(c.Params("id")), nil)
}

func (h recordHandlers) writeRecord(c fiber.Ctx, action api.MutationAction, id uuid.UUID, fields syncengine.Fields) error {
	record, err := h.engine.WriteRecord(c.Context(), getTenant(c), syncengine.Write{Entity: h.entity, Action: action, ID: id, Fields: fields})
	if err != nil || record == nil {
		return err
	}
	return sendRawJSON(c, record)
}

// parseValidatedID parses a parameter that the route's guard has checked. An absent one is uuid.Nil.
func parseValidatedID(text string) uuid.UUID {
	id, _ := uuid.Parse(text)
	return id
}
