package api_test

import (
	"bufio"
	"bytes"
	"fmt"
	"net"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func listSelfieFiles(t *testing.T, server *servertest.Server) []os.DirEntry {
	t.Helper()
	entries, err := os.ReadDir(server.Config.SelfieDirectory)
	require.NoError(t, err)
	return entries
}

func TestSelfieRetakeReplacesURLAndFile(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	delegate := server.SignInDelegate(t, servertest.GeneratePhone())
	previous := delegate.UploadSelfie(t)
	server.Clock.Advance(time.Hour)

	current := delegate.UploadSelfie(t)

	assert.Equal(t, server.Clock.Now(), *current.SelfieCapturedAt)
	delegate.Get(t, *current.SelfieURL).RequireStatus(t, http.StatusOK)
	delegate.Get(t, *previous.SelfieURL).RequireStatus(t, http.StatusNotFound)
	assert.Len(t, listSelfieFiles(t, server), 1)
}

func TestSelfieSimultaneousRetakesLeaveOnlyTheCurrentFile(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	delegate := server.CreateDelegate(t)

	servertest.RunConcurrently(8, func(int) model.Delegate { return delegate.UploadSelfie(t) })

	delegate.Get(t, *servertest.Fetch[model.Delegate](t, delegate.Client, "/me").SelfieURL).RequireStatus(t, http.StatusOK)
	assert.Len(t, listSelfieFiles(t, server), 1)
}

func TestSelfieIsLimitedTo10MB(t *testing.T) {
	t.Parallel()
	delegate := servertest.StartServer(t).CreateDelegate(t)
	paddedJPEG := make([]byte, 10<<20+1)
	copy(paddedJPEG, servertest.EncodeJPEG(t, 16, 16))

	delegate.PutSelfie(t, paddedJPEG[:10<<20]).RequireStatus(t, http.StatusOK)
	delegate.PutSelfie(t, paddedJPEG).RequireError(t, http.StatusRequestEntityTooLarge, model.ErrorCodePayloadTooLarge)
}

func TestSelfieOversizedBodyIsRefusedBeforeItEnds(t *testing.T) {
	t.Parallel()
	delegate := servertest.StartServer(t).CreateDelegate(t)
	form, contentType := servertest.BuildSelfieForm(t, make([]byte, 11<<20))
	const sentByteCount = 10<<20 + 100<<10

	for _, lengthHeaderAndPartialBody := range []string{
		fmt.Sprintf("Content-Length: %d\r\n\r\n", len(form)),
		fmt.Sprintf("Transfer-Encoding: chunked\r\n\r\n%x\r\n%s", len(form), form[:sentByteCount]),
	} {
		connection, err := net.Dial("tcp", strings.TrimPrefix(delegate.URL, "http://"))
		require.NoError(t, err)
		t.Cleanup(func() { _ = connection.Close() })
		require.NoError(t, connection.SetDeadline(time.Now().Add(servertest.WaitTimeout)))
		_, err = fmt.Fprintf(connection, "PUT /me/selfie HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\n%s",
			delegate.Token, contentType, lengthHeaderAndPartialBody)
		require.NoError(t, err)

		statusLine, err := bufio.NewReader(connection).ReadString('\n')

		require.NoError(t, err)
		assert.Contains(t, statusLine, " 413 ")
	}
}

func TestSelfieIsLimitedTo10UploadsADay(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	delegate := server.SignInDelegate(t, servertest.GeneratePhone())
	for range 10 {
		delegate.UploadSelfie(t)
	}

	response := delegate.PutSelfie(t, servertest.EncodeJPEG(t, 16, 16))

	response.RequireError(t, http.StatusTooManyRequests, model.ErrorCodeRateLimited)
	assert.Equal(t, "86400", response.Header.Get("Retry-After"))
	server.Clock.Advance(24 * time.Hour)
	delegate.UploadSelfie(t)
}

func TestSelfieMalformedFormIsInvalidRequest(t *testing.T) {
	t.Parallel()
	delegate := servertest.StartServer(t).CreateDelegate(t)
	form, contentType := servertest.BuildSelfieForm(t, servertest.EncodeJPEG(t, 16, 16))
	delimiter, _, _ := bytes.Cut(form, []byte("\r\n"))
	largeTextPart := string(delimiter) + "\r\nContent-Disposition: form-data; name=\"note\"\r\n\r\n" +
		string(make([]byte, 100<<10)) + "\r\n"

	for name, request := range map[string]struct {
		contentType string
		body        []byte
	}{
		"JSON":             {"application/json", []byte("{}")},
		"no boundary":      {"multipart/form-data", form},
		"truncated form":   {contentType, form[:len(form)/2]},
		"other field name": {contentType, bytes.Replace(form, []byte(`name="selfie"`), []byte(`name="photo"`), 1)},
		"large text part":  {contentType, append([]byte(largeTextPart), form...)},
	} {
		t.Log(name)
		delegate.WithHeader("Content-Type", request.contentType).Put(t, "/me/selfie", request.body).
			RequireError(t, http.StatusBadRequest, model.ErrorCodeInvalidRequest)
	}
}

func TestSelfieRetakeAlertsEachIssuerOnceInTheirLanguage(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	englishParent := s.Parent
	s.CreateActivePass(t, model.PassTypeBlue)
	s.CreateActivePass(t, model.PassTypeRed)
	s.Family, s.Parent = s.CreateFamily(t, s.Admin)
	s.Parent.Client = s.Parent.WithHeader("Accept-Language", "es")
	s.CreateActivePass(t, model.PassTypeBlue)

	s.Delegate.UploadSelfie(t)

	assert.ElementsMatch(t, []model.Notification{
		model.NewSelfieRetakenSMS(englishParent.Phone, "en", "Rosa Alvarez"),
		model.NewSelfieRetakenSMS(s.Parent.Phone, "es", "Rosa Alvarez"),
	}, s.ListNotifications(t))
}

func TestSelfieRetakeDoesNotAlertForInactivePasses(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	s.IssuePass(t, model.PassTypeBlue)
	s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeRed).ID)
	createExpiredPass(t, s)

	s.Delegate.UploadSelfie(t)

	for _, notification := range s.ListNotifications(t) {
		assert.NotEqual(t, model.NotificationKindSelfieRetaken, notification.Kind)
	}
}

func TestSelfieFirstUploadDoesNotAlert(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	s.Delegate = s.SignInDelegate(t, servertest.GeneratePhone())
	s.CreateActivePass(t, model.PassTypeBlue)

	s.Delegate.UploadSelfie(t)

	assert.Empty(t, s.ListNotifications(t))
}
