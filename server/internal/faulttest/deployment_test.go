package faulttest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net"
	"net/url"
	"os"
	"path/filepath"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

// deploymentSemaphore bounds the processes and PostgreSQL connections of parallel tests.
var deploymentSemaphore = make(chan struct{}, 3)

// deployment is the binary with every dependency under the test's control, and a school whose
// delegate has an iOS device.
type deployment struct {
	*servertest.Endpoint
	*servertest.Participants
	deviceToken string

	server        *serverProcess
	environment   []string
	databaseURL   string
	databaseProxy tcpProxy
	smtpProxy     tcpProxy
	redis         *redisServer
	apns          *servertest.APNsServer

	selfieDirectory    string
	temporaryDirectory string
}

func startDeployment(t *testing.T) *deployment {
	t.Helper()
	deploymentSemaphore <- struct{}{}
	t.Cleanup(func() { <-deploymentSemaphore })

	databaseURL := servertest.CreateEmptyDatabase(t)
	d := &deployment{
		Endpoint: &servertest.Endpoint{
			Store: servertest.OpenStore(t, databaseURL), SMS: servertest.StartSMTPSink(t), Now: time.Now,
		},
		databaseURL:        databaseURL,
		redis:              newRedisServer(t),
		apns:               servertest.StartAPNsServer(t, time.Now),
		selfieDirectory:    filepath.Join(t.TempDir(), "selfies"),
		temporaryDirectory: t.TempDir(),
	}
	d.environment = []string{
		"HTTP_ADDR=127.0.0.1:0",
		"METRICS_ADDR=127.0.0.1:0",
		"PUBLIC_URL=https://hometime.example.com",
		"JWT_SECRET=" + rand.Text() + rand.Text(),
		"REDIS_URL=unix://" + d.redis.socketPath,
		"SELFIE_DIR=" + d.selfieDirectory,
		"TMPDIR=" + d.temporaryDirectory,
	}
	d.configureDatabase(t)
	d.configureSMTP(t)
	d.configureAPNs(t)
	d.redis.startProcess(t)
	d.startServer(t)
	d.Participants = d.CreateParticipants(t)
	d.deviceToken = d.Delegate.RegisterDevice(t, model.PlatformIOS)
	return d
}

func (d *deployment) configureDatabase(t *testing.T) {
	t.Helper()
	proxiedURL, err := url.Parse(d.databaseURL)
	require.NoError(t, err)
	d.databaseProxy = startTCPProxy(t, net.JoinHostPort(proxiedURL.Hostname(), cmp.Or(proxiedURL.Port(), "5432")))
	query := proxiedURL.Query()
	query.Set("pool_max_conns", "4")
	proxiedURL.Host, proxiedURL.RawQuery = d.databaseProxy.Listen, query.Encode()
	d.environment = append(d.environment, "DATABASE_URL="+proxiedURL.String(),
		"PGUSER="+os.Getenv("PGUSER"), "PGPASSWORD="+os.Getenv("PGPASSWORD"))
}

func (d *deployment) configureSMTP(t *testing.T) {
	t.Helper()
	settings := d.SMS.Settings()
	d.smtpProxy = startTCPProxy(t, net.JoinHostPort(settings.Host, strconv.Itoa(settings.Port)))
	host, port, err := net.SplitHostPort(d.smtpProxy.Listen)
	require.NoError(t, err)
	d.environment = append(d.environment, "SMTP_HOST="+host, "SMTP_PORT="+port, "SMTP_TLS="+settings.TLS,
		"SMTP_FROM="+settings.From, "SMS_RECIPIENT_TEMPLATE="+settings.RecipientTemplate)
}

func (d *deployment) configureAPNs(t *testing.T) {
	t.Helper()
	keyPath := filepath.Join(t.TempDir(), "apns.p8")
	require.NoError(t, os.WriteFile(keyPath, []byte(d.apns.Settings.PrivateKeyPEM), 0o600))
	d.environment = append(d.environment, "APNS_KEY_FILE="+keyPath, "APNS_KEY_ID="+d.apns.Settings.KeyID,
		"APNS_URL="+d.apns.Settings.URL, "APPLE_TEAM_ID="+servertest.AppleTeamID)
}

// startServer starts a process on a new port, and points the existing clients at it.
func (d *deployment) startServer(t *testing.T) {
	t.Helper()
	d.server = startServerProcess(t, d.environment)
	d.URL = d.server.waitForURL(t, "api")
	if d.Participants != nil {
		d.Admin.URL, d.Gate.URL, d.Parent.URL, d.Delegate.URL = d.URL, d.URL, d.URL, d.URL
	}
}

// lockPass blocks every transaction that changes the pass until unlock is called.
func (d *deployment) lockPass(t *testing.T, passID uuid.UUID) (unlock func()) {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), d.databaseURL)
	require.NoError(t, err)
	unlock = func() { require.NoError(t, connection.Close(context.WithoutCancel(t.Context()))) }
	t.Cleanup(unlock)
	tx, err := connection.Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), `SELECT FROM passes WHERE id = $1 FOR NO KEY UPDATE`, passID)
	require.NoError(t, err)
	return unlock
}

func (d *deployment) waitForBlockedTransaction(t *testing.T) {
	t.Helper()
	servertest.WaitUntil(t, "a transaction waits for a row lock", func() bool {
		return d.countRows(t, `pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`) > 0
	})
}

func (d *deployment) waitForEmptyOutbox(t *testing.T) {
	t.Helper()
	servertest.WaitUntil(t, "the outbox is empty", func() bool {
		rowCount, err := d.Store.CountOutboxRows(t.Context())
		require.NoError(t, err)
		return rowCount == 0
	})
}

func (d *deployment) countRows(t *testing.T, tableExpression string) int {
	t.Helper()
	return servertest.QueryColumn[int](t, d.databaseURL, "SELECT count(*) FROM "+tableExpression)[0]
}

// readPushValues removes the unread pushes, and returns the set of values that their data has at key.
func (d *deployment) readPushValues(t *testing.T, key string) map[string]bool {
	t.Helper()
	values := map[string]bool{}
	for range d.apns.CountUnreadPushes(d.deviceToken) {
		values[d.apns.WaitForPush(t, d.deviceToken).Data[key]] = true
	}
	return values
}
