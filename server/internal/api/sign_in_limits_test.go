package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/config"
	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func postCodeRequest(t *testing.T, client *servertest.Client, phone string) *servertest.Response {
	t.Helper()
	return client.Post(t, "/auth/code", model.SignInCodeRequest{Phone: phone})
}

func allowOneCodePerAddress(settings *config.Config) {
	settings.AuthCodesPerIPPerHour = 1
}

func TestResendWaits30SecondsWhileTheLastCodeIsUnused(t *testing.T) {
	s := startParallelServer(t)
	s.RequestCode(t, testPhone)

	s.Clock.Advance(29500 * time.Millisecond)
	requireRateLimited(t, postCodeRequest(t, s.NewClient(), testPhone), time.Second)
	assert.Zero(t, s.SMS.CountUnreadTexts(testPhone))

	s.Clock.Advance(500 * time.Millisecond)
	postCodeRequest(t, s.NewClient(), testPhone).RequireStatus(t, http.StatusNoContent)
}

func TestUsedCodeLiftsTheResendLimit(t *testing.T) {
	s := startParallelServer(t)
	s.SignInDelegate(t, testPhone)
	s.Clock.Advance(time.Second)

	postCodeRequest(t, s.NewClient(), testPhone).RequireStatus(t, http.StatusNoContent)

	requireRateLimited(t, postCodeRequest(t, s.NewClient(), testPhone), 30*time.Second)
}

func TestNumberGetsTenCodesADay(t *testing.T) {
	s := startParallelServer(t)
	for range 10 {
		s.RequestCode(t, testPhone)
		postCodeRequest(t, s.NewClient(), testPhone).RequireStatus(t, http.StatusTooManyRequests) // Does not count.
		s.Clock.Advance(time.Hour)
	}

	requireRateLimited(t, postCodeRequest(t, s.NewClient(), testPhone), 14*time.Hour)

	s.Clock.Advance(14 * time.Hour)
	postCodeRequest(t, s.NewClient(), testPhone).RequireStatus(t, http.StatusNoContent)
}

func TestFailedSendIsA503ThatLeavesNoCodeAndCountsAgainstNoLimit(t *testing.T) {
	s := startParallelServer(t, allowOneCodePerAddress)
	s.SMS.RejectRecipients(550)
	for range 11 {
		postCodeRequest(t, s.NewClient(), testPhone).RequireError(t, http.StatusServiceUnavailable, model.ErrorCodeUnavailable)
	}
	requireCodeRefused(t, postCode(t, s, "123456"), model.ErrorCodeCodeExpired, 0)

	s.SMS.RejectRecipients(0)

	postCode(t, s, s.RequestCode(t, testPhone)).RequireStatus(t, http.StatusOK)
}

func TestAddressLimitIgnoresForwardedHeadersByDefault(t *testing.T) {
	s := startParallelServer(t, allowOneCodePerAddress)
	s.RequestCode(t, testPhone)

	client := s.NewClient().WithHeader("X-Forwarded-For", "203.0.113.7")

	requireRateLimited(t, postCodeRequest(t, client, servertest.GeneratePhone()), time.Hour)
}

func TestAddressLimitSeparatesTheClientsOfATrustedProxy(t *testing.T) {
	trustLoopback := func(settings *config.Config) { settings.TrustedProxies = []string{"127.0.0.1"} }
	s := startParallelServer(t, allowOneCodePerAddress, trustLoopback)

	for _, address := range []string{"203.0.113.7", "203.0.113.8"} {
		client := s.NewClient().WithHeader("X-Forwarded-For", address)
		postCodeRequest(t, client, servertest.GeneratePhone()).RequireStatus(t, http.StatusNoContent)
		requireRateLimited(t, postCodeRequest(t, client, servertest.GeneratePhone()), time.Hour)
	}
}
