package syncengine

import "adret/server/api"

// AccountsDependencies are the services that the rules of organisations, members and invitations use.
type AccountsDependencies struct{}

func getAccountsRules() map[api.EntityName]entityRules {
	return map[api.EntityName]entityRules{}
}
