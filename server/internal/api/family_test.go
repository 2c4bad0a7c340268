package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func listRoster(t *testing.T, admin *servertest.Staff) []model.Family {
	t.Helper()
	return servertest.Fetch[model.FamilyList](t, admin.Client, "/staff/families").Families
}

func listParentFamilies(t *testing.T, parent *servertest.Parent) []model.ParentFamily {
	t.Helper()
	return servertest.Fetch[model.ParentFamilyList](t, parent.Client, "/parent/families").Families
}

func TestFamilyIsRegisteredWithCleanNamesAndNumbers(t *testing.T) {
	admin := startParallelServer(t).CreateSchool(t)

	response := admin.Post(t, "/staff/families", model.FamilyRequest{
		ParentDisplayName: " 王家 ",
		Parents:           []model.Parent{{Name: "Wáng Fāng\t", Phone: "+1 (415) 555-0123"}},
		Children:          []model.ChildRequest{{FirstName: " ليلى", LastInitial: "W ", ClassLabel: ""}},
	})

	actual := servertest.Decode[model.Family](t, response, http.StatusCreated)
	assert.Equal(t, model.Family{
		ID: actual.ID, ParentDisplayName: "王家",
		Parents:  []model.Parent{{Name: "Wáng Fāng", Phone: testPhone}},
		Children: []model.Child{{ID: actual.Children[0].ID, FirstName: "ليلى", LastInitial: "W"}},
	}, actual)
	assert.Equal(t, []model.Family{actual}, listRoster(t, admin))
}

func TestEveryWriteRemovesThePeriodAfterALastInitial(t *testing.T) {
	admin := startParallelServer(t).CreateSchool(t)
	request := servertest.NewFamilyRequest()
	request.Children[0].LastInitial = "T."

	family := servertest.Decode[model.Family](t, admin.Post(t, "/staff/families", request), http.StatusCreated)
	admin.Patch(t, "/staff/children/"+family.Children[1].ID.String(), object{"lastInitial": "G. L. "})
	admin.Post(t, "/staff/families/"+family.ID.String()+"/children", model.ChildRequest{FirstName: "Ravi", LastInitial: "Ñ ."})

	var actual []string
	for _, child := range listRoster(t, admin)[0].Children {
		actual = append(actual, child.LastInitial)
	}
	assert.Equal(t, []string{"T", "G. L", "S", "Ñ"}, actual)
}

func TestFamilyCannotListOneNumberTwice(t *testing.T) {
	admin := startParallelServer(t).CreateSchool(t)
	request := servertest.NewFamilyRequest()
	request.Parents = []model.Parent{{Name: "Priya", Phone: testPhone}, {Name: "Arjun", Phone: "+1 415 555 0123"}}

	requireInvalidField(t, admin.Post(t, "/staff/families", request), "parents.1.phone")

	assert.Empty(t, listRoster(t, admin))
}

func TestParentSeesTheirFamiliesAtEverySchool(t *testing.T) {
	s := startParallelScenario(t)
	otherSchool := s.CreateParticipants(t)
	replaceParents(t, otherSchool.Admin, otherSchool.Family, s.Family.Parents...)

	families := listParentFamilies(t, s.Parent)

	require.Len(t, families, 2)
	for index, expected := range []*servertest.Participants{s.Participants, otherSchool} {
		assert.Equal(t, expected.Admin.SchoolID, families[index].School.ID)
		assert.Equal(t, expected.Family.Children, families[index].Children)
	}
}

func TestRemovingAParentEndsTheirAccessAndRevokesOnlyTheirPasses(t *testing.T) {
	s := startParallelScenario(t)
	keptPass := s.CreateActivePass(t, model.PassTypeBlue)
	remainingParent := s.Parent
	s.Parent = addSecondParent(t, s)
	activePass, pendingPass := s.CreateActivePass(t, model.PassTypeBlue), s.IssuePass(t, model.PassTypeBlue).Pass
	s.CompletePickup(t, activePass.ID)

	replaceParents(t, s.Admin, s.Family, s.Family.Parents[0])

	assertRevoked(t, remainingParent.GetPass(t, activePass.ID).Pass, model.RevocationReasonSchool)
	assertRevoked(t, remainingParent.GetPass(t, pendingPass.ID).Pass, model.RevocationReasonSchool)
	assert.Equal(t, model.PassStateActive, remainingParent.GetPass(t, keptPass.ID).State)
	assert.Empty(t, listParentFamilies(t, s.Parent))
	assert.Empty(t, listPickups(t, s.Parent.Client, "/parent/pickups"))
	requireNotFound(t, s.Parent.Post(t, "/parent/passes", s.NewPassRequest(model.PassTypeBlue)))
	requireNotFound(t, s.Parent.Post(t, "/parent/passes/"+keptPass.ID.String()+"/revoke", nil))
}

func TestRemovingAFamilyRevokesItsPassesAndKeepsItsPickups(t *testing.T) {
	s := startParallelScenario(t)
	pickup := s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue).ID)

	s.Admin.Delete(t, "/staff/families/"+s.Family.ID.String()).RequireStatus(t, http.StatusNoContent)

	assertRevoked(t, s.Delegate.GetPass(t, pickup.PassID).Pass, model.RevocationReasonSchool)
	assert.Contains(t, s.ListNotifications(t), model.NewPassRevokedPush(s.Delegate.ID, pickup.PassID))
	assert.Equal(t, []model.Pickup{pickup}, listPickups(t, s.Gate.Client, "/staff/pickups"))
	assert.Empty(t, listRoster(t, s.Admin))
	requireNotFound(t, s.Parent.Post(t, "/parent/passes", s.NewPassRequest(model.PassTypeBlue)))
}

func TestAddedChildCanBeOnAPass(t *testing.T) {
	s := startParallelScenario(t)

	response := s.Admin.Post(t, "/staff/families/"+s.Family.ID.String()+"/children", model.ChildRequest{FirstName: "Ravi"})

	child := servertest.Decode[model.Child](t, response, http.StatusCreated)
	assert.Equal(t, []model.Child{{ID: child.ID, FirstName: "Ravi"}}, s.CreateActivePass(t, model.PassTypeBlue, setChildren(child)).Children)
}

func TestRemovingAChildRevokesOnlyThePassesThatListThem(t *testing.T) {
	s := startParallelScenario(t)
	groupPickup := s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeIndigo).ID)
	siblingPass := s.CreateActivePass(t, model.PassTypeBlue, setChildren(s.Family.Children[1]))
	path := "/staff/children/" + s.Family.Children[0].ID.String()

	s.Admin.Delete(t, path).RequireStatus(t, http.StatusNoContent)

	group := s.Delegate.GetPass(t, groupPickup.PassID)
	assertRevoked(t, group.Pass, model.RevocationReasonSchool)
	assert.Equal(t, &groupPickup, group.LatestPickup)
	assert.Equal(t, siblingPass, s.Delegate.GetPass(t, siblingPass.ID).Pass)
	assert.Equal(t, s.Family.Children[1:], listParentFamilies(t, s.Parent)[0].Children)
	requireNotFound(t, s.Parent.Post(t, "/parent/passes", s.NewPassRequest(model.PassTypeBlue)))
	requireNotFound(t, s.Admin.Patch(t, path, object{"firstName": "Mia"}))
}

func TestRenamingChangesPassesButNotEarlierPickups(t *testing.T) {
	s := startParallelScenario(t)
	pickup := s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue).ID)
	expectedChild := s.Family.Children[0]
	expectedChild.FirstName = "Mia"

	s.Admin.Patch(t, "/staff/children/"+expectedChild.ID.String(), object{"firstName": "Mia"}).RequireStatus(t, http.StatusOK)
	s.Admin.Patch(t, "/staff/families/"+s.Family.ID.String(), object{"parentDisplayName": "The Shahs"}).RequireStatus(t, http.StatusOK)
	updateSchool(t, s, object{"name": "Oak Elementary", "timezone": "America/Denver"})

	detail := s.Delegate.GetPass(t, pickup.PassID)
	assert.Equal(t, model.PassStateActive, detail.Pass.State)
	assert.Equal(t, []model.Child{expectedChild}, detail.Pass.Children)
	assert.Equal(t, "The Shahs", detail.Pass.Family.ParentDisplayName)
	assert.Equal(t, &pickup, detail.LatestPickup)
}
