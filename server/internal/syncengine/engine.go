// Package syncengine applies clients' mutations and serves the records that changed.
//
// It writes every entity the same way, from its x-record schema in the OpenAPI document. What is
// specific to an entity lives in the rules_*.go files.
package syncengine

import (
	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/clock"
	"adret/server/internal/store"
)

// Dependencies are the services that the engine and its rules use.
type Dependencies struct {
	Store    *store.Store
	Clock    clock.Clock
	Accounts AccountsDependencies
}

// Engine reads and writes the synchronised records. It is safe for concurrent use.
type Engine struct {
	dependencies Dependencies
	contract     *contract
	rules        map[api.EntityName]entityRules
}

// New returns an engine for the entities of the OpenAPI document.
func New(dependencies Dependencies) (*Engine, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, err
	}
	return &Engine{dependencies: dependencies, contract: contract, rules: collectRules()}, nil
}

// Collection describes the resource routes of an entity.
type Collection struct {
	Entity  api.EntityName
	Name    string
	Actions []api.MutationAction
}

// ListCollections returns the collection of every entity.
func (e *Engine) ListCollections() []Collection {
	collections := make([]Collection, len(e.contract.entities))
	for index, entity := range e.contract.entities {
		collections[index] = Collection{Entity: entity.Name, Name: entity.Collection, Actions: entity.Actions}
	}
	return collections
}

func (e *Engine) getEntity(name api.EntityName) (*entitySchema, error) {
	for _, entity := range e.contract.entities {
		if entity.Name == name {
			return entity, nil
		}
	}
	return nil, apperror.Invalid("entity", apperror.FieldInvalid, "%q is not an entity", name)
}
