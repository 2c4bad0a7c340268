package model

import (
	"time"

	"github.com/google/uuid"
)

// Limits of a sign-in code.
const (
	SignInCodeLifetime = 10 * time.Minute
	SignInCodeTryCount = 5
)

// Role is the kind of user that a session belongs to.
type Role string

// The roles. One phone number can hold a session in each.
const (
	RoleDelegate Role = "delegate"
	RoleParent   Role = "parent"
	RoleStaff    Role = "staff"
)

// Session identifies the caller of a request. A parent is identified by Phone alone.
type Session struct {
	ID    uuid.UUID
	Role  Role
	Phone string

	// DelegateID is set for RoleDelegate.
	DelegateID uuid.UUID

	// StaffID, SchoolID and StaffRole are set for RoleStaff.
	StaffID   uuid.UUID
	SchoolID  uuid.UUID
	StaffRole StaffRole
}

// SignInCode is a code that is about to be sent to Phone at the request of ClientIP.
type SignInCode struct {
	ID       uuid.UUID
	Phone    string
	ClientIP string
	Hash     []byte
}

// SignInAttempt is one try of a code. Language is that of a delegate account that it creates.
type SignInAttempt struct {
	Role     Role
	Phone    string
	CodeHash []byte
	Language string
}

// SignInResult is a new session. Delegate is set for RoleDelegate.
type SignInResult struct {
	SessionID uuid.UUID
	Delegate  Delegate
}
