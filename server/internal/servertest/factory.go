package servertest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/store"
)

// Endpoint is a running API, in this process or another, and what the factories need to use it.
type Endpoint struct {
	URL   string
	Store *store.Store
	SMS   *SMTPSink
	Now   func() time.Time
}

// NewClient returns a client without a token.
func (e *Endpoint) NewClient() *Client {
	return &Client{URL: e.URL}
}

// RequestCode has a sign-in code sent to phone, and reads it from the SMS.
func (e *Endpoint) RequestCode(t testing.TB, phone string) string {
	t.Helper()
	e.NewClient().Post(t, "/auth/code", model.SignInCodeRequest{Phone: phone}).RequireStatus(t, http.StatusNoContent)
	return e.SMS.ReadSignInCode(t, phone)
}

func (e *Endpoint) signIn(t testing.TB, path, phone string) (*Client, model.Delegate) {
	t.Helper()
	request := model.SignInRequest{Phone: phone, Code: e.RequestCode(t, phone)}
	session := Decode[model.DelegateSession](t, e.NewClient().Post(t, path, request), http.StatusOK)
	return &Client{URL: e.URL, Phone: phone, Token: session.Token}, session.Delegate
}

// SignInDelegate signs phone in as a delegate. A new account has no selfie.
func (e *Endpoint) SignInDelegate(t testing.TB, phone string) *Delegate {
	t.Helper()
	client, account := e.signIn(t, "/auth/verify", phone)
	return &Delegate{Client: client, ID: account.ID, now: e.Now}
}

// SignInParent signs in a number that a school has registered as a parent.
func (e *Endpoint) SignInParent(t testing.TB, phone string) *Parent {
	t.Helper()
	client, _ := e.signIn(t, "/parent/auth/verify", phone)
	return &Parent{client}
}

// SignInStaff signs in a number that a school has registered as staff.
func (e *Endpoint) SignInStaff(t testing.TB, phone string) *Staff {
	t.Helper()
	client, _ := e.signIn(t, "/staff/auth/verify", phone)
	profile := Fetch[model.StaffProfile](t, client, "/staff/me")
	return &Staff{Client: client, ID: profile.Member.ID, SchoolID: profile.School.ID}
}

// CreateDelegate returns a new delegate who has a selfie.
func (e *Endpoint) CreateDelegate(t testing.TB) *Delegate {
	t.Helper()
	delegate := e.SignInDelegate(t, GeneratePhone())
	delegate.UploadSelfie(t)
	return delegate
}

// CreateSchool creates a school and returns its administrator.
func (e *Endpoint) CreateSchool(t testing.TB) *Staff {
	t.Helper()
	phone := GeneratePhone()
	school := model.School{Name: "Maple Elementary", Timezone: SchoolTimezone, RegularHoursStart: "07:30", RegularHoursEnd: "16:00"}
	_, err := e.Store.CreateSchool(t.Context(), school, "Dana Whitfield", phone, e.Now())
	require.NoError(t, err)
	return e.SignInStaff(t, phone)
}

// CreateStaff registers a staff member at the school of admin.
func (e *Endpoint) CreateStaff(t testing.TB, admin *Staff, role model.StaffRole) *Staff {
	t.Helper()
	request := model.StaffMemberRequest{Name: "Sam Okafor", Phone: GeneratePhone(), Role: role}
	admin.Post(t, "/staff/members", request).RequireStatus(t, http.StatusCreated)
	return e.SignInStaff(t, request.Phone)
}

// NewFamilyRequest returns a family with one parent, Priya Shah, and the children Maya, Leo and Zoe.
func NewFamilyRequest() model.FamilyRequest {
	return model.FamilyRequest{
		ParentDisplayName: "Shah family",
		Parents:           []model.Parent{{Name: "Priya Shah", Phone: GeneratePhone()}},
		Children: []model.ChildRequest{
			{FirstName: "Maya", LastInitial: "S", ClassLabel: "3B"},
			{FirstName: "Leo", LastInitial: "S", ClassLabel: "1A"},
			{FirstName: "Zoe", LastInitial: "S", ClassLabel: "K"},
		},
	}
}

// CreateFamily registers NewFamilyRequest at the school of admin, and signs its parent in.
func (e *Endpoint) CreateFamily(t testing.TB, admin *Staff) (model.Family, *Parent) {
	t.Helper()
	family := Decode[model.Family](t, admin.Post(t, "/staff/families", NewFamilyRequest()), http.StatusCreated)
	return family, e.SignInParent(t, family.Parents[0].Phone)
}
