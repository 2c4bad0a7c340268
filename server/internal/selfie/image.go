package selfie

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"io"
	"time"

	"github.com/disintegration/imaging"

	"hometime/server/internal/model"
)

const (
	maxPixelCount = 25_000_000
	// maxSourceDimension bounds the per-row and per-column buffers of a very elongated image.
	maxSourceDimension = 25_000
	maxStoredDimension = 1024
	jpegQuality        = 85

	// Running decoders share maxPixelCount, so memory holds one largest image or several smaller ones.
	maxDecoderCount     = 2
	decoderQueueTimeout = 20 * time.Second
)

// readPixelCount checks the format and the dimensions from the header alone, and rewinds upload.
func readPixelCount(upload io.ReadSeeker) (int64, error) {
	header, format, err := image.DecodeConfig(upload)
	// Package imaging also registers GIF, BMP and TIFF.
	if err != nil || (format != "jpeg" && format != "png") {
		return 0, model.NewError(model.ErrorCodeInvalidImage)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount == 0 || pixelCount > maxPixelCount || max(header.Width, header.Height) > maxSourceDimension {
		return 0, model.NewError(model.ErrorCodeInvalidImage)
	}
	_, err = upload.Seek(0, io.SeekStart)
	return pixelCount, err
}

// normalizeImage waits for a decoder, and returns upload as an upright JPEG without metadata.
func (s *Storage) normalizeImage(ctx context.Context, upload io.Reader, pixelCount int64) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, decoderQueueTimeout)
	defer cancel()
	weight := max(pixelCount, maxPixelCount/maxDecoderCount)
	if err := s.pixelBudget.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait for a selfie decoder: %w", err)
	}
	defer s.pixelBudget.Release(weight)

	decoded, err := imaging.Decode(upload, imaging.AutoOrientation(true))
	if err != nil {
		return nil, model.NewError(model.ErrorCodeInvalidImage)
	}
	resized := imaging.Fit(decoded, maxStoredDimension, maxStoredDimension, imaging.Linear)

	var encoded bytes.Buffer
	err = imaging.Encode(&encoded, removeTransparency(resized), imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	return encoded.Bytes(), err
}

// removeTransparency draws source on white. JPEG has no alpha channel, and transparent pixels would
// become black.
func removeTransparency(source *image.NRGBA) image.Image {
	if source.Opaque() {
		return source
	}
	background := imaging.New(source.Rect.Dx(), source.Rect.Dy(), color.White)
	return imaging.Overlay(background, source, image.Point{}, 1)
}
