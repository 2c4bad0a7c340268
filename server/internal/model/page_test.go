package model_test

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hometime/server/internal/model"
	"hometime/server/internal/propertytest"
)

func TestCursorSurvivesEncoding(t *testing.T) {
	latestTime := time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)
	propertytest.Check(t, func(t *rapid.T) {
		expected := model.Cursor{
			At: time.UnixMicro(rapid.Int64Range(time.Time{}.UnixMicro(), latestTime.UnixMicro()).Draw(t, "at")).UTC(),
			ID: rapid.Make[uuid.UUID]().Draw(t, "id"),
		}

		actual, err := model.ParseCursor(expected.Encode())

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}

func TestParseCursorRefusesTextOrReturnsARepresentableTime(t *testing.T) {
	encodedBytes := rapid.Map(rapid.SliceOfN(rapid.Byte(), 23, 25), base64.RawURLEncoding.EncodeToString)
	propertytest.Check(t, func(t *rapid.T) {
		cursor, err := model.ParseCursor(rapid.OneOf(rapid.String(), encodedBytes).Draw(t, "text"))
		if err != nil {
			require.Equal(t, model.NewFieldError("cursor", "value"), err)
			return
		}
		_, err = cursor.At.MarshalText()
		require.NoError(t, err)
	})
}
