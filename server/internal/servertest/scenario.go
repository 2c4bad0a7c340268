package servertest

import (
	"testing"

	"github.com/google/uuid"

	"hometime/server/internal/config"
	"hometime/server/internal/model"
)

// Participants is one school with a signed-in user of each role.
type Participants struct {
	Admin    *Staff
	Gate     *Staff
	Family   model.Family
	Parent   *Parent
	Delegate *Delegate
}

// Scenario is a Server and its Participants.
type Scenario struct {
	*Server
	*Participants
}

// StartScenario starts a server and creates its participants.
func StartScenario(t testing.TB, options ...func(*config.Config)) *Scenario {
	t.Helper()
	server := StartServer(t, options...)
	return &Scenario{Server: server, Participants: server.CreateParticipants(t)}
}

// CreateParticipants creates a school, its staff, a family and a delegate who holds no pass yet.
func (e *Endpoint) CreateParticipants(t testing.TB) *Participants {
	t.Helper()
	admin := e.CreateSchool(t)
	family, parent := e.CreateFamily(t, admin)
	return &Participants{
		Admin:    admin,
		Gate:     e.CreateStaff(t, admin, model.StaffRoleGate),
		Family:   family,
		Parent:   parent,
		Delegate: e.CreateDelegate(t),
	}
}

// PassOption adjusts the request for a pass.
type PassOption func(*model.PassRequest)

// NewPassRequest returns a request for the delegate, sent as a link. It lists the first child, or
// every child for an indigo pass.
func (p *Participants) NewPassRequest(passType model.PassType, options ...PassOption) model.PassRequest {
	request := model.PassRequest{
		Type:          passType,
		ChildIDs:      model.Pass{Children: p.Family.Children}.ListChildIDs(),
		DelegatePhone: p.Delegate.Phone,
		DelegateName:  "Rosa Alvarez",
		SentVia:       model.SentViaLink,
	}
	if passType != model.PassTypeIndigo {
		request.ChildIDs = request.ChildIDs[:1]
	}
	for _, applyOption := range options {
		applyOption(&request)
	}
	return request
}

// IssuePass has the parent issue NewPassRequest.
func (p *Participants) IssuePass(t testing.TB, passType model.PassType, options ...PassOption) model.IssuedPass {
	t.Helper()
	return p.Parent.IssuePass(t, p.NewPassRequest(passType, options...))
}

// CreateActivePass issues a pass and has the delegate accept it.
func (p *Participants) CreateActivePass(t testing.TB, passType model.PassType, options ...PassOption) model.Pass {
	t.Helper()
	return p.Delegate.AcceptInvitation(t, p.IssuePass(t, passType, options...).Invitation.Token)
}

// ScanPass has the gate staff scan the delegate's current QR.
func (p *Participants) ScanPass(t testing.TB, passID uuid.UUID) model.Scan {
	t.Helper()
	return p.Gate.ScanQR(t, p.Delegate.BuildQR(t, passID))
}

// CompletePickup scans a pass and releases its children.
func (p *Participants) CompletePickup(t testing.TB, passID uuid.UUID) model.Pickup {
	t.Helper()
	return p.Gate.RecordPickup(t, p.ScanPass(t, passID).ID, model.IdentityCheckPassed)
}
