package auth

import (
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"hometime/server/internal/model"
)

// ParsePhone returns the E.164 form of a number that was typed or pasted with its country code.
// Otherwise it returns an invalidPhone refusal that names field.
func ParsePhone(field, text string) (string, error) {
	text = strings.TrimPrefix(strings.Join(strings.FieldsFunc(text, model.IsInvisible), ""), "tel:")
	if !strings.ContainsAny(text, "+＋") {
		return "", &model.Error{Code: model.ErrorCodeInvalidPhone, Field: field, Detail: "countryCode"}
	}
	number, err := phonenumbers.Parse(text, phonenumbers.UNKNOWN_REGION)
	// The library maps letters to keypad digits and splits off extensions. Either would turn a typing
	// mistake into somebody else's number.
	if err != nil || !phonenumbers.IsValidNumber(number) ||
		strings.ContainsFunc(text, unicode.IsLetter) || number.GetExtension() != "" {
		return "", &model.Error{Code: model.ErrorCodeInvalidPhone, Field: field}
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}
