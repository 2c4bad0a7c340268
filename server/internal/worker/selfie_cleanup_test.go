package worker_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/servertest"
)

func (f *fixture) uploadSelfieFile(t *testing.T) (path string) {
	t.Helper()
	return filepath.Join(f.Config.SelfieDirectory, filepath.Base(*f.Delegate.UploadSelfie(t).SelfieURL)+".jpg")
}

// createOrphanFile leaves a replaced selfie on disk, as a crash during a retake does.
func (f *fixture) createOrphanFile(t *testing.T) (path string) {
	t.Helper()
	path = f.uploadSelfieFile(t)
	f.uploadSelfieFile(t)
	require.NoError(t, os.WriteFile(path, nil, 0o600))
	return path
}

func TestSelfieCleanupRemovesAnOrphanAfterAnHour(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)
	path := f.createOrphanFile(t)

	f.Clock.Advance(time.Hour)

	servertest.WaitUntil(t, "the orphan is removed", func() bool {
		_, err := os.Stat(path)
		return os.IsNotExist(err)
	})
}

func TestSelfieCleanupKeepsAFileWhoseUploadMayStillCommit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createOrphanFile(t)

	require.NoError(t, f.Selfies.RemoveOrphans(t.Context(), f.Store, f.Now().Add(time.Hour-time.Second)))

	assert.FileExists(t, path)
}

func TestSelfieCleanupKeepsTheCurrentSelfie(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.uploadSelfieFile(t)

	require.NoError(t, f.Selfies.RemoveOrphans(t.Context(), f.Store, f.Now().Add(day)))

	assert.FileExists(t, path)
}

func TestSelfieCleanupKeepsTheSelfiesOfAnotherDatabase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := filepath.Join(f.Config.SelfieDirectory, uuid.NewString()+".jpg")
	require.NoError(t, os.WriteFile(path, nil, 0o600))
	require.NoError(t, os.Chtimes(path, time.Time{}, f.Now()))

	require.NoError(t, f.Selfies.RemoveOrphans(t.Context(), f.Store, f.Now().Add(day)))

	assert.FileExists(t, path)
}
