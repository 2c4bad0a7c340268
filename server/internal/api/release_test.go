package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestReleaseWritesOnePickupForTheDelegateTheParentAndTheSchool(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)

	pickup := s.CompletePickup(t, pass.ID)

	expected := []model.Pickup{{
		ID: pickup.ID, At: s.Now(), StaffID: s.Gate.ID, PassID: pass.ID, PassType: model.PassTypeBlue,
		IdentityCheck: model.IdentityCheckPassed, ReviewState: model.ReviewStateNone, DelegateName: "Rosa Alvarez",
		ChildIDs: []uuid.UUID{s.Family.Children[0].ID}, Children: s.Family.Children[:1],
		SchoolID: s.Gate.SchoolID, SchoolName: "Maple Elementary", SchoolTimezone: "America/Chicago",
	}}
	assert.Equal(t, expected[0], pickup)
	assert.Equal(t, expected, listPickups(t, s.Delegate.Client, "/pickups"))
	assert.Equal(t, expected, listPickups(t, s.Parent.Client, "/parent/pickups"))
	assert.Equal(t, expected, listPickups(t, s.Admin.Client, "/staff/pickups"))
	assert.Equal(t, &pickup.At, s.Delegate.GetPass(t, pass.ID).Pass.LastPickupAt)
}

func TestRepeatedReleaseReturnsTheSamePickupBeforeAnyRefusal(t *testing.T) {
	s := startParallelScenario(t)
	scan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeRed).ID)
	expected := s.Gate.RecordPickup(t, scan.ID, model.IdentityCheckPassed)
	s.Parent.RevokePass(t, scan.Pass.ID)
	s.Clock.Advance(time.Hour)

	response := s.Gate.PostPickup(t, scan.ID, model.IdentityCheckPassed)

	assert.Equal(t, expected, servertest.Decode[model.Pickup](t, response, http.StatusOK))
	assert.Len(t, s.ListNotifications(t), 1)
}

func TestScanCannotGetASecondIdentityCheckResult(t *testing.T) {
	s := startParallelScenario(t)
	scan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeBlue).ID)
	failedCheck := s.Gate.RecordPickup(t, scan.ID, model.IdentityCheckFailed)

	response := s.Gate.PostPickup(t, scan.ID, model.IdentityCheckPassed)

	assert.Equal(t, &failedCheck, response.RequireError(t, http.StatusConflict, model.ErrorCodeScanAlreadyRecorded).Pickup)
}

func TestIdentityCheckMayOutlastTheQRWindow(t *testing.T) {
	s := startParallelScenario(t)
	scan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeBlue).ID)

	s.Clock.Advance(5*time.Minute - time.Millisecond)

	assert.Equal(t, s.Now(), s.Gate.RecordPickup(t, scan.ID, model.IdentityCheckPassed).At)
}

func TestChangeSinceTheScanRefusesAReleaseButNotAFailedCheck(t *testing.T) {
	s := startParallelScenario(t)
	for expectedCode, change := range map[model.ErrorCode]func(passID uuid.UUID){
		model.ErrorCodeScanExpired:     func(uuid.UUID) { s.Clock.Advance(5 * time.Minute) },
		model.ErrorCodePassRevoked:     func(passID uuid.UUID) { s.Parent.RevokePass(t, passID) },
		model.ErrorCodePassUsed:        func(passID uuid.UUID) { s.CompletePickup(t, passID) },
		model.ErrorCodePassExpired:     func(uuid.UUID) { s.Clock.Advance(time.Minute) },
		model.ErrorCodeStaleSecret:     func(uuid.UUID) { s.Admin.Post(t, "/staff/rotations", nil) },
		model.ErrorCodeAlreadyReleased: func(uuid.UUID) { s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue).ID) },
	} {
		s.Clock.Set(servertest.StartTime)
		scan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeRed, setEndAfter(time.Minute)).ID)

		change(scan.Pass.ID)

		requireGateRefusal(t, s.Gate.PostPickup(t, scan.ID, model.IdentityCheckPassed), expectedCode)
		s.Gate.PostPickup(t, scan.ID, model.IdentityCheckFailed).RequireStatus(t, http.StatusCreated)
	}
}

func TestGroupReleaseIsRefusedWhenOneChildLeftSinceTheScan(t *testing.T) {
	s := startParallelScenario(t)
	groupScan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeIndigo).ID)
	zoePickup := s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue, setChildren(s.Family.Children[2])).ID)

	response := s.Gate.PostPickup(t, groupScan.ID, model.IdentityCheckPassed)

	assert.Equal(t, &zoePickup, requireGateRefusal(t, response, model.ErrorCodeAlreadyReleased).Pickup)
}

func TestReleaseOfASiblingDoesNotAffectAScan(t *testing.T) {
	s := startParallelScenario(t)
	mayaScan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeBlue).ID)

	s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue, setChildren(s.Family.Children[1])).ID)

	s.Gate.PostPickup(t, mayaScan.ID, model.IdentityCheckPassed).RequireStatus(t, http.StatusCreated)
}

func TestFailedIdentityCheckIsQueuedForReviewAndLeavesThePassUsable(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeRed)

	failedCheck := s.Gate.RecordPickup(t, s.ScanPass(t, pass.ID).ID, model.IdentityCheckFailed)

	assert.Equal(t, model.ReviewStatePending, failedCheck.ReviewState)
	assert.Equal(t, model.PassDetail{Pass: pass, LatestPickup: &failedCheck, ServerTime: s.Now()}, s.Delegate.GetPass(t, pass.ID))
	assert.Equal(t, model.NotificationKindIdentityCheckFailed, s.ListNotifications(t)[0].Kind)
	assert.Equal(t, model.IdentityCheckPassed, s.CompletePickup(t, pass.ID).IdentityCheck)
}

func TestOnlyTheStaffMemberWhoScannedCanRelease(t *testing.T) {
	s := startParallelScenario(t)
	scan := s.ScanPass(t, s.CreateActivePass(t, model.PassTypeBlue).ID)

	requireNotFound(t, s.Admin.PostPickup(t, scan.ID, model.IdentityCheckPassed))
}

func TestRefusedScanCannotRelease(t *testing.T) {
	s := startParallelScenario(t)
	s.Gate.PostScan(t, s.Delegate.BuildQR(t, s.CreateActivePass(t, model.PassTypeOrange).ID))
	refusedScan := servertest.Fetch[model.ScanList](t, s.Gate.Client, "/staff/scans").Scans[0]

	requireNotFound(t, s.Gate.PostPickup(t, refusedScan.ID, model.IdentityCheckPassed))
}
