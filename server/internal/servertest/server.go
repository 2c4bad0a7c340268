package servertest

import (
	"crypto/rand"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/api"
	"hometime/server/internal/auth"
	"hometime/server/internal/config"
	"hometime/server/internal/events"
	"hometime/server/internal/model"
	"hometime/server/internal/selfie"
	"hometime/server/internal/sms"
)

// serverSemaphore bounds the PostgreSQL connections of parallel tests on any number of cores.
var serverSemaphore = make(chan struct{}, 3)

// Server is the production router on a database of its own, with a manual clock and no worker.
type Server struct {
	*Endpoint
	Clock   *Clock
	Config  config.Config
	Router  *gin.Engine
	Hub     *events.Hub
	Selfies *selfie.Storage
	Metrics *prometheus.Registry
}

// StartServer serves the API until the test ends. Each option adjusts the configuration.
// A test calls it once; StartReplica adds further servers.
func StartServer(t testing.TB, options ...func(*config.Config)) *Server {
	t.Helper()
	serverSemaphore <- struct{}{}
	t.Cleanup(func() { <-serverSemaphore })

	databaseURL, database := CreateDatabase(t)
	clock := &Clock{}
	sink := StartSMTPSink(t)
	server := &Server{
		Endpoint: &Endpoint{Store: database, SMS: sink, Now: clock.Now},
		Clock:    clock,
		Config: config.Config{
			DatabaseURL:           databaseURL,
			RedisURL:              GetRedisURL(),
			JWTSecret:             rand.Text() + rand.Text(),
			PublicURL:             "https://hometime.example.com",
			SelfieDirectory:       t.TempDir(),
			AuthCodesPerIPPerHour: 300,
			SMTP:                  sink.Settings(),
		},
	}
	for _, applyOption := range options {
		applyOption(&server.Config)
	}
	server.listen(t)
	return server
}

// StartReplica serves the same database, selfie directory and clock on another address.
func (s *Server) StartReplica(t testing.TB) *Server {
	t.Helper()
	replica := &Server{Endpoint: new(*s.Endpoint), Clock: s.Clock, Config: s.Config}
	replica.listen(t)
	return replica
}

func (s *Server) listen(t testing.TB) {
	t.Helper()
	smsSender, err := sms.NewSender(s.Config.SMTP)
	require.NoError(t, err)
	s.Selfies, err = selfie.NewStorage(s.Config.SelfieDirectory)
	require.NoError(t, err)
	s.Metrics = prometheus.NewRegistry()

	s.Hub = events.NewHub()
	var hubGroup sync.WaitGroup
	hubGroup.Go(func() { s.Hub.Run(t.Context(), s.Store) })
	t.Cleanup(hubGroup.Wait)

	s.Router, err = api.NewRouter(api.Dependencies{
		Config:        s.Config,
		Store:         s.Store,
		Authenticator: auth.NewAuthenticator(s.Config, s.Store, smsSender),
		Selfies:       s.Selfies,
		Hub:           s.Hub,
		Metrics:       s.Metrics,
		Now:           s.Now,
	})
	require.NoError(t, err)
	httpServer := httptest.NewServer(s.Router)
	t.Cleanup(httpServer.Close)
	s.URL = httpServer.URL
}

// ListNotifications returns the pushes and SMS in the outbox, oldest first.
func (s *Server) ListNotifications(t testing.TB) []model.Notification {
	t.Helper()
	return QueryColumn[model.Notification](t, s.Config.DatabaseURL, `SELECT notification FROM outbox ORDER BY id`)
}
