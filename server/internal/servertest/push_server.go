package servertest

import (
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

const maxPushPayloadBytes = 4096

// Push is a notification that an APNsServer or an FCMServer accepted.
type Push struct {
	Title, Body, CollapseID string
	Data                    map[string]string
	// Authorization is the request's Authorization header.
	Authorization string
}

// pushServer is the part of APNsServer and FCMServer that does not depend on the protocol.
type pushServer struct {
	url      string
	pushes   inbox[Push]
	mutex    sync.Mutex
	failures map[string]*pushFailure
}

type pushFailure struct {
	statusCode int
	reason     string
}

// FailDevice answers valid requests for deviceToken with the protocol's error reply.
func (s *pushServer) FailDevice(deviceToken string, statusCode int, reason string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failures[deviceToken] = &pushFailure{statusCode, reason}
}

// RestoreDevice reverts FailDevice.
func (s *pushServer) RestoreDevice(deviceToken string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.failures, deviceToken)
}

// WaitForPush removes and returns the oldest unread push to deviceToken.
func (s *pushServer) WaitForPush(t testing.TB, deviceToken string) Push {
	t.Helper()
	return s.pushes.waitForItem(t, deviceToken, func(Push) bool { return true })
}

// CountUnreadPushes returns how many pushes to deviceToken have arrived and have not been read.
func (s *pushServer) CountUnreadPushes(deviceToken string) int {
	return s.pushes.countItems(deviceToken)
}

func (s *pushServer) startListening(t testing.TB, handler http.Handler) {
	t.Helper()
	s.failures = map[string]*pushFailure{}
	server := httptest.NewUnstartedServer(handler)
	s.url = "http://" + server.Listener.Addr().String()
	server.Config.Protocols = &http.Protocols{}
	server.Config.Protocols.SetHTTP1(true)
	server.Config.Protocols.SetUnencryptedHTTP2(true)
	server.Start()
	t.Cleanup(server.Close)
}

func (s *pushServer) acceptPush(deviceToken string, push Push) *pushFailure {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if failure := s.failures[deviceToken]; failure != nil {
		return failure
	}
	s.pushes.addItem(deviceToken, push)
	return nil
}

func encodePrivateKeyPEM(t testing.TB, privateKey any) string {
	t.Helper()
	der, err := x509.MarshalPKCS8PrivateKey(privateKey)
	require.NoError(t, err)
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der}))
}

func writePushReply(writer http.ResponseWriter, statusCode int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(statusCode)
	_ = json.NewEncoder(writer).Encode(body)
}
