// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Values of SMTP_TLS.
const (
	SMTPTLSStartTLS = "starttls"
	SMTPTLSImplicit = "implicit"
	SMTPTLSNone     = "none"
)

// Config holds the settings of "hometime serve". docs/configuration.md describes each variable.
type Config struct {
	DatabaseURL           string   `env:"DATABASE_URL,notEmpty"`
	RedisURL              string   `env:"REDIS_URL,notEmpty"`
	JWTSecret             string   `env:"JWT_SECRET,notEmpty"`
	PublicURL             string   `env:"PUBLIC_URL,notEmpty"`
	SelfieDirectory       string   `env:"SELFIE_DIR,notEmpty"`
	HTTPAddress           string   `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddress        string   `env:"METRICS_ADDR"`
	AuthCodesPerIPPerHour int      `env:"AUTH_CODES_PER_IP_PER_HOUR" envDefault:"300"`
	TrustedProxies        []string `env:"TRUSTED_PROXIES"`
	CORSOrigins           []string `env:"CORS_ORIGINS"`

	SMTP SMTP
	APNs APNs
	FCM  FCM
	Apps Apps
}

// SMTP describes the mail server and the email-to-SMS gateway behind it.
type SMTP struct {
	Host              string `env:"SMTP_HOST,notEmpty"`
	Port              int    `env:"SMTP_PORT,notEmpty"`
	From              string `env:"SMTP_FROM,notEmpty"`
	Username          string `env:"SMTP_USERNAME"`
	Password          string `env:"SMTP_PASSWORD"`
	TLS               string `env:"SMTP_TLS" envDefault:"starttls"`
	RecipientTemplate string `env:"SMS_RECIPIENT_TEMPLATE,notEmpty"`
}

// APNs holds the credentials for iOS push, which is off while PrivateKeyPEM is empty.
type APNs struct {
	PrivateKeyPEM string `env:"APNS_KEY_FILE,file"`
	KeyID         string `env:"APNS_KEY_ID"`
	URL           string `env:"APNS_URL" envDefault:"https://api.push.apple.com"`
}

// FCM holds the credentials for Android push, which is off while CredentialsJSON is empty.
type FCM struct {
	CredentialsJSON string `env:"FCM_CREDENTIALS_FILE,file"`
	URL             string `env:"FCM_URL" envDefault:"https://fcm.googleapis.com"`
}

// Apps identifies the published iOS and Android apps.
type Apps struct {
	AppleTeamID             string   `env:"APPLE_TEAM_ID"`
	IOSBundleID             string   `env:"IOS_BUNDLE_ID" envDefault:"app.hometime.wallet"`
	AppStoreURL             string   `env:"APP_STORE_URL"`
	AndroidPackage          string   `env:"ANDROID_PACKAGE" envDefault:"app.hometime.wallet"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
	PlayStoreURL            string   `env:"PLAY_STORE_URL"`
}

// Load parses and validates environment. The error names each missing or invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := parseEnvironment(environment)
	if err != nil {
		return Config{}, err
	}
	config.normalize()
	return config, config.validate()
}

// ListDisabledFeatures maps each optional feature that is off to the variable that enables it.
func (c *Config) ListDisabledFeatures() map[string]string {
	disabledFeatures := map[string]string{}
	for _, feature := range []struct {
		name, variable string
		isEnabled      bool
	}{
		{"iOS push", "APNS_KEY_FILE", c.APNs.PrivateKeyPEM != ""},
		{"Android push", "FCM_CREDENTIALS_FILE", c.FCM.CredentialsJSON != ""},
		{"iOS universal links", "APPLE_TEAM_ID", c.Apps.AppleTeamID != ""},
		{"Android app links", "ANDROID_CERT_FINGERPRINTS", len(c.Apps.AndroidCertFingerprints) > 0},
		{"App Store link", "APP_STORE_URL", c.Apps.AppStoreURL != ""},
		{"Google Play link", "PLAY_STORE_URL", c.Apps.PlayStoreURL != ""},
		{"metrics", "METRICS_ADDR", c.MetricsAddress != ""},
	} {
		if !feature.isEnabled {
			disabledFeatures[feature.name] = feature.variable
		}
	}
	return disabledFeatures
}

func (c *Config) normalize() {
	for _, baseURL := range []*string{&c.PublicURL, &c.APNs.URL, &c.FCM.URL} {
		*baseURL = strings.TrimRight(*baseURL, "/")
	}
	for _, list := range [][]string{c.TrustedProxies, c.CORSOrigins, c.Apps.AndroidCertFingerprints} {
		for index, item := range list {
			list[index] = strings.TrimSpace(item)
		}
	}
}

func parseEnvironment(environment map[string]string) (Config, error) {
	parsed, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	aggregateError, isAggregate := errors.AsType[env.AggregateError](err)
	if !isAggregate {
		return parsed, err
	}
	for index, fieldError := range aggregateError.Errors {
		// An env.ParseError names the struct field, which an operator does not know.
		if parseError, isParseError := errors.AsType[env.ParseError](fieldError); isParseError {
			variable := findVariableName(reflect.TypeFor[Config](), parseError.Name)
			aggregateError.Errors[index] = fmt.Errorf("%s is invalid: %w", variable, parseError.Err)
		}
	}
	return parsed, errors.Join(aggregateError.Errors...)
}

func findVariableName(structType reflect.Type, fieldName string) string {
	for field := range structType.Fields() {
		if field.Name == fieldName {
			variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			return variable
		}
		if field.Type.Kind() == reflect.Struct {
			if variable := findVariableName(field.Type, fieldName); variable != "" {
				return variable
			}
		}
	}
	return ""
}
