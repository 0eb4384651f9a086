package syncengine

import (
	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/clock"
	"adret/server/internal/proposal"
)

func getSolarRules() map[api.EntityName]entityRules {
	return map[api.EntityName]entityRules{
		api.EntityNameSimulation: {mergesCreates: true, beforeWrite: checkSimulationID},
		api.EntityNameProposal:   {beforeWrite: renderProposal},
	}
}

// checkSimulationID keeps one simulation per project, also when two devices create it offline.
func checkSimulationID(_ *writeContext, change *Change) error {
	if change.GetRecord().GetUUID("projectId") != change.ID {
		return apperror.Invalid("projectId", apperror.FieldInvalid, "must equal the id of the simulation")
	}
	return nil
}

func renderProposal(w *writeContext, change *Change) error {
	if !change.Commands.Has("content") {
		return apperror.Invalid("content", apperror.FieldRequired, "a proposal needs its content")
	}
	fields := change.GetRecord()
	fields["content"] = change.Commands["content"]
	var request proposal.Request
	if err := fields.Decode(&request); err != nil {
		return err
	}
	version, err := proposal.PrepareVersion(w.tx, request, clock.DateOf(w.now))
	if err != nil {
		return err
	}
	change.Fields["version"] = version.Number
	change.Fields["validUntil"] = version.ValidUntil
	change.Fields["createdBy"] = w.tx.Email
	change.Fields["html"] = version.HTML
	return nil
}
