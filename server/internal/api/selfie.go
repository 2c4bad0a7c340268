package api

import (
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"hometime/server/internal/model"
)

const (
	maxSelfieByteCount       = 10 << 20
	maxFormOverheadByteCount = 64 << 10
	// maxFormMemory offsets the 10 MB that package multipart adds for parts that are not files. Those
	// parts get maxFormOverheadByteCount of memory, and files are buffered on disk.
	maxFormMemory = maxFormOverheadByteCount - 10<<20

	// uploadTimeout replaces the server's read timeout, which is too short for a weak mobile signal.
	uploadTimeout = 2 * time.Minute
	// uploadResponseTimeout adds the wait for a decoder.
	uploadResponseTimeout = uploadTimeout + time.Minute
)

func (h *handlers) uploadSelfie(c *gin.Context) {
	respondJSON(http.StatusOK, h.replaceSelfie)(c)
}

func (h *handlers) replaceSelfie(c *gin.Context) (model.Delegate, error) {
	if err := parseSelfieForm(c); err != nil {
		return model.Delegate{}, err
	}
	defer removeFormFiles(c)
	upload, err := openSelfieFile(c)
	if err != nil {
		return model.Delegate{}, err
	}
	defer upload.Close()

	delegate, err := h.Selfies.Replace(c.Request.Context(), h.Store, getSession(c), upload, getRequestTime(c))
	if err != nil && model.GetErrorCode(err) == "" {
		err = fmt.Errorf("%w: %w", &model.Error{Code: model.ErrorCodeUnavailable, Detail: "selfie"}, err)
	}
	return delegate, err
}

func parseSelfieForm(c *gin.Context) error {
	const maxBodyByteCount = maxSelfieByteCount + maxFormOverheadByteCount
	if c.ContentType() != gin.MIMEMultipartPOSTForm {
		return model.NewFieldError("selfie", "required")
	}
	if c.Request.ContentLength > maxBodyByteCount {
		return newSelfieTooLargeError()
	}
	controller := http.NewResponseController(c.Writer)
	err := errors.Join(
		controller.SetReadDeadline(time.Now().Add(uploadTimeout)),
		controller.SetWriteDeadline(time.Now().Add(uploadResponseTimeout)))
	if err != nil {
		return err
	}

	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyByteCount)
	err = c.Request.ParseMultipartForm(maxFormMemory)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		// Otherwise net/http reads more of the body before it responds.
		c.Header("Connection", "close")
		return newSelfieTooLargeError()
	}
	// A PathError comes from the temporary file, and is a server failure.
	if _, isPathError := errors.AsType[*fs.PathError](err); err != nil && !isPathError {
		return model.NewFieldError("selfie", "value")
	}
	return err
}

// removeFormFiles is needed because net/http cleans up only its own copy of the request.
func removeFormFiles(c *gin.Context) {
	if err := c.Request.MultipartForm.RemoveAll(); err != nil {
		slog.ErrorContext(c.Request.Context(), "removing temporary upload files failed", "error", err)
	}
}

func openSelfieFile(c *gin.Context) (multipart.File, error) {
	header, err := c.FormFile("selfie")
	if err != nil {
		return nil, model.NewFieldError("selfie", "required")
	}
	if header.Size > maxSelfieByteCount {
		return nil, newSelfieTooLargeError()
	}
	return header.Open()
}

func newSelfieTooLargeError() error {
	return &model.Error{Code: model.ErrorCodePayloadTooLarge, Detail: "selfie"}
}

func (h *handlers) getSelfie(c *gin.Context) {
	selfieID := getResourceID(c)
	if err := h.Store.AuthorizeSelfieAccess(c.Request.Context(), getSession(c), selfieID, getRequestTime(c)); err != nil {
		abortWithError(c, err)
		return
	}
	content, err := h.Selfies.Read(selfieID)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Data(http.StatusOK, "image/jpeg", content)
}
