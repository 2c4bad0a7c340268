// Package sms sends text messages by SMTP, through an email-to-SMS gateway.
package sms

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/nyaruka/phonenumbers"
	"github.com/wneessen/go-mail"

	"hometime/server/internal/config"
	"hometime/server/internal/i18n"
)

// smtpTimeout limits each phase of an SMTP session: connection, greeting, handshake and transfer.
const smtpTimeout = 4 * time.Second

// ErrRejected means that the recipient or the text was refused permanently, so a retry cannot succeed.
var ErrRejected = errors.New("SMS rejected")

// Sender opens one SMTP connection for each message. It is safe for concurrent use.
type Sender struct {
	client   *mail.Client
	settings config.SMTP
}

// NewSender returns a Sender without connecting to the SMTP server.
func NewSender(settings config.SMTP) (*Sender, error) {
	options := []mail.Option{
		mail.WithPort(settings.Port), mail.WithTimeout(smtpTimeout), mail.WithoutNoop(), mail.WithoutRset(),
	}
	switch settings.TLS {
	case config.SMTPTLSImplicit:
		options = append(options, mail.WithSSL())
	case config.SMTPTLSNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, settings: settings}, nil
}

// SendSignInCode sends code to phone, in wording that iOS and Android recognise for autofill.
func (s *Sender) SendSignInCode(ctx context.Context, phone, language, code string) error {
	return s.Send(ctx, phone, i18n.Translate(language, "sms.signInCode", map[string]any{"Code": code}))
}

// Send returns nil once the SMTP server has accepted text for phone, an E.164 number.
// The error contains neither phone nor text, so it can be logged.
func (s *Sender) Send(ctx context.Context, phone, text string) error {
	message, err := s.buildMessage(phone, text)
	if err != nil {
		return err
	}
	err = s.client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		// A failed QUIT does not undo the delivery.
		return nil
	}
	return redactSendError(err)
}

// buildMessage sets no subject, because gateways prepend it to the text.
func (s *Sender) buildMessage(phone, text string) (*mail.Msg, error) {
	number, err := phonenumbers.Parse(phone, "")
	if err != nil {
		return nil, fmt.Errorf("%w: phone is not an E.164 number", ErrRejected)
	}
	e164 := phonenumbers.Format(number, phonenumbers.E164)
	recipient := strings.NewReplacer(
		"{e164}", e164,
		"{digits}", strings.TrimPrefix(e164, "+"),
		"{national}", phonenumbers.GetNationalSignificantNumber(number),
	).Replace(s.settings.RecipientTemplate)

	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := message.From(s.settings.From); err != nil {
		return nil, fmt.Errorf("set sender to SMTP_FROM: %w", err)
	}
	if err := message.To(recipient); err != nil {
		return nil, errors.New("SMS_RECIPIENT_TEMPLATE does not produce a mail address")
	}
	message.SetBodyString(mail.TypeTextPlain, text)
	return message, nil
}

// redactSendError keeps only the step and the reply code of a mail.SendError, whose text quotes
// the recipient. Other errors occur before the recipient is transmitted.
func redactSendError(err error) error {
	sendError, isSendError := errors.AsType[*mail.SendError](err)
	if !isSendError {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	redacted := fmt.Errorf("%s: SMTP reply code %d", sendError.Reason, sendError.ErrorCode())
	// IsTemp is also false for a timeout, so the reply code decides. A refused MAIL FROM is a
	// configuration error, which the operator can correct before the next attempt.
	if sendError.ErrorCode() >= 500 && sendError.Reason != mail.ErrSMTPMailFrom {
		return fmt.Errorf("%w: %w", ErrRejected, redacted)
	}
	return redacted
}
