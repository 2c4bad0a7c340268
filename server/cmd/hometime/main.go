// Command hometime runs and administers the Hometime server.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"hometime/server/internal/api"
	"hometime/server/internal/worker"
)

const usage = `Usage:
  hometime migrate         apply pending migrations
  hometime serve           apply them, then run the API, the worker and the scheduler
  hometime create-school   add a school and its first administrator; see create-school --help

Settings come from environment variables; see docs/configuration.md.`

func main() {
	slog.SetDefault(slog.New(api.NewLogHandler(slog.NewJSONHandler(os.Stderr, nil))))
	worker.RedirectRedisLog()

	ctx, restoreSignals := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process without draining.
	context.AfterFunc(ctx, restoreSignals)

	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	if err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	if len(arguments) == 0 {
		return fmt.Errorf("missing command\n%s", usage)
	}
	switch command, flags := arguments[0], arguments[1:]; {
	case command == "migrate" && len(flags) == 0:
		return runMigrations(ctx, environment)
	case command == "serve" && len(flags) == 0:
		return runServer(ctx, environment)
	case command == "create-school":
		return createSchool(ctx, flags, environment, output)
	case command == "help" || command == "--help" || command == "-h":
		_, err := fmt.Fprintln(output, usage)
		return err
	default:
		return fmt.Errorf("unknown arguments %q\n%s", arguments, usage)
	}
}
