package config

import (
	"errors"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"regexp"
	"slices"
	"strconv"

	"github.com/redis/go-redis/v9"
)

const minJWTSecretByteCount = 32

var (
	recipientPlaceholderPattern = regexp.MustCompile(`\{(digits|e164|national)\}`)
	appleIDPattern              = regexp.MustCompile(`^[A-Z0-9]{10}$`)
	certFingerprintPattern      = regexp.MustCompile(`^([0-9A-F]{2}:){31}[0-9A-F]{2}$`)
)

// validate reports every invalid variable. The messages omit the values, which can hold passwords.
func (c *Config) validate() error {
	_, databaseError := parseDatabaseURL(c.DatabaseURL)
	_, redisError := redis.ParseURL(c.RedisURL)
	return errors.Join(
		databaseError,
		checkRule(redisError == nil, "REDIS_URL must be a URL such as redis://localhost:6379/0"),
		checkRule(len(c.JWTSecret) >= minJWTSecretByteCount, "JWT_SECRET must be at least 32 bytes long"),
		checkRule(isHTTPURL(c.PublicURL), "PUBLIC_URL must be an http or https URL"),
		checkRule(isListenAddress(c.HTTPAddress), "HTTP_ADDR must be an address such as :8080"),
		checkRule(c.MetricsAddress == "" || isListenAddress(c.MetricsAddress),
			"METRICS_ADDR must be an address such as 127.0.0.1:9090"),
		checkRule(c.AuthCodesPerIPPerHour > 0, "AUTH_CODES_PER_IP_PER_HOUR must be greater than 0"),
		checkRule(isEveryItemValid(c.TrustedProxies, isIPAddressOrPrefix),
			"TRUSTED_PROXIES must list IP addresses or CIDR prefixes"),
		checkRule(isEveryItemValid(c.CORSOrigins, isOrigin),
			"CORS_ORIGINS must list origins such as https://app.example.com, without a path"),
		c.SMTP.validate(),
		c.Apps.validate(),
		c.validatePush(),
	)
}

func (s SMTP) validate() error {
	exampleRecipient := recipientPlaceholderPattern.ReplaceAllString(s.RecipientTemplate, "1")
	return errors.Join(
		checkRule(s.Port >= 1 && s.Port <= 65535, "SMTP_PORT must be between 1 and 65535"),
		checkRule(isMailAddress(s.From), "SMTP_FROM must be a mail address"),
		checkRule((s.Username == "") == (s.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
		checkRule(slices.Contains([]string{SMTPTLSStartTLS, SMTPTLSImplicit, SMTPTLSNone}, s.TLS),
			"SMTP_TLS must be starttls, implicit or none"),
		checkRule(exampleRecipient != s.RecipientTemplate && isMailAddress(exampleRecipient),
			"SMS_RECIPIENT_TEMPLATE must be a mail address that contains {digits}, {e164} or {national}"),
	)
}

func (a Apps) validate() error {
	return errors.Join(
		checkRule(a.AppleTeamID == "" || appleIDPattern.MatchString(a.AppleTeamID),
			"APPLE_TEAM_ID must be 10 uppercase letters or digits"),
		checkRule(isEveryItemValid(a.AndroidCertFingerprints, certFingerprintPattern.MatchString),
			"ANDROID_CERT_FINGERPRINTS must list SHA-256 fingerprints as 32 uppercase hex pairs joined by colons"),
		checkRule(a.AppStoreURL == "" || isHTTPURL(a.AppStoreURL), "APP_STORE_URL must be an http or https URL"),
		checkRule(a.PlayStoreURL == "" || isHTTPURL(a.PlayStoreURL), "PLAY_STORE_URL must be an http or https URL"),
	)
}

func (c *Config) validatePush() error {
	hasAPNsKey := c.APNs.PrivateKeyPEM != ""
	return errors.Join(
		checkRule(hasAPNsKey == (c.APNs.KeyID != ""), "APNS_KEY_FILE and APNS_KEY_ID must be set together"),
		checkRule(!hasAPNsKey || c.Apps.AppleTeamID != "", "APPLE_TEAM_ID must be set when APNS_KEY_FILE is set"),
		checkRule(isHTTPURL(c.APNs.URL), "APNS_URL must be an http or https URL"),
		checkRule(isHTTPURL(c.FCM.URL), "FCM_URL must be an http or https URL"),
	)
}

func checkRule(isSatisfied bool, message string) error {
	if isSatisfied {
		return nil
	}
	return errors.New(message)
}

func isEveryItemValid(items []string, isValid func(string) bool) bool {
	return !slices.ContainsFunc(items, func(item string) bool { return !isValid(item) })
}

func isHTTPURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
}

func isOrigin(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && isHTTPURL(value) && value == parsed.Scheme+"://"+parsed.Host
}

func isListenAddress(value string) bool {
	_, port, err := net.SplitHostPort(value)
	if err != nil {
		return false
	}
	_, err = strconv.ParseUint(port, 10, 16)
	return err == nil
}

func isIPAddressOrPrefix(value string) bool {
	_, addressError := netip.ParseAddr(value)
	_, prefixError := netip.ParsePrefix(value)
	return addressError == nil || prefixError == nil
}

func isMailAddress(value string) bool {
	_, err := mail.ParseAddress(value)
	return err == nil
}
