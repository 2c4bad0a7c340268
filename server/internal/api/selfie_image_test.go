package api_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

// roundTripSelfie uploads content and returns the file that the server then serves.
func roundTripSelfie(t *testing.T, content []byte) (file []byte, decoded image.Image) {
	t.Helper()
	delegate := servertest.StartServer(t).SignInDelegate(t, servertest.GeneratePhone())
	account := servertest.Decode[model.Delegate](t, delegate.PutSelfie(t, content), http.StatusOK)
	response := delegate.Get(t, *account.SelfieURL)
	response.RequireStatus(t, http.StatusOK)
	decoded, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return response.Body, decoded
}

func getLuminance(source image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y
}

// encodePNGHeader returns a PNG that declares width by height pixels and holds the data of one.
func encodePNGHeader(t *testing.T, width, height uint32) []byte {
	t.Helper()
	content := servertest.EncodeImage(t, image.NewGray(image.Rect(0, 0, 1, 1)), imaging.PNG)
	binary.BigEndian.PutUint32(content[16:], width)
	binary.BigEndian.PutUint32(content[20:], height)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

func TestSelfieIsScaledToAtMost1024Pixels(t *testing.T) {
	t.Parallel()

	_, actual := roundTripSelfie(t, servertest.EncodeJPEG(t, 200, 2048))

	assert.Equal(t, image.Pt(100, 1024), actual.Bounds().Size())
}

func TestSelfieIsUprightAndHasNoMetadata(t *testing.T) {
	t.Parallel()
	blackLeftHalf := imaging.Paste(imaging.New(64, 32, color.White), imaging.New(32, 32, color.Black), image.Point{})
	content := servertest.EncodeImage(t, blackLeftHalf, imaging.JPEG)
	// An APP1 segment whose only tag is Orientation 6: rotate by 90 degrees clockwise.
	exifSegment := "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

	file, actual := roundTripSelfie(t, slices.Insert(content, 2, []byte(exifSegment)...))

	assert.Equal(t, image.Pt(32, 64), actual.Bounds().Size())
	assert.InDelta(t, 0, getLuminance(actual, 16, 8), 2)
	assert.InDelta(t, 255, getLuminance(actual, 16, 56), 2)
	assert.NotContains(t, string(file), "Exif")
}

func TestSelfieTransparencyBecomesWhite(t *testing.T) {
	t.Parallel()

	_, actual := roundTripSelfie(t, servertest.EncodeImage(t, imaging.New(16, 16, color.Transparent), imaging.PNG))

	assert.InDelta(t, 255, getLuminance(actual, 8, 8), 2)
}

func TestSelfieInvalidImageChangesNothing(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	delegate := server.CreateDelegate(t)
	expected := servertest.Fetch[model.Delegate](t, delegate.Client, "/me")
	square, validJPEG := imaging.New(16, 16, color.Black), servertest.EncodeJPEG(t, 256, 256)

	for name, content := range map[string][]byte{
		"empty":          {},
		"text":           []byte("<svg/>"),
		"GIF":            servertest.EncodeImage(t, square, imaging.GIF),
		"TIFF":           servertest.EncodeImage(t, square, imaging.TIFF),
		"truncated JPEG": validJPEG[:len(validJPEG)-200],
	} {
		t.Log(name)
		delegate.PutSelfie(t, content).RequireError(t, http.StatusUnprocessableEntity, model.ErrorCodeInvalidImage)
	}

	assert.Equal(t, expected, servertest.Fetch[model.Delegate](t, delegate.Client, "/me"))
	assert.Len(t, listSelfieFiles(t, server), 1)
}

// An upload that reaches a decoder counts against the daily limit, so the absence of a count shows
// that these were refused from their headers.
func TestSelfieDimensionsAreCheckedBeforeDecoding(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	delegate := server.SignInDelegate(t, servertest.GeneratePhone())

	for _, content := range [][]byte{encodePNGHeader(t, 5000, 5001), encodePNGHeader(t, 25_000_000, 1)} {
		delegate.PutSelfie(t, content).RequireError(t, http.StatusUnprocessableEntity, model.ErrorCodeInvalidImage)
	}

	assert.Empty(t, servertest.QueryColumn[int](t, server.Config.DatabaseURL,
		`SELECT hit_count FROM rate_limits WHERE subject = $1`, delegate.ID.String()))
}
