package model

import (
	"errors"
	"time"
)

// Error is a refusal that the client can act on. Every other error is a server failure.
type Error struct {
	Code ErrorCode
	// Detail selects the message "error.<Code>.<Detail>" in place of "error.<Code>".
	Detail string
	// Field is the path of the refused property or parameter.
	Field string
	// Limit is the bound that the value of Field exceeded.
	Limit int
	// IsForbidden marks the passRevoked of an invitation, which denies access. At the gate the same
	// code is a verdict on a QR, and has another HTTP status.
	IsForbidden bool

	TriesLeft  *int
	RetryAfter time.Duration
	Pickup     *Pickup
}

// NewError returns a refusal with the default message of code.
func NewError(code ErrorCode) error {
	return &Error{Code: code}
}

// NewFieldError returns an invalidRequest refusal that names field.
func NewFieldError(field, detail string) error {
	return &Error{Code: ErrorCodeInvalidRequest, Field: field, Detail: detail}
}

// GetErrorCode returns the code of the refusal that err wraps, or "" when there is none.
func GetErrorCode(err error) ErrorCode {
	if refusal, ok := errors.AsType[*Error](err); ok {
		return refusal.Code
	}
	return ""
}

// MessageID identifies the text for the user.
func (e *Error) MessageID() string {
	if e.Detail == "" {
		return "error." + string(e.Code)
	}
	return "error." + string(e.Code) + "." + e.Detail
}

func (e *Error) Error() string {
	if e.Field == "" {
		return e.MessageID()
	}
	return e.MessageID() + " at field " + e.Field
}
