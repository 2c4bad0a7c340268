package servertest

import (
	"bytes"
	"errors"
	"image"
	"image/color"
	"mime/multipart"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
)

// EncodeImage returns source as a file in format.
func EncodeImage(t testing.TB, source image.Image, format imaging.Format) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, source, format))
	return encoded.Bytes()
}

// EncodeJPEG returns a single-colour JPEG of width by height pixels.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	return EncodeImage(t, imaging.New(width, height, color.NRGBA{R: 220, G: 160, B: 120, A: 255}), imaging.JPEG)
}

// BuildSelfieForm returns the multipart body of PUT /me/selfie for content.
func BuildSelfieForm(t testing.TB, content []byte) (body []byte, contentType string) {
	t.Helper()
	body, contentType, err := EncodeSelfieForm(content)
	require.NoError(t, err)
	return body, contentType
}

// EncodeSelfieForm is BuildSelfieForm outside a test.
func EncodeSelfieForm(content []byte) (body []byte, contentType string, err error) {
	var form bytes.Buffer
	writer := multipart.NewWriter(&form)
	part, err := writer.CreateFormFile("selfie", "selfie.jpg")
	if err != nil {
		return nil, "", err
	}
	_, err = part.Write(content)
	err = errors.Join(err, writer.Close())
	return form.Bytes(), writer.FormDataContentType(), err
}

// PutSelfie uploads content as the selfie.
func (c *Client) PutSelfie(t testing.TB, content []byte) *Response {
	t.Helper()
	form, contentType := BuildSelfieForm(t, content)
	return c.WithHeader("Content-Type", contentType).Put(t, "/me/selfie", form)
}
