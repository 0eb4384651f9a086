package syncengine

import "adret/server/api"

func getSolarRules() map[api.EntityName]entityRules {
	return map[api.EntityName]entityRules{
		api.EntityNameSimulation: {mergesCreates: true},
	}
}
