package model_test

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
)

const (
	qrPassID     = "0194f6a2-7c1e-7b3a-9d42-5e8f0a1b2c3d"
	qrDelegateID = "c56a4180-65aa-42ec-a945-5fd21dec0538"
	validQRText  = `{"p":"` + qrPassID + `","d":"` + qrDelegateID + `","w":59992920,"h":"0123456789abcdef"}`
)

var malformedQRTexts = map[string]string{
	"empty":              "",
	"a URL":              "https://example.com/menu",
	"JSON null":          "null",
	"an array":           "[" + validQRText + "]",
	"truncated":          validQRText[:60],
	"trailing text":      validQRText + "x",
	"no pass id":         strings.Replace(validQRText, `"p"`, `"x"`, 1),
	"no delegate id":     strings.Replace(validQRText, `"d"`, `"x"`, 1),
	"no window":          strings.Replace(validQRText, `"w"`, `"x"`, 1),
	"malformed pass id":  strings.Replace(validQRText, qrPassID, "42", 1),
	"window as text":     strings.Replace(validQRText, "59992920", `"59992920"`, 1),
	"fractional window":  strings.Replace(validQRText, "59992920", "1.5", 1),
	"negative window":    strings.Replace(validQRText, "59992920", "-1", 1),
	"overflowing window": strings.Replace(validQRText, "59992920", "9223372036854775808", 1),
	"short signature":    strings.Replace(validQRText, "0123456789abcdef", "01", 1),
	"NUL in signature":   strings.Replace(validQRText, "0123456789abcdef", `0123456789abcde\u0000`, 1),
}

func TestParseQRPayloadReadsEveryField(t *testing.T) {
	actual, err := model.ParseQRPayload(validQRText)

	require.NoError(t, err)
	assert.Equal(t, model.QRPayload{
		PassID:      uuid.MustParse(qrPassID),
		DelegateID:  uuid.MustParse(qrDelegateID),
		WindowIndex: 59992920,
		Signature:   "0123456789abcdef",
	}, actual)
}

func TestParseQRPayloadRefusesMalformedText(t *testing.T) {
	for name, text := range malformedQRTexts {
		_, err := model.ParseQRPayload(text)
		assert.Equal(t, model.ErrorCodeInvalidQR, model.GetErrorCode(err), name)
	}
}

func TestWindowIndexChangesEvery30Seconds(t *testing.T) {
	assert.EqualValues(t, 2, model.ComputeWindowIndex(time.UnixMilli(60_000)))
	assert.EqualValues(t, 2, model.ComputeWindowIndex(time.UnixMilli(89_999)))
	assert.EqualValues(t, 3, model.ComputeWindowIndex(time.UnixMilli(90_000)))
}

// Any text is either refused as invalidQr, or gives a payload that survives encoding again.
func FuzzParseQRPayload(f *testing.F) {
	f.Add(validQRText)
	for _, text := range malformedQRTexts {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		payload, err := model.ParseQRPayload(text)
		if err != nil {
			require.Equal(t, model.ErrorCodeInvalidQR, model.GetErrorCode(err))
			return
		}
		require.Len(t, payload.Signature, 16)
		encoded, err := json.Marshal(payload)
		require.NoError(t, err)
		reparsed, err := model.ParseQRPayload(string(encoded))
		require.NoError(t, err)
		require.Equal(t, payload, reparsed)
	})
}
