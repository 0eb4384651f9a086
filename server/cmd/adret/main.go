// Command adret is the production server. Environment variables configure it.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
)

const usageExitCode = 2

type command struct {
	name        string
	description string
	// run returns when its work is finished or ctx is done.
	run func(ctx context.Context, logger *slog.Logger) error
}

func main() {
	os.Exit(runCommand(os.Args[1:]))
}

func runCommand(arguments []string) (exitCode int) {
	for _, candidate := range commands {
		if len(arguments) != 1 || arguments[0] != candidate.name {
			continue
		}
		ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
		defer stop()
		if err := candidate.run(ctx, slog.New(slog.NewJSONHandler(os.Stdout, nil))); err != nil {
			fmt.Fprintf(os.Stderr, "adret %s: %v\n", candidate.name, err)
			return 1
		}
		return 0
	}
	fmt.Fprint(os.Stderr, "Usage: adret <command>\n\n")
	for _, candidate := range commands {
		fmt.Fprintf(os.Stderr, "  %-18s%s\n", candidate.name, candidate.description)
	}
	return usageExitCode
}
