// Package api serves the routes of openapi.yaml with Gin. A handler decodes the request, calls one
// store method and responds.
package api

import (
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"hometime/server/internal/auth"
	"hometime/server/internal/config"
	"hometime/server/internal/events"
	"hometime/server/internal/selfie"
	"hometime/server/internal/store"
)

// Dependencies is everything that the handlers use.
type Dependencies struct {
	Config        config.Config
	Store         *store.Store
	Authenticator *auth.Authenticator
	Selfies       *selfie.Storage
	Hub           *events.Hub
	Metrics       prometheus.Registerer
	// Now is the clock. Handlers call getRequestTime, which holds one reading for the whole request.
	Now func() time.Time
}

// handlers has one method for each operationId of openapi.yaml.
type handlers struct {
	Dependencies
}
