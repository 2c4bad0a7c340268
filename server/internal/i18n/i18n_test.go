package i18n

import (
	"io/fs"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// readPlaceholders maps each message id of a locale file to its sorted template placeholders.
func readPlaceholders(t *testing.T, path string) map[string][]string {
	t.Helper()
	content, err := localeFiles.ReadFile(path)
	require.NoError(t, err)
	file, err := goi18n.ParseMessageFileBytes(content, path, nil)
	require.NoError(t, err)
	placeholderPattern := regexp.MustCompile(`{{\.\w+}}`)
	placeholdersByID := map[string][]string{}
	for _, message := range file.Messages {
		placeholdersByID[message.ID] = slices.Sorted(slices.Values(placeholderPattern.FindAllString(message.Other, -1)))
	}
	return placeholdersByID
}

func TestSpanishHasTheSameMessagesAndPlaceholdersAsEnglish(t *testing.T) {
	englishPaths, err := fs.Glob(localeFiles, "locales/*.en.json")
	require.NoError(t, err)
	require.NotEmpty(t, englishPaths)

	for _, englishPath := range englishPaths {
		spanishPath := strings.Replace(englishPath, ".en.", ".es.", 1)
		assert.Equal(t, readPlaceholders(t, englishPath), readPlaceholders(t, spanishPath), spanishPath)
	}
}

func TestMatchLanguage(t *testing.T) {
	for acceptLanguage, expected := range map[string]string{
		"":                        "en",
		"en-GB":                   "en",
		"es":                      "es",
		"es-MX,en;q=0.5":          "es",
		"es;q=0.2,en;q=0.9":       "en",
		"fr-FR,es;q=0.8,en;q=0.1": "es",
		"ja":                      "en",
		";;;q=\x00":               "en",
	} {
		assert.Equal(t, expected, MatchLanguage(acceptLanguage), "Accept-Language: %q", acceptLanguage)
	}
}

func TestTranslateInsertsValuesAsText(t *testing.T) {
	name := `<b>O'Neil</b> {{.URL}}`

	actual := Translate("en", "push.invitationCreated.body", map[string]any{"IssuerName": name})

	assert.Equal(t, name+" sent you a pickup pass. Tap to review it.", actual)
}

func TestTranslateUsesEnglishForUnsupportedLanguage(t *testing.T) {
	assert.Equal(t, "Pass revoked", Translate("ja", "push.passRevoked.title", nil))
}

func TestTranslateReturnsUnknownMessageID(t *testing.T) {
	assert.Equal(t, "unknown.id", Translate("es", "unknown.id", nil))
}

func TestFormatList(t *testing.T) {
	for _, testCase := range []struct {
		language string
		items    []string
		expected string
	}{
		{"en", nil, ""},
		{"en", []string{"Ana"}, "Ana"},
		{"en", []string{"Ana", "Isabel"}, "Ana and Isabel"},
		{"en", []string{"Ana", "Leo", "Mia"}, "Ana, Leo and Mia"},
		{"es", []string{"Ana", "Leo", "Mia"}, "Ana, Leo y Mia"},
		{"es", []string{"Ana", "Isabel"}, "Ana e Isabel"},
		{"es", []string{"Ana", "Hilda"}, "Ana e Hilda"},
		{"es", []string{"Ana", "Hiara"}, "Ana y Hiara"},
	} {
		assert.Equal(t, testCase.expected, FormatList(testCase.language, testCase.items))
	}
}

func TestFormatTime(t *testing.T) {
	localTime := time.Date(2027, time.January, 12, 15, 5, 0, 0, time.FixedZone("PST", -8*60*60))

	assert.Equal(t, "3:05 PM", FormatTime("en", localTime))
	assert.Equal(t, "15:05", FormatTime("es", localTime))
}
