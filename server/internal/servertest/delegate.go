package servertest

import (
	"encoding/hex"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
)

// Delegate is a signed-in delegate.
type Delegate struct {
	*Client
	ID  uuid.UUID
	now func() time.Time
}

// UploadSelfie sets or retakes the selfie.
func (d *Delegate) UploadSelfie(t testing.TB) model.Delegate {
	t.Helper()
	return Decode[model.Delegate](t, d.PutSelfie(t, EncodeJPEG(t, 16, 16)), http.StatusOK)
}

// AcceptInvitation accepts an invitation and returns the active pass.
func (d *Delegate) AcceptInvitation(t testing.TB, token string) model.Pass {
	t.Helper()
	return Decode[model.Pass](t, d.Post(t, "/invitations/"+token+"/accept", nil), http.StatusOK)
}

// GetPass returns a pass of the wallet with its latest pickup.
func (d *Delegate) GetPass(t testing.TB, passID uuid.UUID) model.PassDetail {
	t.Helper()
	return Fetch[model.PassDetail](t, d.Client, "/passes/"+passID.String())
}

// BuildQR fetches the secret of a pass and returns the text of its current QR.
func (d *Delegate) BuildQR(t testing.TB, passID uuid.UUID) string {
	t.Helper()
	secret, err := hex.DecodeString(Fetch[model.PassSecret](t, d.Client, "/passes/"+passID.String()+"/secret").Secret)
	require.NoError(t, err)
	windowIndex := model.ComputeWindowIndex(d.now())
	return string(EncodeJSON(t, model.QRPayload{
		PassID:      passID,
		DelegateID:  d.ID,
		WindowIndex: windowIndex,
		Signature:   model.ComputeQRSignature(secret, passID, windowIndex),
	}))
}
