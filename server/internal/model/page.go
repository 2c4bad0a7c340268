package model

import (
	"encoding/base64"
	"encoding/binary"
	"time"

	"github.com/google/uuid"
)

const cursorTimeByteCount = 8

// Page selects at most Limit items that follow Cursor. Cursor is nil for the first page.
type Page struct {
	Limit  int
	Cursor *Cursor
}

// Cursor is the sort key of the last item of a page. Lists that sort by id alone leave At zero.
type Cursor struct {
	At time.Time
	ID uuid.UUID
}

// Encode returns the opaque text that clients send back.
func (c Cursor) Encode() string {
	timeBytes := binary.BigEndian.AppendUint64(nil, uint64(c.At.UnixMicro()))
	return base64.RawURLEncoding.EncodeToString(append(timeBytes, c.ID[:]...))
}

// ParseCursor is the inverse of Cursor.Encode.
func ParseCursor(text string) (Cursor, error) {
	decoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || len(decoded) != cursorTimeByteCount+len(uuid.Nil) {
		return Cursor{}, NewFieldError("cursor", "value")
	}
	at := time.UnixMicro(int64(binary.BigEndian.Uint64(decoded))).UTC()
	if !isStorableTime(at) {
		return Cursor{}, NewFieldError("cursor", "value")
	}
	return Cursor{At: at, ID: uuid.UUID(decoded[cursorTimeByteCount:])}, nil
}

// isStorableTime reports whether both PostgreSQL and RFC 3339 can represent instant in UTC.
func isStorableTime(instant time.Time) bool {
	year := instant.UTC().Year()
	return 1 <= year && year <= 9999
}
