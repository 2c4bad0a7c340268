package servertest

import (
	"crypto/rand"
	"crypto/tls"
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/config"
)

const smsGatewayDomain = "@sms.example.com"

var signInCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// SMTPSink is an SMTP server that records each SMS by recipient.
type SMTPSink struct {
	io.Closer
	settings      config.SMTP
	texts         inbox[string]
	rejectionCode atomic.Int64
}

// StartSMTPSink listens on a free loopback port, without TLS, until the test ends.
func StartSMTPSink(t testing.TB) *SMTPSink {
	t.Helper()
	return StartSMTPSinkWithTLS(t, config.SMTPTLSNone, nil)
}

// StartSMTPSinkWithTLS is StartSMTPSink for a value of SMTP_TLS. With TLS, it requires a password.
func StartSMTPSinkWithTLS(t testing.TB, tlsMode string, tlsConfig *tls.Config) *SMTPSink {
	t.Helper()
	sink, err := ListenSMTP(tlsMode, tlsConfig)
	require.NoError(t, err)
	t.Cleanup(func() { _ = sink.Close() })
	return sink
}

// ListenSMTP is StartSMTPSinkWithTLS outside a test. The sink listens until it is closed.
func ListenSMTP(tlsMode string, tlsConfig *tls.Config) (*SMTPSink, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	sink := &SMTPSink{Closer: listener, settings: config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: tlsMode,
		From: "hometime@example.com", RecipientTemplate: "{e164}" + smsGatewayDomain,
	}}
	if tlsMode != config.SMTPTLSNone {
		sink.settings.Username, sink.settings.Password = "hometime", rand.Text()
	}
	if tlsMode == config.SMTPTLSImplicit {
		listener = tls.NewListener(listener, tlsConfig)
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{sink: sink}, nil
	}))
	server.TLSConfig = tlsConfig
	go func() { _ = server.Serve(listener) }()
	return sink, nil
}

// Settings returns the configuration that sends SMS to the sink.
func (s *SMTPSink) Settings() config.SMTP {
	return s.settings
}

// RejectRecipients answers each RCPT TO with replyCode. A replyCode of 0 accepts them again.
func (s *SMTPSink) RejectRecipients(replyCode int) {
	s.rejectionCode.Store(int64(replyCode))
}

// WaitForText removes and returns the oldest unread SMS to phone.
func (s *SMTPSink) WaitForText(t testing.TB, phone string) string {
	t.Helper()
	return s.texts.waitForItem(t, phone, func(string) bool { return true })
}

// CountUnreadTexts returns how many SMS to phone have arrived and have not been read.
func (s *SMTPSink) CountUnreadTexts(phone string) int {
	return s.texts.countItems(phone)
}

// ReadSignInCode removes the oldest unread sign-in SMS to phone and returns its code.
func (s *SMTPSink) ReadSignInCode(t testing.TB, phone string) string {
	t.Helper()
	return signInCodePattern.FindString(s.texts.waitForItem(t, phone, signInCodePattern.MatchString))
}

// TakeSignInCode is ReadSignInCode without waiting. It returns "" when no code is unread.
func (s *SMTPSink) TakeSignInCode(phone string) string {
	text, _ := s.texts.takeItem(phone, signInCodePattern.MatchString)
	return signInCodePattern.FindString(text)
}

type smtpSession struct {
	sink      *SMTPSink
	username  string
	password  string
	recipient string
}

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.username, s.password = username, password
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.username != s.sink.settings.Username || s.password != s.sink.settings.Password {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if replyCode := s.sink.rejectionCode.Load(); replyCode != 0 {
		// Real servers quote the address too.
		return &smtp.SMTPError{Code: int(replyCode), Message: recipient + " is unavailable"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.sink.texts.addItem(strings.TrimSuffix(s.recipient, smsGatewayDomain), strings.TrimSpace(string(text)))
	return nil
}

func (*smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }
func (*smtpSession) Reset()                   {}
func (*smtpSession) Logout() error            { return nil }
