package servertest

import (
	_ "embed"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/i18n"
	"hometime/server/internal/model"
)

//go:embed testdata/wallet.json
var walletFixtureJSON []byte

// FixtureServer serves the read routes of one delegate from testdata/wallet.json, without a database.
// It accepts any token.
type FixtureServer struct {
	URL   string
	Clock Clock

	mutex  sync.Mutex
	wallet struct {
		Delegate model.Delegate
		Passes   []model.Pass
		Secret   string
	}
}

// StartFixtureServer serves the fixture until the test ends.
func StartFixtureServer(t testing.TB) *FixtureServer {
	t.Helper()
	fixture := &FixtureServer{}
	require.NoError(t, json.Unmarshal(walletFixtureJSON, &fixture.wallet))
	mux := http.NewServeMux()
	for _, pattern := range []string{"GET /me", "GET /passes", "GET /passes/{id}", "GET /passes/{id}/secret", "GET /pickups"} {
		mux.HandleFunc(pattern, fixture.serveRequest)
	}
	httpServer := httptest.NewServer(mux)
	t.Cleanup(httpServer.Close)
	fixture.URL = httpServer.URL
	return fixture
}

// NewDelegate returns a client for the fixture's delegate.
func (f *FixtureServer) NewDelegate() *Delegate {
	return &Delegate{Client: &Client{URL: f.URL, Token: "fixture"}, ID: f.wallet.Delegate.ID, now: f.Clock.Now}
}

// RevokePass flips a pass to revoked, as its parent would.
func (f *FixtureServer) RevokePass(t testing.TB, passID uuid.UUID) model.Pass {
	t.Helper()
	f.mutex.Lock()
	defer f.mutex.Unlock()
	pass := f.findPass(passID.String())
	require.NotNil(t, pass, "the fixture has no pass %s", passID)
	now := f.Clock.Now()
	pass.State, pass.RevocationReason = model.PassStateRevoked, new(model.RevocationReasonParent)
	pass.RevokedAt, pass.UpdatedAt = &now, now
	return *pass
}

func (f *FixtureServer) findPass(passID string) *model.Pass {
	index := slices.IndexFunc(f.wallet.Passes, func(pass model.Pass) bool { return pass.ID.String() == passID })
	if index < 0 {
		return nil
	}
	return &f.wallet.Passes[index]
}

func (f *FixtureServer) serveRequest(writer http.ResponseWriter, request *http.Request) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	status, body := f.buildResponse(request)
	if code, isError := body.(model.ErrorCode); isError {
		body = model.ErrorResponse{Code: code, Message: i18n.Translate("en", "error."+string(code), nil)}
	}
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body)
}

func (f *FixtureServer) buildResponse(request *http.Request) (status int, bodyOrErrorCode any) {
	pass := f.findPass(request.PathValue("id"))
	switch {
	case request.Header.Get("Authorization") == "":
		return http.StatusUnauthorized, model.ErrorCodeUnauthorized
	case request.Pattern == "GET /me":
		return http.StatusOK, f.wallet.Delegate
	case request.Pattern == "GET /passes":
		return http.StatusOK, model.PassList{Passes: f.wallet.Passes, ServerTime: f.Clock.Now()}
	case request.Pattern == "GET /pickups":
		return http.StatusOK, model.PickupList{Pickups: []model.Pickup{}}
	case pass == nil:
		return http.StatusNotFound, model.ErrorCodeNotFound
	case request.Pattern == "GET /passes/{id}":
		return http.StatusOK, model.PassDetail{Pass: *pass, ServerTime: f.Clock.Now()}
	case pass.State != model.PassStateActive:
		return http.StatusConflict, model.ErrorCodePassNotActive
	default:
		return http.StatusOK, model.PassSecret{Secret: f.wallet.Secret, RotationEpoch: pass.RotationEpoch}
	}
}
