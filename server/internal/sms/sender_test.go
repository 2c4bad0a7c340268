package sms_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/config"
	"hometime/server/internal/servertest"
	"hometime/server/internal/sms"
)

const phone = "+14155550132"

func newSender(t *testing.T, settings config.SMTP) *sms.Sender {
	t.Helper()
	sender, err := sms.NewSender(settings)
	require.NoError(t, err)
	return sender
}

func TestSendExpandsRecipientTemplate(t *testing.T) {
	for placeholder, expectedMailbox := range map[string]string{
		"{e164}": "+14155550132", "{digits}": "14155550132", "{national}": "4155550132",
	} {
		sink := servertest.StartSMTPSink(t)
		settings := sink.Settings()
		settings.RecipientTemplate = placeholder + "@sms.example.com"

		require.NoError(t, newSender(t, settings).Send(t.Context(), phone, "Hello"))

		assert.Equal(t, 1, sink.CountUnreadTexts(expectedMailbox), placeholder)
	}
}

func TestSendKeepsHeaderAndCommandSyntaxInTheBody(t *testing.T) {
	sink := servertest.StartSMTPSink(t)
	expected := "Bcc: other@example.com\r\n.\r\nQUIT\r\nZoë 李 = 100%"

	require.NoError(t, newSender(t, sink.Settings()).Send(t.Context(), phone, expected))

	assert.Equal(t, expected, sink.WaitForText(t, phone))
}

func TestSignInTextHasTheCodeAsItsOnlyNumber(t *testing.T) {
	sink := servertest.StartSMTPSink(t)
	for language, expectedKeyword := range map[string]string{"en": "verification code", "es": "código de verificación"} {
		require.NoError(t, newSender(t, sink.Settings()).SendSignInCode(t.Context(), phone, language, "048291"))

		actual := sink.WaitForText(t, phone)
		assert.Contains(t, actual, expectedKeyword)
		assert.Equal(t, []string{"048291"}, regexp.MustCompile(`\d+`).FindAllString(actual, -1))
	}
}

func TestPermanentRefusalIsRejected(t *testing.T) {
	sink := servertest.StartSMTPSink(t)
	sink.RejectRecipients(550)

	assert.ErrorIs(t, newSender(t, sink.Settings()).Send(t.Context(), phone, "Hello"), sms.ErrRejected)
}

func TestTemporaryRefusalCanBeRetried(t *testing.T) {
	sink := servertest.StartSMTPSink(t)
	sink.RejectRecipients(451)

	err := newSender(t, sink.Settings()).Send(t.Context(), phone, "Hello")

	require.ErrorContains(t, err, "451")
	assert.NotErrorIs(t, err, sms.ErrRejected)
}

func TestSendErrorOmitsPhoneNumber(t *testing.T) {
	sink := servertest.StartSMTPSink(t)
	sink.RejectRecipients(550)

	err := newSender(t, sink.Settings()).Send(t.Context(), phone, "Hello")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "5550132")
}
