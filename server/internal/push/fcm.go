package push

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
	oauth2jwt "golang.org/x/oauth2/jwt"
	"golang.org/x/sync/semaphore"

	"hometime/server/internal/config"
)

const (
	fcmScope = "https://www.googleapis.com/auth/firebase.messaging"
	// androidChannelID is the notification channel that the app creates.
	androidChannelID = "passes"
)

type fcmSender struct {
	client      *http.Client
	endpoint    string
	tokenSource oauth2.TokenSource
	// tokenLock lets a caller stop waiting for a token refresh, which tokenSource's own mutex does not.
	tokenLock *semaphore.Weighted
}

func newFCMSender(settings config.FCM) (*fcmSender, error) {
	var account struct {
		ProjectID    string `json:"project_id"`
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	err := json.Unmarshal([]byte(settings.CredentialsJSON), &account)
	if err != nil || account.ProjectID == "" || account.ClientEmail == "" || account.TokenURI == "" {
		return nil, errors.New("FCM_CREDENTIALS_FILE must be the JSON key of a service account")
	}
	if _, err := jwt.ParseRSAPrivateKeyFromPEM([]byte(account.PrivateKey)); err != nil {
		return nil, fmt.Errorf("FCM_CREDENTIALS_FILE has an invalid private_key: %w", err)
	}
	grant := oauth2jwt.Config{
		Email:        account.ClientEmail,
		PrivateKey:   []byte(account.PrivateKey),
		PrivateKeyID: account.PrivateKeyID,
		TokenURL:     account.TokenURI,
		Scopes:       []string{fcmScope},
	}
	grantCtx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	return &fcmSender{
		client:      newHTTP2Client(),
		endpoint:    settings.URL + "/v1/projects/" + url.PathEscape(account.ProjectID) + "/messages:send",
		tokenSource: grant.TokenSource(grantCtx),
		tokenLock:   semaphore.NewWeighted(1),
	}, nil
}

func (s *fcmSender) Send(ctx context.Context, deviceToken string, message Message) error {
	token, err := s.getAccessToken(ctx)
	if err != nil {
		return fmt.Errorf("get FCM access token: %w", err)
	}
	dataJSON, err := json.Marshal(message.Data)
	if err != nil {
		return fmt.Errorf("encode push data: %w", err)
	}
	body := truncateBody(message.Body)
	payload := map[string]any{"message": map[string]any{
		"token":        deviceToken,
		"notification": map[string]string{"title": message.Title, "body": body},
		// expo-notifications reads the text from "title" and "message", and the data from "body".
		"data": map[string]string{"title": message.Title, "message": body, "body": string(dataJSON)},
		"android": map[string]any{
			"priority":     "HIGH",
			"notification": map[string]string{"channel_id": androidChannelID, "tag": message.CollapseID},
		},
	}}
	header := http.Header{"Authorization": {"Bearer " + token.AccessToken}}
	reply, err := postJSON(ctx, s.client, s.endpoint, header, payload)
	if err != nil {
		return fmt.Errorf("post to FCM: %w", err)
	}
	return parseFCMResponse(reply)
}

func (s *fcmSender) getAccessToken(ctx context.Context) (*oauth2.Token, error) {
	if err := s.tokenLock.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer s.tokenLock.Release(1)
	return s.tokenSource.Token()
}

func parseFCMResponse(reply response) error {
	if reply.statusCode == http.StatusOK {
		return nil
	}
	var failure struct {
		Error struct {
			Status  string `json:"status"`
			Details []struct {
				ErrorCode string `json:"errorCode"`
			} `json:"details"`
		} `json:"error"`
	}
	if err := json.Unmarshal(reply.body, &failure); err != nil {
		failure.Error.Status = "unparsable response"
	}
	// A wrong project id is also a 404, and must not delete every device token.
	for _, detail := range failure.Error.Details {
		if reply.statusCode == http.StatusNotFound && detail.ErrorCode == "UNREGISTERED" {
			return ErrUnregistered
		}
	}
	return classifyFailure("FCM", reply.statusCode, failure.Error.Status)
}
