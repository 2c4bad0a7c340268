package faulttest

import (
	"context"
	"io/fs"
	"log"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"hometime/server/internal/servertest"
)

// workDirectory holds the built binary and the Redis sockets.
var workDirectory string

func TestMain(m *testing.M) {
	var err error
	if workDirectory, err = os.MkdirTemp("", "hometime"); err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(workDirectory)
	build := exec.CommandContext(context.Background(),
		"go", "build", "-buildvcs=false", "-o", workDirectory, "hometime/server/cmd/hometime")
	if output, err := build.CombinedOutput(); err != nil {
		log.Panicf("build hometime: %v\n%s", err, output)
	}
	m.Run()
}

// trackModuleFiles invalidates the cached result of "go test" when a source file of the binary
// changes. The cache tracks the directories that a test reads, and not those of a subprocess.
var trackModuleFiles = sync.OnceValue(func() error {
	return filepath.WalkDir("../..", func(_ string, _ fs.DirEntry, err error) error { return err })
})

// serverProcess is one run of "hometime serve". It is killed when the test ends.
type serverProcess struct {
	command *exec.Cmd
	logPath string
}

func startServerProcess(t *testing.T, environment []string) *serverProcess {
	t.Helper()
	require.NoError(t, trackModuleFiles())
	logFile, err := os.CreateTemp(t.TempDir(), "log")
	require.NoError(t, err)
	defer logFile.Close()
	command := exec.CommandContext(t.Context(), filepath.Join(workDirectory, "hometime"), "serve")
	command.Env, command.Stdout, command.Stderr = environment, logFile, logFile
	require.NoError(t, command.Start())

	process := &serverProcess{command: command, logPath: logFile.Name()}
	t.Cleanup(func() {
		_ = command.Wait()
		if t.Failed() {
			t.Log(process.readLog(t))
		}
	})
	return process
}

func (p *serverProcess) readLog(t *testing.T) string {
	t.Helper()
	content, err := os.ReadFile(p.logPath)
	require.NoError(t, err)
	return string(content)
}

// waitForLog returns the submatches of pattern once the log matches it.
func (p *serverProcess) waitForLog(t *testing.T, pattern string) (submatches []string) {
	t.Helper()
	servertest.WaitUntil(t, "the log matches "+pattern, func() bool {
		submatches = regexp.MustCompile(pattern).FindStringSubmatch(p.readLog(t))
		return submatches != nil
	})
	return submatches
}

func (p *serverProcess) waitForURL(t *testing.T, serverName string) string {
	t.Helper()
	return "http://" + p.waitForLog(t, `"msg":"listening","server":"`+serverName+`","address":"(.+?)"`)[1]
}

func (p *serverProcess) readMetric(t *testing.T, series string) float64 {
	t.Helper()
	response := (&servertest.Client{URL: p.waitForURL(t, "metrics")}).SendUnvalidated(t, http.MethodGet, "/metrics", nil)
	value, err := servertest.ParseMetric(response.Body, series)
	require.NoError(t, err)
	return value
}

func (p *serverProcess) startShutdown(t *testing.T) {
	t.Helper()
	require.NoError(t, p.command.Process.Signal(syscall.SIGTERM))
	p.waitForLog(t, `"msg":"draining","server":"api"`)
}

func (p *serverProcess) requireCleanExit(t *testing.T) {
	t.Helper()
	require.NoError(t, p.command.Wait())
}

func killCommand(t *testing.T, command *exec.Cmd) {
	t.Helper()
	require.NoError(t, command.Process.Kill())
	require.ErrorContains(t, command.Wait(), "killed")
}
