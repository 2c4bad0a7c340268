package auth_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hometime/server/internal/auth"
	"hometime/server/internal/model"
	"hometime/server/internal/propertytest"
)

func TestParsePhoneNormalizesTypedAndPastedNumbers(t *testing.T) {
	for text, expected := range map[string]string{
		"+1 (415) 555-0123":                    "+14155550123",
		" +1.415.555.0123\n":                   "+14155550123",
		"\u202a+1\u00a0415\u20115550123\u202c": "+14155550123",
		"tel:+1-415-555-0123":                  "+14155550123",
		"＋１４１５５５５０１２３":                         "+14155550123",
		"(+34) 612 34 56 78":                   "+34612345678",
		"+44 (0)20 7946 0958":                  "+442079460958",
	} {
		actual, err := auth.ParsePhone("phone", text)
		require.NoError(t, err, text)
		assert.Equal(t, expected, actual)
	}
}

func TestParsePhoneAsksForAMissingCountryCode(t *testing.T) {
	for _, text := range []string{"", "(415) 555-0123", "0014155550123"} {
		_, err := auth.ParsePhone("delegatePhone", text)
		assert.Equal(t, &model.Error{Code: model.ErrorCodeInvalidPhone, Field: "delegatePhone", Detail: "countryCode"}, err, text)
	}
}

func TestParsePhoneRefusesInvalidNumbers(t *testing.T) {
	for _, text := range []string{
		"+", "+1415", "+1 555 555 0123", "+999 415 555 0123", "+1 415 555 CALL", "+1 415 555 0123 x4",
		"+1 415 555 0123#4", "+1415\x005550123", "+" + strings.Repeat("1", 60_000),
	} {
		_, err := auth.ParsePhone("phone", text)
		assert.Equal(t, &model.Error{Code: model.ErrorCodeInvalidPhone, Field: "phone"}, err, "%.30q", text)
	}
}

func TestParsePhoneIgnoresSeparatorsBetweenAnyDigits(t *testing.T) {
	phones := rapid.StringMatching(`\+(1415[2-9][0-9]{6}|346[0-8][0-9]{7}|4420794[0-9]{5})`)
	separators := rapid.SampledFrom([]string{"", " ", "-", ".", "(", ")", "\n", "\u00a0", "\u200e", "\u2011"})
	propertytest.Check(t, func(t *rapid.T) {
		expected := phones.Draw(t, "phone")
		var text strings.Builder
		for _, character := range expected {
			text.WriteString(string(character) + separators.Draw(t, "separator"))
		}

		actual, err := auth.ParsePhone("phone", text.String())

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}

func TestParsePhoneRefusesTextOrReturnsAStableE164Number(t *testing.T) {
	texts := rapid.OneOf(rapid.String(), rapid.StringMatching(`\+(1|34|44|49|52)[0-9 #;,()-]{8,13}`))
	propertytest.Check(t, func(t *rapid.T) {
		phone, err := auth.ParsePhone("phone", texts.Draw(t, "text"))
		if err != nil {
			require.Equal(t, model.ErrorCodeInvalidPhone, model.GetErrorCode(err))
			return
		}
		require.Regexp(t, `^\+[1-9][0-9]+$`, phone)
		reparsed, err := auth.ParsePhone("phone", phone)
		require.NoError(t, err)
		require.Equal(t, phone, reparsed)
	})
}
