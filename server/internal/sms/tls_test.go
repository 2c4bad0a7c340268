// This setting makes x509.SetFallbackRoots replace the system's roots.
//go:debug x509usefallbackroots=1

package sms_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/config"
	"hometime/server/internal/servertest"
	"hometime/server/internal/sms"
)

// getTrustedTLSConfig returns the certificate of package httptest, which is valid for 127.0.0.1.
var getTrustedTLSConfig = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(http.NotFoundHandler())
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

func TestSendAuthenticatesOverTLS(t *testing.T) {
	for _, mode := range []string{config.SMTPTLSStartTLS, config.SMTPTLSImplicit} {
		sink := servertest.StartSMTPSinkWithTLS(t, mode, getTrustedTLSConfig())

		require.NoError(t, newSender(t, sink.Settings()).Send(t.Context(), phone, "Hello"), mode)

		assert.Equal(t, "Hello", sink.WaitForText(t, phone))
	}
}

func TestRefusedSenderCanBeRetried(t *testing.T) {
	settings := servertest.StartSMTPSinkWithTLS(t, config.SMTPTLSStartTLS, getTrustedTLSConfig()).Settings()
	settings.Password = "wrong"

	err := newSender(t, settings).Send(t.Context(), phone, "Hello")

	require.Error(t, err)
	assert.NotErrorIs(t, err, sms.ErrRejected)
}

func TestTLSModesNeverFallBackToPlaintext(t *testing.T) {
	plaintextSink := servertest.StartSMTPSink(t)
	for _, mode := range []string{config.SMTPTLSStartTLS, config.SMTPTLSImplicit} {
		settings := plaintextSink.Settings()
		settings.TLS = mode

		require.Error(t, newSender(t, settings).Send(t.Context(), phone, "Hello"), mode)
	}
	assert.Zero(t, plaintextSink.CountUnreadTexts(phone))
}
