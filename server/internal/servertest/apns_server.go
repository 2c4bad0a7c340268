package servertest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"encoding/hex"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/config"
)

// The Apple account that an APNsServer accepts.
const (
	AppleTeamID = "TEAM123456"
	IOSBundleID = "app.hometime.wallet"
	apnsKeyID   = "KEY1234567"
)

// APNsServer enforces the HTTP/2 provider API of APNs, with token authentication.
type APNsServer struct {
	pushServer
	// Settings sends iOS pushes to this server.
	Settings config.APNs

	publicKey *ecdsa.PublicKey
	now       func() time.Time
}

// StartAPNsServer listens until the test ends. It checks the age of provider tokens against now.
func StartAPNsServer(t testing.TB, now func() time.Time) *APNsServer {
	t.Helper()
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	privateKeyPEM, err := EncodePrivateKeyPEM(privateKey)
	require.NoError(t, err)
	server := &APNsServer{publicKey: &privateKey.PublicKey, now: now}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /3/device/{deviceToken}", func(writer http.ResponseWriter, request *http.Request) {
		if failure := server.receivePush(request); failure != nil {
			writePushReply(writer, failure.statusCode, map[string]string{"reason": failure.reason})
		}
	})
	server.startListening(t, mux)
	server.Settings = config.APNs{PrivateKeyPEM: privateKeyPEM, KeyID: apnsKeyID, URL: server.url}
	return server
}

func (s *APNsServer) receivePush(request *http.Request) *pushFailure {
	authorization := request.Header.Get("Authorization")
	if failure := s.validateProviderToken(authorization); failure != nil {
		return failure
	}
	deviceToken, collapseID := request.PathValue("deviceToken"), request.Header.Get("Apns-Collapse-Id")
	_, deviceTokenError := hex.DecodeString(deviceToken)
	body, readError := io.ReadAll(request.Body)
	var payload struct {
		APS struct {
			Alert struct{ Title, Body string }
		}
		Body map[string]string
	}
	switch {
	case request.ProtoMajor != 2:
		return &pushFailure{http.StatusBadRequest, "HTTP/2 is required"}
	case deviceTokenError != nil:
		return &pushFailure{http.StatusBadRequest, "BadDeviceToken"}
	case request.Header.Get("Apns-Topic") != IOSBundleID:
		return &pushFailure{http.StatusBadRequest, "DeviceTokenNotForTopic"}
	case request.Header.Get("Apns-Push-Type") != "alert":
		return &pushFailure{http.StatusBadRequest, "InvalidPushType"}
	case len(collapseID) > 64:
		return &pushFailure{http.StatusBadRequest, "BadCollapseId"}
	case len(body) > maxPushPayloadByteCount:
		return &pushFailure{http.StatusRequestEntityTooLarge, "PayloadTooLarge"}
	case readError != nil || json.Unmarshal(body, &payload) != nil || payload.APS.Alert.Body == "":
		return &pushFailure{http.StatusBadRequest, "PayloadEmpty"}
	}
	return s.acceptPush(deviceToken, Push{
		Title: payload.APS.Alert.Title, Body: payload.APS.Alert.Body, Data: payload.Body,
		CollapseID: collapseID, Authorization: authorization,
	})
}

func (s *APNsServer) validateProviderToken(authorization string) *pushFailure {
	signedToken, hasScheme := strings.CutPrefix(authorization, "bearer ")
	if !hasScheme {
		return &pushFailure{http.StatusForbidden, "MissingProviderToken"}
	}
	var claims jwt.RegisteredClaims
	token, err := jwt.ParseWithClaims(signedToken, &claims, func(*jwt.Token) (any, error) { return s.publicKey, nil },
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer(AppleTeamID), jwt.WithIssuedAt(), jwt.WithTimeFunc(s.now))
	if err != nil || token.Header["kid"] != apnsKeyID || claims.IssuedAt == nil {
		return &pushFailure{http.StatusForbidden, "InvalidProviderToken"}
	}
	if s.now().Sub(claims.IssuedAt.Time) > time.Hour {
		return &pushFailure{http.StatusForbidden, "ExpiredProviderToken"}
	}
	return nil
}
