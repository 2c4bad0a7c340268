package servertest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
)

// Parent is a signed-in parent.
type Parent struct {
	*Client
}

// IssuePass issues a pending pass.
func (p *Parent) IssuePass(t testing.TB, request model.PassRequest) model.IssuedPass {
	t.Helper()
	return Decode[model.IssuedPass](t, p.Post(t, "/parent/passes", request), http.StatusCreated)
}

// RevokePass revokes a pass.
func (p *Parent) RevokePass(t testing.TB, passID uuid.UUID) model.Pass {
	t.Helper()
	return Decode[model.Pass](t, p.Post(t, "/parent/passes/"+passID.String()+"/revoke", nil), http.StatusOK)
}

// GetPass returns a pass from the parent's list.
func (p *Parent) GetPass(t testing.TB, passID uuid.UUID) model.ParentPass {
	t.Helper()
	for _, pass := range Fetch[model.ParentPassList](t, p.Client, "/parent/passes").Passes {
		if pass.ID == passID {
			return pass
		}
	}
	require.FailNow(t, "the parent's list lacks pass "+passID.String())
	return model.ParentPass{}
}
