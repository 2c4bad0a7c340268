package worker_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

const day = 24 * time.Hour

func (f *fixture) listStoredStates(t *testing.T) []string {
	t.Helper()
	return servertest.QueryColumn[string](t, f.Config.DatabaseURL, `
		SELECT format('pass %s, invitation %s', p.state, i.state)
		FROM passes p JOIN invitations i ON i.pass_id = p.id ORDER BY p.id`)
}

func TestCodeExpiryKeepsOnlyLiveCodesAndLimits(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)
	expiredPhone, livePhone := servertest.GeneratePhone(), servertest.GeneratePhone()
	f.RequestCode(t, expiredPhone)
	f.Clock.Advance(day - time.Second)
	f.RequestCode(t, livePhone)

	f.Clock.Advance(time.Second)

	f.waitUntilNoRows(t, "rate_limits WHERE subject = '"+expiredPhone+"'")
	assert.Equal(t, []string{livePhone}, servertest.QueryColumn[string](t, f.Config.DatabaseURL, `SELECT phone FROM sign_in_codes`))
	assert.Contains(t, servertest.QueryColumn[string](t, f.Config.DatabaseURL, `SELECT subject FROM rate_limits`), livePhone)
}

func TestInvitationExpiryEndsOnlyUnansweredPasses(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)
	f.IssuePass(t, model.PassTypeRed)
	f.CreateActivePass(t, model.PassTypeBlue)
	f.Parent.RevokePass(t, f.IssuePass(t, model.PassTypeBlue).Pass.ID)
	f.Clock.Advance(time.Second)
	f.IssuePass(t, model.PassTypeBlue)

	f.Clock.Advance(7*day - time.Second)

	f.waitUntilNoRows(t, "passes WHERE type = 'red' AND state = 'pending'")
	assert.Equal(t, []string{
		"pass expired, invitation expired",
		"pass active, invitation accepted",
		"pass revoked, invitation expired",
		"pass pending, invitation pending",
	}, f.listStoredStates(t))
}

func TestPassExpiryIsPersistedAndPublished(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)
	createPassValidFor := func(duration time.Duration) model.Pass {
		return f.CreateActivePass(t, model.PassTypeBlue, func(request *model.PassRequest) {
			request.ValidUntil = new(f.Now().Add(duration))
		})
	}
	pass := createPassValidFor(time.Hour)
	createPassValidFor(time.Hour + time.Second)
	socket := f.Delegate.OpenSocket(t)

	f.Clock.Advance(time.Hour)

	socket.WaitForPassState(t, pass, model.PassStateExpired)
	assert.Equal(t, []string{"pass expired, invitation accepted", "pass active, invitation accepted"}, f.listStoredStates(t))
}

func TestScheduledRotationAffectsOnlySchoolsWithAnElapsedInterval(t *testing.T) {
	t.Parallel()
	f := newFixtureWithWorker(t)
	laterSchool, unscheduledSchool := f.CreateParticipants(t), f.CreateParticipants(t)
	for _, school := range []*servertest.Participants{f.Participants, laterSchool, unscheduledSchool} {
		school.CreateActivePass(t, model.PassTypeBlue)
	}
	f.Admin.Patch(t, "/staff/school", map[string]int{"rotationIntervalDays": 30}).RequireStatus(t, http.StatusOK)
	laterSchool.Admin.Patch(t, "/staff/school", map[string]int{"rotationIntervalDays": 31}).RequireStatus(t, http.StatusOK)

	f.Clock.Advance(30 * day)

	actual := f.waitForPush(t)
	assert.Contains(t, actual.Body, "The school updated your pass for Maya.")
	assert.Subset(t, actual.Data, map[string]string{"type": "pass.updated", "state": "active"})
	require.NoError(t, f.Store.RotateDueSchools(t.Context(), f.Now()), "the run of another replica")
	assert.Equal(t, []int{2, 1, 1},
		servertest.QueryColumn[int](t, f.Config.DatabaseURL, `SELECT rotation_epoch FROM passes ORDER BY id`))
}
