package main

import (
	"context"
	"fmt"

	"hometime/server/internal/config"
	"hometime/server/internal/store"
)

func runMigrations(ctx context.Context, environment map[string]string) error {
	database, err := openMigratedStore(ctx, environment)
	if err != nil {
		return err
	}
	database.Close()
	return nil
}

func openMigratedStore(ctx context.Context, environment map[string]string) (*store.Store, error) {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return nil, err
	}
	database, err := store.Open(ctx, settings.URL, settings.MaxConnectionCount)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx); err != nil {
		database.Close()
		return nil, fmt.Errorf("prepare the database of DATABASE_URL: %w", err)
	}
	return database, nil
}
