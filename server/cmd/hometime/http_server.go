package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
)

// drainTimeout is shorter than the 30 s that Kubernetes allows between SIGTERM and SIGKILL.
const drainTimeout = 25 * time.Second

// serveHTTP serves handler on address, the value of variable, until ctx ends. It then refuses new
// connections and waits for the running requests.
func serveHTTP(ctx context.Context, name, variable, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("%s: %w", variable, err)
	}
	slog.InfoContext(ctx, "listening", "server", name, "address", listener.Addr().String())
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       15 * time.Second,
		WriteTimeout:      30 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve %s: %w", name, err)
	case <-ctx.Done():
	}

	slog.InfoContext(ctx, "draining", "server", name)
	drainCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout)
	defer cancel()
	if err := server.Shutdown(drainCtx); err != nil {
		return errors.Join(fmt.Errorf("drain %s: %w", name, err), server.Close())
	}
	return nil
}
