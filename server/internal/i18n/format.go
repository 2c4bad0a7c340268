package i18n

import (
	"regexp"
	"strings"
	"time"
)

// initialISoundPattern matches the words before which the Spanish conjunction "y" becomes "e":
// "Ana e Isabel" and "Ana e Hilda", but "Ana y Hiara".
var initialISoundPattern = regexp.MustCompile(`(?i)^([ií]|h[ií]([^aeouáéóú]|$))`)

// FormatList joins items as language does in a sentence: "Ana, Leo and Mia".
func FormatList(language string, items []string) string {
	if len(items) < 2 {
		return strings.Join(items, "")
	}
	lastIndex := len(items) - 1
	messageID := "format.list"
	if initialISoundPattern.MatchString(items[lastIndex]) {
		messageID = "format.listBeforeISound"
	}
	return Translate(language, messageID, map[string]any{
		"LeadingItems": strings.Join(items[:lastIndex], ", "),
		"LastItem":     items[lastIndex],
	})
}

// FormatTime returns the time of day of localTime, in its own location: "3:05 PM" or "15:05".
func FormatTime(language string, localTime time.Time) string {
	return localTime.Format(Translate(language, "format.timeLayout", nil))
}
