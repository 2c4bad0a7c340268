package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/config"
	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func configurePublishedApps(settings *config.Config) {
	settings.Apps = config.Apps{
		AppleTeamID: "TEAM123456", IOSBundleID: "app.hometime.wallet", AppStoreURL: "https://apple.example.com/id1",
		AndroidPackage: "app.hometime.wallet", AndroidCertFingerprints: []string{"AB:CD"},
		PlayStoreURL: "https://play.example.com/details?id=app&hl=en",
	}
}

func TestPublicInvitationPageLinksToAppAndStores(t *testing.T) {
	t.Parallel()
	token := model.GenerateInvitationToken()

	response := servertest.StartServer(t, configurePublishedApps).NewClient().Get(t, "/invite/"+token)

	page := string(response.Body)
	assert.Contains(t, page, `href="hometime://invite/`+token+`"`)
	assert.Contains(t, page, `href="https://apple.example.com/id1"`)
	assert.Contains(t, page, `href="https://play.example.com/details?id=app&amp;hl=en"`)
	assert.Contains(t, page, "tap the link in your message again")
	assert.Equal(t, "no-referrer", response.Header.Get("Referrer-Policy"))
}

func TestPublicInvitationPageFollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	client := servertest.StartServer(t).NewClient().WithHeader("Accept-Language", "es-MX")

	page := string(client.Get(t, "/invite/"+model.GenerateInvitationToken()).Body)

	assert.Contains(t, page, `<html lang="es">`)
	assert.Contains(t, page, "Abrir en Hometime")
	assert.NotContains(t, page, "invitationPage.")
}

func TestPublicInvitationPageIsTheSameForRealAndUnknownTokens(t *testing.T) {
	t.Parallel()
	s := servertest.StartScenario(t)
	getPageWithoutToken := func(token string) string {
		return strings.ReplaceAll(string(s.NewClient().Get(t, "/invite/"+token).Body), token, "")
	}

	actual := getPageWithoutToken(s.IssuePass(t, model.PassTypeBlue).Invitation.Token)

	assert.Equal(t, getPageWithoutToken(model.GenerateInvitationToken()), actual)
}

func TestPublicInvitationPageRefusesMalformedToken(t *testing.T) {
	t.Parallel()
	client := servertest.StartServer(t).NewClient()

	for _, token := range []string{"short", "%22%3E%3Cscript%3E", "%00"} {
		client.Get(t, "/invite/"+token).RequireError(t, http.StatusNotFound, model.ErrorCodeNotFound)
	}
}

func TestPublicAppLinkFilesNameTheApps(t *testing.T) {
	t.Parallel()
	client := servertest.StartServer(t, configurePublishedApps).NewClient()

	assert.JSONEq(t, `{"applinks": {"details": [
		{"appIDs": ["TEAM123456.app.hometime.wallet"], "components": [{"/": "/invite/*"}]}
	]}}`, string(client.Get(t, "/.well-known/apple-app-site-association").Body))
	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.hometime.wallet", "sha256_cert_fingerprints": ["AB:CD"]}
	}]`, string(client.Get(t, "/.well-known/assetlinks.json").Body))
}

func TestPublicRoutesOmitUnconfiguredApps(t *testing.T) {
	t.Parallel()
	client := servertest.StartServer(t).NewClient()

	client.Get(t, "/.well-known/apple-app-site-association").RequireStatus(t, http.StatusNotFound)
	client.Get(t, "/.well-known/assetlinks.json").RequireStatus(t, http.StatusNotFound)
	assert.NotRegexp(t, "App Store|Google Play", string(client.Get(t, "/invite/"+model.GenerateInvitationToken()).Body))
}
