// Package push sends notifications directly to APNs and FCM.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"hometime/server/internal/config"
	"hometime/server/internal/model"
)

const (
	requestTimeout       = 10 * time.Second
	maxResponseByteCount = 16 << 10
	// maxBodyRuneCount keeps a payload under the 4,096 bytes that both services accept: JSON needs up to
	// 6 bytes a rune, and an FCM payload holds the body twice.
	maxBodyRuneCount = 256
)

var (
	// ErrUnregistered means that the app is no longer installed, so the device token must be deleted.
	ErrUnregistered = errors.New("device token is unregistered")
	// ErrRejected means that the service refused the request, and would refuse it again.
	ErrRejected = errors.New("push rejected")
)

// Message is a visible notification.
type Message struct {
	// CollapseID makes a device replace the notification when the same Message is delivered twice.
	CollapseID string
	Title      string
	Body       string
	// Data tells the app what to refetch and which screen to open.
	Data map[string]string
}

// Sender delivers to the devices of one platform. An error other than ErrUnregistered and
// ErrRejected is temporary. No error contains deviceToken or message.
type Sender interface {
	Send(ctx context.Context, deviceToken string, message Message) error
}

// NewSenders returns a Sender for each platform whose credentials are configured.
func NewSenders(settings config.Config, now func() time.Time) (map[model.Platform]Sender, error) {
	senders := map[model.Platform]Sender{}
	var apnsError, fcmError error
	if settings.APNs.PrivateKeyPEM != "" {
		senders[model.PlatformIOS], apnsError = newAPNsSender(settings.APNs, settings.Apps, now)
	}
	if settings.FCM.CredentialsJSON != "" {
		senders[model.PlatformAndroid], fcmError = newFCMSender(settings.FCM)
	}
	return senders, errors.Join(apnsError, fcmError)
}

// newHTTP2Client multiplexes requests over long-lived connections, and pings to detect dead ones.
// An http:// endpoint must accept HTTP/2 with prior knowledge.
func newHTTP2Client() *http.Client {
	protocols := &http.Protocols{}
	protocols.SetHTTP2(true)
	protocols.SetUnencryptedHTTP2(true)
	return &http.Client{
		Timeout: requestTimeout,
		Transport: &http.Transport{
			Proxy:               http.ProxyFromEnvironment,
			Protocols:           protocols,
			TLSHandshakeTimeout: requestTimeout,
			MaxConnsPerHost:     16,
			HTTP2:               &http.HTTP2Config{SendPingTimeout: time.Minute},
		},
	}
}

type response struct {
	statusCode int
	body       []byte
}

func postJSON(ctx context.Context, client *http.Client, endpoint string, header http.Header, payload any) (response, error) {
	requestBody, err := json.Marshal(payload)
	if err != nil {
		return response{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(requestBody))
	if err != nil {
		return response{}, redactURL(err)
	}
	request.Header = header
	request.Header.Set("Content-Type", "application/json")
	httpResponse, err := client.Do(request)
	if err != nil {
		return response{}, redactURL(err)
	}
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(io.LimitReader(httpResponse.Body, maxResponseByteCount))
	return response{statusCode: httpResponse.StatusCode, body: responseBody}, err
}

// redactURL removes the URL from a url.Error, because an APNs URL ends with the device token.
func redactURL(err error) error {
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		return urlError.Err
	}
	return err
}

// classifyFailure wraps ErrRejected unless statusCode is 429 or 5xx, which both services ask to retry.
func classifyFailure(service string, statusCode int, reason string) error {
	err := fmt.Errorf("%s returned status %d, reason %q", service, statusCode, reason)
	if statusCode == http.StatusTooManyRequests || statusCode >= http.StatusInternalServerError {
		return err
	}
	return fmt.Errorf("%w: %w", ErrRejected, err)
}

func truncateBody(body string) string {
	if runes := []rune(body); len(runes) > maxBodyRuneCount {
		return string(runes[:maxBodyRuneCount-1]) + "…"
	}
	return body
}
