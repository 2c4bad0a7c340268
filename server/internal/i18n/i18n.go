// Package i18n translates the text that users read: error messages, SMS, pushes and the
// invitation page.
package i18n

import (
	"embed"
	"fmt"
	"io/fs"
	"log/slog"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	textlanguage "golang.org/x/text/language"
)

//go:embed locales/*.json
var localeFiles embed.FS

var (
	bundle  = mustLoadBundle()
	matcher = textlanguage.NewMatcher(bundle.LanguageTags())
)

// mustLoadBundle reads every locales/<topic>.<language>.json. English is the default language.
func mustLoadBundle() *goi18n.Bundle {
	loadedBundle := goi18n.NewBundle(textlanguage.English)
	paths, err := fs.Glob(localeFiles, "locales/*.json")
	if err != nil {
		panic(fmt.Errorf("list locale files: %w", err))
	}
	for _, path := range paths {
		if _, err := loadedBundle.LoadMessageFileFS(localeFiles, path); err != nil {
			panic(fmt.Errorf("load %s: %w", path, err))
		}
	}
	return loadedBundle
}

// MatchLanguage returns the supported language, such as "es", that best fits the value of an
// Accept-Language header. An empty, malformed or unsupported value gives "en".
func MatchLanguage(acceptLanguage string) string {
	_, index := textlanguage.MatchStrings(matcher, acceptLanguage)
	return bundle.LanguageTags()[index].String()
}

// Translate renders the template messageID in language. An integer in data["Count"] selects the
// plural form. An unknown messageID is logged and returned unchanged.
func Translate(language, messageID string, data map[string]any) string {
	text, err := goi18n.NewLocalizer(bundle, language).Localize(&goi18n.LocalizeConfig{
		MessageID:    messageID,
		TemplateData: data,
		PluralCount:  data["Count"],
	})
	if text == "" {
		slog.Error("translation failed", "language", language, "messageId", messageID, "error", err)
		return messageID
	}
	return text
}
