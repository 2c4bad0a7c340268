package servertest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"hometime/server/internal/model"
)

// Staff is a signed-in staff member.
type Staff struct {
	*Client
	ID       uuid.UUID
	SchoolID uuid.UUID
}

// PostScan submits the text of a QR.
func (s *Staff) PostScan(t testing.TB, qrText string) *Response {
	t.Helper()
	return s.Post(t, "/staff/scans", model.ScanRequest{QRPayload: qrText})
}

// ScanQR is PostScan for a QR that must be accepted.
func (s *Staff) ScanQR(t testing.TB, qrText string) model.Scan {
	t.Helper()
	return Decode[model.Scan](t, s.PostScan(t, qrText), http.StatusCreated)
}

// PostPickup submits the identity check of a scan.
func (s *Staff) PostPickup(t testing.TB, scanID uuid.UUID, identityCheck model.IdentityCheck) *Response {
	t.Helper()
	return s.Post(t, "/staff/pickups", model.PickupRequest{ScanID: scanID, IdentityCheck: identityCheck})
}

// RecordPickup is PostPickup for an identity check that must be recorded.
func (s *Staff) RecordPickup(t testing.TB, scanID uuid.UUID, identityCheck model.IdentityCheck) model.Pickup {
	t.Helper()
	return Decode[model.Pickup](t, s.PostPickup(t, scanID, identityCheck), http.StatusCreated)
}
