package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"

	"hometime/server/internal/model"
)

const codeCancellationTimeout = 2 * time.Second

var codePattern = regexp.MustCompile(`^[0-9]{6}$`)

// SendCode stores a new code for phone, which is in E.164 form, and texts it in language.
// A code that the gateway does not accept is cancelled, so it counts against no limit.
func (a *Authenticator) SendCode(ctx context.Context, phone, clientIP, language string, now time.Time) error {
	digits, err := generateCode()
	if err != nil {
		return err
	}
	code := model.SignInCode{ID: uuid.New(), Phone: phone, ClientIP: clientIP, Hash: a.hashCode(phone, digits)}
	if err := a.store.CreateSignInCode(ctx, code, a.codesPerIPPerHour, now); err != nil {
		return err
	}
	sendErr := a.smsSender.SendSignInCode(ctx, phone, language, digits)
	if sendErr == nil {
		return nil
	}

	// The send may have used up the deadline of ctx.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), codeCancellationTimeout)
	defer cancel()
	cancelErr := a.store.CancelSignInCode(ctx, code, a.codesPerIPPerHour, now)
	return errors.Join(&model.Error{Code: model.ErrorCodeUnavailable, Detail: "sms"}, sendErr, cancelErr)
}

// SignIn exchanges a code for a token in role. Delegate is set only for model.RoleDelegate, and
// language becomes that of a new account.
func (a *Authenticator) SignIn(
	ctx context.Context, role model.Role, request model.SignInRequest, language string, now time.Time,
) (model.DelegateSession, error) {
	phone, err := ParsePhone("phone", request.Phone)
	if err != nil {
		return model.DelegateSession{}, err
	}
	digits, err := parseCode(request.Code)
	if err != nil {
		return model.DelegateSession{}, err
	}
	attempt := model.SignInAttempt{Role: role, Phone: phone, CodeHash: a.hashCode(phone, digits), Language: language}
	result, err := a.store.SignIn(ctx, attempt, now)
	if err != nil {
		return model.DelegateSession{}, err
	}
	token, err := a.IssueToken(result.SessionID, now)
	return model.DelegateSession{Token: token, Delegate: result.Delegate}, err
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// parseCode removes the spaces and hyphens with which people group digits.
func parseCode(text string) (string, error) {
	isSeparator := func(character rune) bool { return character == '-' || model.IsInvisible(character) }
	digits := strings.Join(strings.FieldsFunc(text, isSeparator), "")
	if !codePattern.MatchString(digits) {
		return "", model.NewFieldError("code", "code")
	}
	return digits, nil
}

// hashCode is keyed, because a plain hash of six digits can be reversed from a database dump.
func (a *Authenticator) hashCode(phone, digits string) []byte {
	mac := hmac.New(sha256.New, a.secret)
	mac.Write([]byte("sign-in-code|" + phone + "|" + digits))
	return mac.Sum(nil)
}
