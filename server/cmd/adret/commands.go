package main

var commands = []command{
	{name: "migrate", description: "Apply the pending database migrations", run: runMigrate},
	{name: "serve", description: "Serve the HTTP API", run: runServe},
}
