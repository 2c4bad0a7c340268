package api_test

import (
	"fmt"
	"regexp"
	"strings"
	"testing"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

// routeCase is a valid request to one route, with ids that the scenario's participants own.
type routeCase struct {
	// route is "<method> <path>" as openapi.yaml writes it.
	route string
	// roles lists the roles that may call the route, separated by spaces.
	roles     string
	parameter any
	body      any
	// outsiderCode refuses the same request from the same role at another school. When it is empty,
	// the outsider succeeds on their own data.
	outsiderCode model.ErrorCode
}

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

func (c routeCase) send(t *testing.T, client *servertest.Client) *servertest.Response {
	t.Helper()
	method, path, _ := strings.Cut(c.route, " ")
	if c.route == "PUT /me/selfie" {
		return client.PutSelfie(t, servertest.EncodeJPEG(t, 16, 16))
	}
	return client.Send(t, method, pathParameterPattern.ReplaceAllLiteralString(path, fmt.Sprint(c.parameter)), c.body)
}

// selectClient returns the participant in the first role that may call the route.
func (c routeCase) selectClient(participants *servertest.Participants) *servertest.Client {
	return mapClientsByRole(participants)[strings.Fields(c.roles)[0]]
}

func mapClientsByRole(participants *servertest.Participants) map[string]*servertest.Client {
	return map[string]*servertest.Client{
		"public":   {URL: participants.Admin.URL},
		"delegate": participants.Delegate.Client,
		"parent":   participants.Parent.Client,
		"gate":     participants.Gate.Client,
		"admin":    participants.Admin.Client,
	}
}

func listPublicRouteCases() []routeCase {
	signIn := model.SignInRequest{Phone: testPhone, Code: "123456"}
	return []routeCase{
		{"POST /auth/code", "public", nil, model.SignInCodeRequest{Phone: testPhone}, ""},
		{"POST /auth/verify", "public", nil, signIn, ""},
		{"POST /parent/auth/verify", "public", nil, signIn, ""},
		{"POST /staff/auth/verify", "public", nil, signIn, ""},
		{"GET /events", "public", nil, nil, ""},
		{"GET /invite/{token}", "public", nil, nil, ""},
		{"GET /.well-known/apple-app-site-association", "public", nil, nil, ""},
		{"GET /.well-known/assetlinks.json", "public", nil, nil, ""},
		{"GET /healthz", "public", nil, nil, ""},
		{"GET /readyz", "public", nil, nil, ""},
	}
}

// createRouteCases returns a case for every route that needs a token. Their owners can send them in
// this order, because the requests that delete data come last.
func createRouteCases(t *testing.T, s *servertest.Scenario) []routeCase {
	t.Helper()
	const everyRole, staff = "admin gate parent delegate", "gate admin"
	const notFound, wrongNumber = model.ErrorCodeNotFound, model.ErrorCodeWrongNumber
	pickup := s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeRed).ID)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	scan := s.ScanPass(t, pass.ID)
	selfieID := strings.TrimPrefix(*scan.Delegate.SelfieURL, "/selfies/")
	createToken := func() string { return s.IssuePass(t, model.PassTypeBlue, sendBySMS).Invitation.Token }
	child := model.ChildRequest{FirstName: "Ravi", LastInitial: "S", ClassLabel: "2C"}
	member := model.StaffMemberRequest{Name: "Lee", Phone: servertest.GeneratePhone(), Role: model.StaffRoleGate}
	school := object{
		"name": "Oak", "timezone": "America/Denver", "regularHoursStart": "08:00", "regularHoursEnd": "15:00",
		"schoolDays": []int{1}, "closedDates": []string{"2027-01-18"}, "address": "1 Oak St", "phone": testPhone,
		"rotationIntervalDays": 30,
	}

	return []routeCase{
		{"POST /auth/refresh", everyRole, nil, nil, ""},
		{"GET /selfies/{id}", "delegate parent " + staff, selfieID, nil, notFound},
		{"GET /me", "delegate", nil, nil, ""},
		{"PUT /me", "delegate", nil, object{"biometricLock": true, "displayName": "Rosa", "language": "es"}, ""},
		{"PUT /me/selfie", "delegate", nil, nil, ""},
		{"PUT /me/device", "delegate", nil, model.DeviceRegistration{Platform: model.PlatformIOS, Token: "ab12"}, ""},
		{"GET /passes", "delegate", nil, nil, ""},
		{"GET /passes/{id}", "delegate", pass.ID, nil, notFound},
		{"GET /passes/{id}/secret", "delegate", pass.ID, nil, notFound},
		{"GET /invitations", "delegate", nil, nil, ""},
		{"GET /invitations/{token}", "delegate", createToken(), nil, wrongNumber},
		{"POST /invitations/{token}/accept", "delegate", createToken(), nil, wrongNumber},
		{"POST /invitations/{token}/decline", "delegate", createToken(), nil, wrongNumber},
		{"GET /pickups", "delegate", nil, nil, ""},
		{"GET /parent/families", "parent", nil, nil, ""},
		{"GET /parent/passes", "parent", nil, nil, ""},
		{"POST /parent/passes", "parent", nil, s.NewPassRequest(model.PassTypeBlue), notFound},
		{"GET /parent/pickups", "parent", nil, nil, ""},
		{"GET /staff/me", staff, nil, nil, ""},
		{"GET /staff/scans", staff, nil, nil, ""},
		{"POST /staff/scans", staff, nil, object{"qrPayload": s.Delegate.BuildQR(t, pass.ID)}, model.ErrorCodeWrongSchool},
		{"GET /staff/pickups", staff, nil, nil, ""},
		{"POST /staff/pickups", staff, nil, object{"scanId": scan.ID, "identityCheck": "passed"}, notFound},
		{"PUT /staff/pickups/{id}/review", staff, pickup.ID, object{"reviewState": "escalated"}, notFound},
		{"GET /staff/school", "admin", nil, nil, ""},
		{"PATCH /staff/school", "admin", nil, school, ""},
		{"GET /staff/members", "admin", nil, nil, ""},
		{"POST /staff/members", "admin", nil, member, ""},
		{"GET /staff/families", "admin", nil, nil, ""},
		{"POST /staff/families", "admin", nil, servertest.NewFamilyRequest(), ""},
		{"POST /staff/families/{id}/children", "admin", s.Family.ID, child, notFound},
		{"PATCH /staff/families/{id}", "admin", s.Family.ID, object{"parentDisplayName": "Shahs", "parents": s.Family.Parents}, notFound},
		{"PATCH /staff/children/{id}", "admin", s.Family.Children[0].ID, child, notFound},
		{"POST /staff/rotations", "admin", nil, object{"passId": pass.ID}, notFound},

		{"POST /parent/passes/{id}/revoke", "parent", pass.ID, nil, notFound},
		{"DELETE /passes/{id}", "delegate", pass.ID, nil, notFound},
		{"DELETE /staff/children/{id}", "admin", s.Family.Children[0].ID, nil, notFound},
		{"DELETE /staff/families/{id}", "admin", s.Family.ID, nil, notFound},
		{"DELETE /staff/members/{id}", "admin", s.Gate.ID, nil, notFound},
		{"DELETE /me", "delegate", nil, nil, ""},
		{"DELETE /auth/session", everyRole, nil, nil, ""},
	}
}
