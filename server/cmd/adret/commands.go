package main

var commands = []command{
	{name: "migrate", description: "Apply the pending database migrations", run: runMigrate},
	{name: "serve", description: "Serve the HTTP API", run: runServe},
	{name: "worker", description: "Run the background jobs", run: runWorker},
	{name: "finalize-restore", description: "Make devices sign in and pull again after a restore", run: runFinalizeRestore},
}
