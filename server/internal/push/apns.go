package push

import (
	"context"
	"crypto/ecdsa"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"hometime/server/internal/config"
)

// providerTokenLifetime is within Apple's bounds: no sooner than 20 minutes, no later than 60.
const providerTokenLifetime = 40 * time.Minute

type apnsSender struct {
	client     *http.Client
	settings   config.APNs
	apps       config.Apps
	privateKey *ecdsa.PrivateKey
	now        func() time.Time

	mutex                 sync.Mutex
	providerToken         string
	providerTokenIssuedAt time.Time
}

func newAPNsSender(settings config.APNs, apps config.Apps, now func() time.Time) (*apnsSender, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(settings.PrivateKeyPEM))
	if err != nil {
		return nil, fmt.Errorf("APNS_KEY_FILE must be a .p8 signing key: %w", err)
	}
	return &apnsSender{client: newHTTP2Client(), settings: settings, apps: apps, privateKey: privateKey, now: now}, nil
}

func (s *apnsSender) Send(ctx context.Context, deviceToken string, message Message) error {
	// deviceToken comes from a client and becomes part of the URL.
	if _, err := hex.DecodeString(deviceToken); err != nil {
		return fmt.Errorf("%w: APNs device token is not hexadecimal", ErrRejected)
	}
	providerToken, err := s.getProviderToken()
	if err != nil {
		return fmt.Errorf("sign APNs provider token: %w", err)
	}
	header := http.Header{
		"Authorization":    {"bearer " + providerToken},
		"Apns-Topic":       {s.apps.IOSBundleID},
		"Apns-Push-Type":   {"alert"},
		"Apns-Collapse-Id": {message.CollapseID},
	}
	payload := map[string]any{
		"aps": map[string]any{
			"alert": map[string]string{"title": message.Title, "body": truncateBody(message.Body)},
			"sound": "default",
		},
		// expo-notifications reads a notification's data from this key.
		"body": message.Data,
	}
	reply, err := postJSON(ctx, s.client, s.settings.URL+"/3/device/"+deviceToken, header, payload)
	if err != nil {
		return fmt.Errorf("post to APNs: %w", err)
	}
	return parseAPNsResponse(reply)
}

func parseAPNsResponse(reply response) error {
	switch reply.statusCode {
	case http.StatusOK:
		return nil
	case http.StatusGone:
		return ErrUnregistered
	}
	var failure struct {
		Reason string `json:"reason"`
	}
	if err := json.Unmarshal(reply.body, &failure); err != nil {
		failure.Reason = "unparsable response"
	}
	return classifyFailure("APNs", reply.statusCode, failure.Reason)
}

func (s *apnsSender) getProviderToken() (string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	now := s.now()
	if now.Sub(s.providerTokenIssuedAt) < providerTokenLifetime {
		return s.providerToken, nil
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256,
		jwt.RegisteredClaims{Issuer: s.apps.AppleTeamID, IssuedAt: jwt.NewNumericDate(now)})
	token.Header["kid"] = s.settings.KeyID
	signedToken, err := token.SignedString(s.privateKey)
	if err != nil {
		return "", err
	}
	s.providerToken, s.providerTokenIssuedAt = signedToken, now
	return signedToken, nil
}
