package servertest

import (
	"crypto/rand"
	"crypto/x509"
	"encoding/hex"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"

	"hometime/server/internal/model"
)

const maxPushPayloadByteCount = 4096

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

	pauseLock    sync.RWMutex
	requestCount atomic.Int64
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

// PauseRequests makes requests wait until resume is called.
func (s *pushServer) PauseRequests(t testing.TB) (resume func()) {
	t.Helper()
	s.pauseLock.Lock()
	resume = sync.OnceFunc(s.pauseLock.Unlock)
	t.Cleanup(resume)
	return resume
}

// WaitForRequest returns once any request has arrived, including one that is paused.
func (s *pushServer) WaitForRequest(t testing.TB) {
	t.Helper()
	WaitUntil(t, "a push request arrives", func() bool { return s.requestCount.Load() > 0 })
}

func (s *pushServer) startListening(t testing.TB, handler http.Handler) {
	t.Helper()
	s.failures = map[string]*pushFailure{}
	server := NewHTTP2Server(func(writer http.ResponseWriter, request *http.Request) {
		s.requestCount.Add(1)
		s.pauseLock.RLock()
		defer s.pauseLock.RUnlock()
		if request.Context().Err() == nil {
			handler.ServeHTTP(writer, request)
		}
	})
	s.url = "http://" + server.Listener.Addr().String()
	server.Start()
	t.Cleanup(server.Close)
}

// NewHTTP2Server returns an unstarted loopback server that accepts HTTP/1 and unencrypted HTTP/2.
func NewHTTP2Server(handler http.HandlerFunc) *httptest.Server {
	server := httptest.NewUnstartedServer(handler)
	server.Config.Protocols = &http.Protocols{}
	server.Config.Protocols.SetHTTP1(true)
	server.Config.Protocols.SetUnencryptedHTTP2(true)
	return server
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

// RegisterDevice registers a new device of platform, and returns its device token.
func (d *Delegate) RegisterDevice(t testing.TB, platform model.Platform) string {
	t.Helper()
	device := model.DeviceRegistration{Platform: platform, Token: hex.EncodeToString([]byte(rand.Text()))}
	d.Put(t, "/me/device", device).RequireStatus(t, http.StatusNoContent)
	return device.Token
}

// EncodePrivateKeyPEM returns privateKey in the PKCS #8 form that both push services issue.
func EncodePrivateKeyPEM(privateKey any) (string, error) {
	der, err := x509.MarshalPKCS8PrivateKey(privateKey)
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der})), err
}

func writePushReply(writer http.ResponseWriter, statusCode int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(statusCode)
	_ = json.NewEncoder(writer).Encode(body)
}
