package servertest

import (
	"bytes"
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/config"
)

const (
	fcmProjectID   = "hometime-test"
	fcmClientEmail = "sender@hometime-test.example.com"
)

// generateServiceAccountKey runs once for all tests, because RSA key generation is slow.
var generateServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) {
	return rsa.GenerateKey(rand.Reader, 2048)
})

// FCMServer enforces the FCM HTTP v1 API and the OAuth 2.0 JWT grant that authorises it.
type FCMServer struct {
	pushServer
	// Settings sends Android pushes to this server.
	Settings config.FCM

	publicKey      *rsa.PublicKey
	authorizations sync.Map
}

type fcmMessage struct {
	Token        string
	Notification struct{ Title, Body string }
	Data         map[string]string
	Android      struct {
		Priority     string
		Notification struct {
			ChannelID string `json:"channel_id"`
			Tag       string
		}
	}
}

// StartFCMServer listens until the test ends.
func StartFCMServer(t testing.TB) *FCMServer {
	t.Helper()
	privateKey, err := generateServiceAccountKey()
	require.NoError(t, err)
	privateKeyPEM, err := EncodePrivateKeyPEM(privateKey)
	require.NoError(t, err)
	server := &FCMServer{publicKey: &privateKey.PublicKey}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", server.issueAccessToken)
	mux.HandleFunc("POST /v1/projects/"+fcmProjectID+"/messages:send", server.handleSend)
	server.startListening(t, mux)

	credentials, err := json.Marshal(map[string]string{
		"type": "service_account", "project_id": fcmProjectID, "client_email": fcmClientEmail,
		"private_key": privateKeyPEM, "token_uri": server.url + "/token",
	})
	require.NoError(t, err)
	server.Settings = config.FCM{CredentialsJSON: string(credentials), URL: server.url}
	return server
}

func (s *FCMServer) issueAccessToken(writer http.ResponseWriter, request *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(request.PostFormValue("assertion"), claims,
		func(*jwt.Token) (any, error) { return s.publicKey, nil },
		jwt.WithValidMethods([]string{"RS256"}), jwt.WithIssuer(fcmClientEmail),
		jwt.WithAudience(s.url+"/token"), jwt.WithExpirationRequired())
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/firebase.messaging" ||
		request.PostFormValue("grant_type") != "urn:ietf:params:oauth:grant-type:jwt-bearer" {
		writePushReply(writer, http.StatusBadRequest, map[string]string{"error": "invalid_grant"})
		return
	}
	accessToken := rand.Text()
	s.authorizations.Store("Bearer "+accessToken, true)
	writePushReply(writer, http.StatusOK,
		map[string]any{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3599})
}

func (s *FCMServer) handleSend(writer http.ResponseWriter, request *http.Request) {
	failure := s.receivePush(request)
	if failure == nil {
		return
	}
	writePushReply(writer, failure.statusCode, map[string]any{"error": map[string]any{
		"code": failure.statusCode, "status": failure.reason,
		"details": []map[string]string{
			{"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": failure.reason},
		},
	}})
}

func (s *FCMServer) receivePush(request *http.Request) *pushFailure {
	authorization := request.Header.Get("Authorization")
	if _, isIssued := s.authorizations.Load(authorization); !isIssued {
		return &pushFailure{http.StatusUnauthorized, "UNAUTHENTICATED"}
	}
	invalidArgument := &pushFailure{http.StatusBadRequest, "INVALID_ARGUMENT"}
	body, err := io.ReadAll(request.Body)
	if err != nil || len(body) > maxPushPayloadByteCount || request.Header.Get("Content-Type") != "application/json" {
		return invalidArgument
	}
	var payload struct{ Message fcmMessage }
	decoder := json.NewDecoder(bytes.NewReader(body))
	decoder.DisallowUnknownFields()
	if decoder.Decode(&payload) != nil || !payload.Message.isDisplayable() {
		return invalidArgument
	}
	message := payload.Message
	push := Push{
		Title: message.Notification.Title, Body: message.Notification.Body,
		CollapseID: message.Android.Notification.Tag, Authorization: authorization,
	}
	if json.Unmarshal([]byte(message.Data["body"]), &push.Data) != nil {
		return invalidArgument
	}
	return s.acceptPush(message.Token, push)
}

// isDisplayable reports whether the app shows the message at once, in the foreground and background.
func (m *fcmMessage) isDisplayable() bool {
	return m.Android.Priority == "HIGH" && m.Android.Notification.ChannelID == "passes" && m.Notification.Body != "" &&
		m.Data["title"] == m.Notification.Title && m.Data["message"] == m.Notification.Body
}
