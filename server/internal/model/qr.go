package model

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"regexp"
	"strconv"
	"time"

	"github.com/google/uuid"
)

const (
	qrWindowSeconds         = 30
	qrSignatureByteCount    = 8
	rotationSecretByteCount = 32
)

var qrSignaturePattern = regexp.MustCompile(`^[0-9a-f]{16}$`)

// QRPayload is the JSON object that a pass's QR holds.
type QRPayload struct {
	PassID      uuid.UUID `json:"p"`
	DelegateID  uuid.UUID `json:"d"`
	WindowIndex int64     `json:"w"`
	Signature   string    `json:"h"`
}

// ParseQRPayload decodes the text of a QR. It checks the form, not the signature.
func ParseQRPayload(text string) (QRPayload, error) {
	payload := QRPayload{WindowIndex: -1} // A missing "w" stays negative.
	err := json.Unmarshal([]byte(text), &payload)
	if err != nil || payload.PassID == uuid.Nil || payload.DelegateID == uuid.Nil ||
		payload.WindowIndex < 0 || !qrSignaturePattern.MatchString(payload.Signature) {
		return QRPayload{}, NewError(ErrorCodeInvalidQR)
	}
	return payload, nil
}

// GenerateRotationSecret returns a new random HMAC key for a pass.
func GenerateRotationSecret() []byte {
	return generateRandomBytes(rotationSecretByteCount)
}

// ComputeWindowIndex returns the number of the 30-second window that contains instant.
func ComputeWindowIndex(instant time.Time) int64 {
	return instant.Unix() / qrWindowSeconds
}

// ComputeQRSignature returns the first 16 hex characters of HMAC-SHA256 over "<passID>|<windowIndex>".
func ComputeQRSignature(secret []byte, passID uuid.UUID, windowIndex int64) string {
	mac := hmac.New(sha256.New, secret)
	mac.Write([]byte(passID.String() + "|" + strconv.FormatInt(windowIndex, 10)))
	return hex.EncodeToString(mac.Sum(nil)[:qrSignatureByteCount])
}

// isSignedWith is false for an empty secret, with which anyone could sign.
func (p QRPayload) isSignedWith(secret []byte) bool {
	return len(secret) > 0 &&
		hmac.Equal([]byte(p.Signature), []byte(ComputeQRSignature(secret, p.PassID, p.WindowIndex)))
}

// isFresh accepts the window of now and one window on either side.
func (p QRPayload) isFresh(now time.Time) bool {
	currentIndex := ComputeWindowIndex(now)
	return currentIndex-1 <= p.WindowIndex && p.WindowIndex <= currentIndex+1
}
