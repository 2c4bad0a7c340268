// Package selfie validates, normalises and stores the delegates' identity photos.
package selfie

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"hometime/server/internal/store"
)

const (
	fileExtension = ".jpg"
	// minOrphanAge protects the file of an upload that has not committed yet.
	minOrphanAge = time.Hour
)

// Storage keeps each selfie as <selfie id>.jpg in one directory. A file never changes: a retake
// has a new id.
type Storage struct {
	directory   string
	pixelBudget *semaphore.Weighted
}

// NewStorage creates directory if it does not exist.
func NewStorage(directory string) (*Storage, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create SELFIE_DIR: %w", err)
	}
	return &Storage{directory: directory, pixelBudget: semaphore.NewWeighted(maxPixelCount)}, nil
}

// Read returns the JPEG of selfieID.
func (s *Storage) Read(selfieID uuid.UUID) ([]byte, error) {
	return os.ReadFile(s.buildPath(selfieID))
}

// Remove deletes the file of selfieID, after the database has stopped referring to it. A failure
// is only logged: the file is already unreachable, and RemoveOrphans deletes it later.
func (s *Storage) Remove(ctx context.Context, selfieID uuid.UUID) {
	if err := s.removeFile(selfieID); err != nil {
		slog.ErrorContext(ctx, "removing selfie file failed", "error", err)
	}
}

// RemoveOrphans deletes the files of this database that a crash or a failed Remove left unreferenced.
func (s *Storage) RemoveOrphans(ctx context.Context, database *store.Store, now time.Time) error {
	orphanIDs, err := database.ListUnreferencedSelfieIDs(ctx, now.Add(-minOrphanAge))
	if err != nil {
		return err
	}
	var removedIDs []uuid.UUID
	var removalErr error
	for _, orphanID := range orphanIDs {
		if err := s.removeFile(orphanID); err != nil {
			removalErr = err
		} else {
			removedIDs = append(removedIDs, orphanID)
		}
	}
	return errors.Join(removalErr, database.DeleteSelfieFileRows(ctx, removedIDs))
}

func (s *Storage) removeFile(selfieID uuid.UUID) error {
	if err := os.Remove(s.buildPath(selfieID)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func (s *Storage) writeFile(selfieID uuid.UUID, content []byte) error {
	file, err := os.OpenFile(s.buildPath(selfieID), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (s *Storage) buildPath(selfieID uuid.UUID) string {
	return filepath.Join(s.directory, selfieID.String()+fileExtension)
}
