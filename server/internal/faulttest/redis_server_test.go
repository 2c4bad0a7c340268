package faulttest

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"hometime/server/internal/servertest"
)

// redisServer is a redis-server without persistence, so each start is empty.
type redisServer struct {
	socketPath string
	command    *exec.Cmd
}

func newRedisServer(t *testing.T) *redisServer {
	t.Helper()
	// The path of t.TempDir contains the test's name, and can exceed the limit of a Unix socket.
	directory, err := os.MkdirTemp(workDirectory, "redis")
	require.NoError(t, err)
	return &redisServer{socketPath: filepath.Join(directory, "socket")}
}

func (r *redisServer) startProcess(t *testing.T) {
	t.Helper()
	command := exec.CommandContext(t.Context(), "redis-server", "--port", "0", "--unixsocket", r.socketPath, "--save", "")
	command.Dir = filepath.Dir(r.socketPath)
	require.NoError(t, command.Start(), "the fault tests need redis-server on PATH")
	t.Cleanup(func() { _ = command.Wait() })
	r.command = command
	servertest.WaitUntil(t, "redis-server listens", func() bool {
		_, err := os.Stat(r.socketPath)
		return err == nil
	})
}

func (r *redisServer) killProcess(t *testing.T) {
	t.Helper()
	killCommand(t, r.command)
	require.NoError(t, os.Remove(r.socketPath))
}
