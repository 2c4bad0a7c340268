package model

import (
	"strings"
	"unicode"
)

// IsInvisible reports whether character is white space, or a format character such as the
// direction marks that pasted contacts carry.
func IsInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}

// TrimText removes the invisible characters at both ends of text.
func TrimText(text string) string {
	return strings.TrimFunc(text, IsInvisible)
}

// TrimInitial removes the period that people type after an initial, because clients add their own.
func TrimInitial(initial string) string {
	return strings.TrimRightFunc(initial, func(character rune) bool { return character == '.' || IsInvisible(character) })
}
