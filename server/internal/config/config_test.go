package config_test

import (
	"maps"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/config"
)

var requiredEnvironment = map[string]string{
	"DATABASE_URL":           "postgres://localhost:5432/hometime",
	"REDIS_URL":              "redis://localhost:6379/0",
	"JWT_SECRET":             "0123456789abcdef0123456789abcdef",
	"PUBLIC_URL":             "https://pickup.example.com",
	"SELFIE_DIR":             "selfies",
	"SMTP_HOST":              "mail.example.com",
	"SMTP_PORT":              "587",
	"SMTP_FROM":              "Hometime <hometime@example.com>",
	"SMS_RECIPIENT_TEMPLATE": "{digits}@sms.example.com",
}

func loadWithOverrides(overrides map[string]string) (config.Config, error) {
	environment := maps.Clone(requiredEnvironment)
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestLoadAppliesDefaults(t *testing.T) {
	actual, err := loadWithOverrides(nil)

	require.NoError(t, err)
	assert.Equal(t, ":8080", actual.HTTPAddress)
	assert.Equal(t, config.SMTPTLSStartTLS, actual.SMTP.TLS)
	assert.Equal(t, 300, actual.AuthCodesPerIPPerHour)
	assert.Equal(t, "https://api.push.apple.com", actual.APNs.URL)
	assert.Equal(t, "app.hometime.wallet", actual.Apps.IOSBundleID)
	assert.Empty(t, actual.TrustedProxies)
	assert.Empty(t, actual.CORSOrigins)
	assert.Empty(t, actual.MetricsAddress)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(map[string]string{"JWT_SECRET": ""})

	for variable := range requiredEnvironment {
		assert.ErrorContains(t, err, variable)
	}
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	for _, testCase := range []struct{ variable, value string }{
		{"DATABASE_URL", "mysql://localhost"},
		{"REDIS_URL", "localhost:6379"},
		{"JWT_SECRET", "0123456789abcdef0123456789abcde"},
		{"PUBLIC_URL", "pickup.example.com"},
		{"HTTP_ADDR", "8080"},
		{"METRICS_ADDR", ":99999"},
		{"AUTH_CODES_PER_IP_PER_HOUR", "0"},
		{"AUTH_CODES_PER_IP_PER_HOUR", "many"},
		{"TRUSTED_PROXIES", "10.0.0.0/8,proxy.example.com"},
		{"CORS_ORIGINS", "*"},
		{"CORS_ORIGINS", "https://app.example.com/"},
		{"SMTP_PORT", "submission"},
		{"SMTP_PORT", "70000"},
		{"SMTP_FROM", "hometime"},
		{"SMTP_USERNAME", "username-without-password"},
		{"SMTP_TLS", "ssl"},
		{"SMS_RECIPIENT_TEMPLATE", "gateway@sms.example.com"},
		{"SMS_RECIPIENT_TEMPLATE", "{digits}"},
		{"APNS_KEY_FILE", filepath.Join(t.TempDir(), "missing.p8")},
		{"APNS_KEY_ID", "KEY1234567"},
		{"APNS_URL", "sandbox"},
		{"FCM_URL", "ftp://example.com"},
		{"APPLE_TEAM_ID", "team"},
		{"ANDROID_CERT_FINGERPRINTS", "AB:CD"},
		{"APP_STORE_URL", "id123"},
		{"PLAY_STORE_URL", "market://details"},
	} {
		t.Run(testCase.variable, func(t *testing.T) {
			_, err := loadWithOverrides(map[string]string{testCase.variable: testCase.value})

			assert.ErrorContains(t, err, testCase.variable)
		})
	}
}

func TestLoadErrorOmitsPasswords(t *testing.T) {
	_, err := loadWithOverrides(map[string]string{
		"DATABASE_URL": "postgres://user:hunter2@localhost:port/hometime",
		"REDIS_URL":    "redis://user:hunter2@localhost:port",
	})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestLoadTrimsTrailingSlashesAndListItems(t *testing.T) {
	actual, err := loadWithOverrides(map[string]string{
		"PUBLIC_URL":      "https://pickup.example.com/",
		"TRUSTED_PROXIES": "10.0.0.0/8, ::1",
	})

	require.NoError(t, err)
	assert.Equal(t, "https://pickup.example.com", actual.PublicURL)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, actual.TrustedProxies)
}

func TestCredentialFileEnablesOnlyItsFeature(t *testing.T) {
	path := filepath.Join(t.TempDir(), "service-account.json")
	require.NoError(t, os.WriteFile(path, []byte("{}"), 0o600))

	actual, err := loadWithOverrides(map[string]string{"FCM_CREDENTIALS_FILE": path})

	require.NoError(t, err)
	assert.NotContains(t, actual.ListDisabledFeatures(), "Android push")
	assert.Equal(t, "APNS_KEY_FILE", actual.ListDisabledFeatures()["iOS push"])
}

func TestLoadDatabaseReadsPoolSizeFromURL(t *testing.T) {
	for databaseURL, expected := range map[string]int32{
		"postgres://localhost/hometime":                  16,
		"postgres://localhost/hometime?pool_max_conns=3": 3,
	} {
		actual, err := config.LoadDatabase(map[string]string{"DATABASE_URL": databaseURL})

		require.NoError(t, err)
		assert.Equal(t, config.Database{URL: databaseURL, MaxConnectionCount: expected}, actual)
	}
}
