package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestRegisteredStaffMemberIsListedAndCanSignIn(t *testing.T) {
	s := startParallelServer(t)
	admin := s.CreateSchool(t)

	response := admin.Post(t, "/staff/members", object{"name": " Sam Okafor ", "phone": "+1 415 555 0123", "role": "gate"})

	member := servertest.Decode[model.StaffMember](t, response, http.StatusCreated)
	assert.Equal(t, model.StaffMember{ID: member.ID, Name: "Sam Okafor", Phone: testPhone, Role: model.StaffRoleGate}, member)
	assert.Contains(t, servertest.Fetch[model.StaffMemberList](t, admin.Client, "/staff/members").Members, member)
	profile := servertest.Fetch[model.StaffProfile](t, s.SignInStaff(t, testPhone).Client, "/staff/me")
	assert.Equal(t, member, profile.Member)
	assert.Equal(t, admin.SchoolID, profile.School.ID)
}

func TestNumberIsStaffAtOneSchool(t *testing.T) {
	s := startParallelScenario(t)
	request := model.StaffMemberRequest{Name: "Sam Okafor", Phone: s.Gate.Phone, Role: model.StaffRoleAdmin}

	for _, admin := range []*servertest.Staff{s.Admin, s.CreateSchool(t)} {
		admin.Post(t, "/staff/members", request).RequireError(t, http.StatusConflict, model.ErrorCodePhoneInUse)
	}
}

func TestRemovingAStaffMemberEndsTheirSessionAndKeepsTheirPickups(t *testing.T) {
	s := startParallelScenario(t)
	pickup := s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue).ID)

	s.Admin.Delete(t, "/staff/members/"+s.Gate.ID.String()).RequireStatus(t, http.StatusNoContent)

	requireUnauthorized(t, s.Gate.Get(t, "/staff/scans"))
	assert.Equal(t, []model.Pickup{pickup}, listPickups(t, s.Admin.Client, "/staff/pickups"))
}

func TestSchoolKeepsItsLastAdministrator(t *testing.T) {
	s := startParallelScenario(t)
	path := "/staff/members/" + s.Admin.ID.String()

	s.Admin.Delete(t, path).RequireError(t, http.StatusConflict, model.ErrorCodeLastAdministrator)

	s.CreateStaff(t, s.Admin, model.StaffRoleAdmin)
	s.Admin.Delete(t, path).RequireStatus(t, http.StatusNoContent)
}
