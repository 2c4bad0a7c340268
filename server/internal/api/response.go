package api

import (
	"context"
	"errors"
	"log/slog"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/bytedance/sonic"
	"github.com/gin-gonic/gin"

	"hometime/server/internal/i18n"
	"hometime/server/internal/model"
)

// statusesByCode lists every error code whose status is not 422.
var statusesByCode = map[model.ErrorCode]int{
	model.ErrorCodeInvalidRequest:      http.StatusBadRequest,
	model.ErrorCodeUnauthorized:        http.StatusUnauthorized,
	model.ErrorCodeWrongCode:           http.StatusUnauthorized,
	model.ErrorCodeCodeExpired:         http.StatusUnauthorized,
	model.ErrorCodeForbidden:           http.StatusForbidden,
	model.ErrorCodeSelfieRequired:      http.StatusForbidden,
	model.ErrorCodeWrongNumber:         http.StatusForbidden,
	model.ErrorCodeNotFound:            http.StatusNotFound,
	model.ErrorCodePassNotActive:       http.StatusConflict,
	model.ErrorCodeAlreadyAccepted:     http.StatusConflict,
	model.ErrorCodeInvitationDeclined:  http.StatusConflict,
	model.ErrorCodeScanAlreadyRecorded: http.StatusConflict,
	model.ErrorCodePhoneInUse:          http.StatusConflict,
	model.ErrorCodeLastAdministrator:   http.StatusConflict,
	model.ErrorCodeInvitationExpired:   http.StatusGone,
	model.ErrorCodePayloadTooLarge:     http.StatusRequestEntityTooLarge,
	model.ErrorCodeRateLimited:         http.StatusTooManyRequests,
	model.ErrorCodeInternalError:       http.StatusInternalServerError,
	model.ErrorCodeUnavailable:         http.StatusServiceUnavailable,
}

// writeJSON is c.JSON with a faster encoder, which Gin itself selects only through a build tag.
func writeJSON(c *gin.Context, status int, body any) {
	content, err := sonic.ConfigStd.Marshal(body)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Data(status, "application/json; charset=utf-8", content)
}

// respondJSON adapts a handler that returns the body of a response with status.
func respondJSON[Body any](status int, handle func(*gin.Context) (Body, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		if body, err := handle(c); err != nil {
			abortWithError(c, err)
		} else {
			writeJSON(c, status, body)
		}
	}
}

// respondPage adapts a handler that returns one page of a list.
func respondPage[List any](handle func(*gin.Context, model.Page) (List, error)) gin.HandlerFunc {
	return respondJSON(http.StatusOK, func(c *gin.Context) (list List, err error) {
		page, err := parsePage(c)
		if err != nil {
			return list, err
		}
		return handle(c, page)
	})
}

// respondNoContent adapts a handler whose success is a 204.
func respondNoContent(handle func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handle(c); err != nil {
			abortWithError(c, err)
		} else {
			c.Status(http.StatusNoContent)
		}
	}
}

// abortWithError responds with the refusal that err wraps. Any other error comes from a dependency:
// it is logged, and the client gets a 503 without its text.
func abortWithError(c *gin.Context, err error) {
	refusal, isRefusal := errors.AsType[*model.Error](err)
	if !isRefusal {
		refusal = &model.Error{Code: model.ErrorCodeUnavailable}
	}
	// A cancelled context means that the client disconnected.
	if refusal.Code == model.ErrorCodeUnavailable && !errors.Is(err, context.Canceled) {
		slog.ErrorContext(c.Request.Context(), "request failed", "route", c.FullPath(), "error", err)
	}
	if refusal.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	c.AbortWithStatusJSON(getErrorStatus(refusal), buildErrorResponse(refusal, getLanguage(c)))
}

func getErrorStatus(refusal *model.Error) int {
	if refusal.IsForbidden {
		return http.StatusForbidden
	}
	if status, ok := statusesByCode[refusal.Code]; ok {
		return status
	}
	return http.StatusUnprocessableEntity
}

func buildErrorResponse(refusal *model.Error, language string) model.ErrorResponse {
	messageData := map[string]any{"Field": refusal.Field, "Limit": refusal.Limit}
	response := model.ErrorResponse{
		Code:      refusal.Code,
		Message:   i18n.Translate(language, refusal.MessageID(), messageData),
		TriesLeft: refusal.TriesLeft,
		Pickup:    refusal.Pickup,
	}
	if refusal.Field != "" {
		response.Field = &refusal.Field
	}
	if refusal.Code == model.ErrorCodeWrongNumber {
		response.WrongNumber = new(true)
	}
	return response
}

// respondToPanic replaces Gin's own log entry, which would hold the path and so an invitation token.
func respondToPanic(c *gin.Context, panicValue any) {
	slog.ErrorContext(c.Request.Context(), "handler panicked",
		"route", c.FullPath(), "panic", panicValue, "stack", string(debug.Stack()))
	abortWithError(c, model.NewError(model.ErrorCodeInternalError))
}
