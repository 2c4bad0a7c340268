package api_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestIssuedPassIsPendingAndHasASevenDayLink(t *testing.T) {
	s := startParallelScenario(t)

	actual := s.IssuePass(t, model.PassTypeBlue)

	assert.Equal(t, model.Pass{
		ID: actual.Pass.ID, Type: model.PassTypeBlue, State: model.PassStatePending,
		ValidFrom: s.Now(), UpdatedAt: s.Now(), RotationEpoch: 1,
		DelegateName: "Rosa Alvarez", IssuerName: "Priya Shah", IsSelfieUnverified: true,
		Family:   model.PassFamily{ID: s.Family.ID, ParentDisplayName: "Shah family"},
		Children: s.Family.Children[:1],
		School: model.School{
			ID: s.Admin.SchoolID, Name: "Maple Elementary", Timezone: "America/Chicago",
			RegularHoursStart: "07:30", RegularHoursEnd: "16:00", SchoolDays: []int{1, 2, 3, 4, 5}, ClosedDates: []string{},
		},
	}, actual.Pass)
	assert.Equal(t, "https://hometime.example.com/invite/"+actual.Invitation.Token, actual.Invitation.URL)
	assert.Equal(t, s.Now().Add(7*24*time.Hour), actual.Invitation.ExpiresAt)
	assert.Empty(t, s.ListNotifications(t))
}

func TestImpossiblePassIsRefusedAndNotStored(t *testing.T) {
	s := startParallelScenario(t)
	otherFamily, _ := s.CreateFamily(t, s.Admin)
	secondOwnFamily, _ := s.CreateFamily(t, s.Admin)
	replaceParents(t, s.Admin, secondOwnFamily, s.Family.Parents...)
	maya, leo := s.Family.Children[0], s.Family.Children[1]

	for name, request := range map[string]model.PassRequest{
		"blue without a child":      s.NewPassRequest(model.PassTypeBlue, setChildren()),
		"blue with two children":    s.NewPassRequest(model.PassTypeBlue, setChildren(maya, leo)),
		"red with two children":     s.NewPassRequest(model.PassTypeRed, setChildren(maya, leo)),
		"orange with two children":  s.NewPassRequest(model.PassTypeOrange, setChildren(maya, leo)),
		"indigo with one child":     s.NewPassRequest(model.PassTypeIndigo, setChildren(maya)),
		"indigo with a child twice": s.NewPassRequest(model.PassTypeIndigo, setChildren(maya, maya)),
		"two of the own families":   s.NewPassRequest(model.PassTypeIndigo, setChildren(maya, secondOwnFamily.Children[0])),
		"another family's child":    s.NewPassRequest(model.PassTypeIndigo, setChildren(maya, otherFamily.Children[0])),
		"ends at its start":         s.NewPassRequest(model.PassTypeBlue, setStartAfter(time.Hour), setEndAfter(time.Hour)),
		"lasts one nanosecond":      s.NewPassRequest(model.PassTypeBlue, setStartAfter(time.Hour), setEndAfter(time.Hour+1)),
		"has already ended":         s.NewPassRequest(model.PassTypeBlue, setStartAfter(-time.Hour), setEndAfter(0)),
	} {
		t.Run(name, func(t *testing.T) {
			s.Parent.Post(t, "/parent/passes", request).RequireError(t, http.StatusUnprocessableEntity, model.ErrorCodeInvalidPass)
		})
	}
	assert.Empty(t, servertest.Fetch[model.ParentPassList](t, s.Parent.Client, "/parent/passes").Passes)
}

func TestIndigoPassListsAtMostTenChildrenInTheRequestedOrder(t *testing.T) {
	s := startParallelScenario(t)
	request := servertest.NewFamilyRequest()
	request.Parents, request.Children = s.Family.Parents, slices.Repeat(request.Children[:1], 11)
	children := servertest.Decode[model.Family](t, s.Admin.Post(t, "/staff/families", request), http.StatusCreated).Children
	slices.Reverse(children)

	assert.Equal(t, children[:10], s.IssuePass(t, model.PassTypeIndigo, setChildren(children[:10]...)).Pass.Children)
	s.Parent.Post(t, "/parent/passes", s.NewPassRequest(model.PassTypeIndigo, setChildren(children...))).
		RequireError(t, http.StatusUnprocessableEntity, model.ErrorCodeInvalidPass)
}

func TestPassKeepsTheCleanedNameAndNumber(t *testing.T) {
	s := startParallelScenario(t)

	issued := s.IssuePass(t, model.PassTypeBlue, func(request *model.PassRequest) {
		request.DelegateName, request.DelegatePhone = "  Abuela Inés\n", "+1 (415) 555-0123"
	})

	pass := s.Parent.GetPass(t, issued.Pass.ID)
	assert.Equal(t, "Abuela Inés", pass.DelegateName)
	assert.Equal(t, new(testPhone), pass.DelegatePhone)
}

func TestSMSInvitationToANewNumberUsesTheParentLanguage(t *testing.T) {
	s := startParallelScenario(t)
	s.Parent.Client = s.Parent.WithHeader("Accept-Language", "es")

	issued := s.IssuePass(t, model.PassTypeBlue, sendBySMS, func(request *model.PassRequest) { request.DelegatePhone = testPhone })

	expected := model.NewInvitationSMS(testPhone, "es", "Priya Shah", issued.Invitation.Token)
	assert.Equal(t, []model.Notification{expected}, s.ListNotifications(t))
}

func TestSMSInvitationToAnAccountUsesItsLanguageAndAddsAPush(t *testing.T) {
	s := startParallelScenario(t)
	s.Delegate.Put(t, "/me", object{"language": "es"}).RequireStatus(t, http.StatusOK)

	token := s.IssuePass(t, model.PassTypeBlue, sendBySMS).Invitation.Token

	assert.ElementsMatch(t, []model.Notification{
		model.NewInvitationSMS(s.Delegate.Phone, "es", "Priya Shah", token),
		model.NewInvitationPush(s.Delegate.ID, "Priya Shah", token),
	}, s.ListNotifications(t))
}

func TestFamilyIssues100InvitationsADay(t *testing.T) {
	s := startParallelScenario(t)
	secondParent := addSecondParent(t, s)
	request := s.NewPassRequest(model.PassTypeBlue)
	for range 100 {
		s.Parent.IssuePass(t, request)
	}

	requireRateLimited(t, secondParent.Post(t, "/parent/passes", request), 24*time.Hour)

	s.Clock.Advance(24 * time.Hour)
	secondParent.Post(t, "/parent/passes", request).RequireStatus(t, http.StatusCreated)
}
