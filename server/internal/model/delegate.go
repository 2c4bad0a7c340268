package model

import "github.com/google/uuid"

// BuildSelfieURL returns the server-relative path of a selfie, or nil when selfieID is nil.
func BuildSelfieURL(selfieID *uuid.UUID) *string {
	if selfieID == nil {
		return nil
	}
	return new("/selfies/" + selfieID.String())
}
