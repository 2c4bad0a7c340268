package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

func TestScanReturnsThePassTheSelfieAndTheNameThatTheParentTyped(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeRed)
	account := servertest.Decode[model.Delegate](t, s.Delegate.Put(t, "/me", object{"displayName": "Someone Else"}), http.StatusOK)

	scan := s.ScanPass(t, pass.ID)

	assert.Equal(t, model.Scan{
		ID: scan.ID, ExpiresAt: s.Now().Add(5 * time.Minute), Pass: pass, PickupsToday: []model.Pickup{},
		Delegate: model.ScanDelegate{Name: "Rosa Alvarez", SelfieURL: account.SelfieURL, SelfieCapturedAt: account.SelfieCapturedAt},
	}, scan)
	assert.Equal(t, model.PassDetail{Pass: pass, ServerTime: s.Now()}, s.Delegate.GetPass(t, pass.ID), "a scan changes nothing")
}

func TestScanRefusesAQRThatIsNotAuthentic(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	qrText := s.Delegate.BuildQR(t, pass.ID)
	payload, err := model.ParseQRPayload(qrText)
	require.NoError(t, err)

	for name, replacement := range map[string][2]any{
		"not JSON":         {qrText, "https://example.com/\x00"},
		"empty":            {qrText, ""},
		"unknown pass":     {pass.ID, uuid.New()},
		"pending pass":     {pass.ID, s.IssuePass(t, model.PassTypeBlue).Pass.ID},
		"another own pass": {pass.ID, s.CreateActivePass(t, model.PassTypeIndigo).ID},
		"another delegate": {s.Delegate.ID, s.CreateDelegate(t).ID},
		"another window":   {payload.WindowIndex, payload.WindowIndex + 1},
		"wrong signature":  {payload.Signature, "0123456789abcdef"},
	} {
		t.Run(name, func(t *testing.T) {
			alteredText := strings.Replace(qrText, fmt.Sprint(replacement[0]), fmt.Sprint(replacement[1]), 1)
			requireGateRefusal(t, s.Gate.PostScan(t, alteredText), model.ErrorCodeInvalidQR)
		})
	}
}

func TestScanRefusesAQRThatIsTwoWindowsOld(t *testing.T) {
	s := startParallelScenario(t)
	qrText := s.Delegate.BuildQR(t, s.CreateActivePass(t, model.PassTypeBlue).ID)

	s.Clock.Advance(59 * time.Second)
	s.Gate.PostScan(t, qrText).RequireStatus(t, http.StatusCreated)
	s.Clock.Advance(time.Second)
	requireGateRefusal(t, s.Gate.PostScan(t, qrText), model.ErrorCodeQRExpired)
}

func TestPassThatStartsLaterIsActiveButScansOnlyFromValidFrom(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue, setStartAfter(time.Millisecond))
	assert.Equal(t, model.PassStateActive, pass.State)
	qrText := s.Delegate.BuildQR(t, pass.ID)

	requireGateRefusal(t, s.Gate.PostScan(t, qrText), model.ErrorCodePassNotYetValid)
	s.Clock.Advance(time.Millisecond)
	s.Gate.PostScan(t, qrText).RequireStatus(t, http.StatusCreated)
}

func TestScanOfAUsedPassIncludesItsPickup(t *testing.T) {
	s := startParallelScenario(t)
	s.Clock.Set(servertest.BuildSchoolTime(19, 30))
	for _, passType := range []model.PassType{model.PassTypeRed, model.PassTypeOrange} {
		pass := s.CreateActivePass(t, passType)
		qrText := s.Delegate.BuildQR(t, pass.ID)
		pickup := s.CompletePickup(t, pass.ID)

		refusal := requireGateRefusal(t, s.Gate.PostScan(t, qrText), model.ErrorCodePassUsed)

		assert.Equal(t, &pickup, refusal.Pickup)
	}
}

func TestStandingPassReleasesAgainOnlyAfterFiveMinutes(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	first := s.CompletePickup(t, pass.ID)

	s.Clock.Advance(5*time.Minute - time.Millisecond)
	refusal := requireGateRefusal(t, s.Gate.PostScan(t, s.Delegate.BuildQR(t, pass.ID)), model.ErrorCodeAlreadyReleased)
	assert.Equal(t, &first, refusal.Pickup)

	s.Clock.Advance(time.Millisecond)
	second := s.CompletePickup(t, pass.ID)
	assert.Equal(t, &second, s.Delegate.GetPass(t, pass.ID).LatestPickup)
}

func TestScanListsTheChildrenPickupsOfTheLocalDay(t *testing.T) {
	s := startParallelScenario(t)
	s.Clock.Set(servertest.BuildSchoolTime(0, -1))
	mayaPass := s.CreateActivePass(t, model.PassTypeBlue)
	s.CompletePickup(t, mayaPass.ID) // The previous local day.
	s.Clock.Set(servertest.BuildSchoolTime(0, 0))
	groupPickup := s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeIndigo).ID)
	s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue, setChildren(s.Family.Children[1])).ID)
	s.Clock.Set(servertest.BuildSchoolTime(23, 0)) // The next day in UTC.
	failedCheck := s.Gate.RecordPickup(t, s.ScanPass(t, mayaPass.ID).ID, model.IdentityCheckFailed)

	assert.Equal(t, []model.Pickup{failedCheck, groupPickup}, s.ScanPass(t, mayaPass.ID).PickupsToday)
}

func TestScanLogHoldsAcceptedAndRefusedScansNewestFirst(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	qrText := s.Delegate.BuildQR(t, pass.ID)
	accepted := s.Gate.ScanQR(t, qrText)
	s.Admin.PostScan(t, "not a pass")
	s.Parent.RevokePass(t, pass.ID)
	s.Gate.PostScan(t, qrText)

	scans := servertest.Fetch[model.ScanList](t, s.Gate.Client, "/staff/scans").Scans

	require.Len(t, scans, 3)
	name := &pass.DelegateName
	assert.Equal(t, []model.ScanLogEntry{
		{ID: scans[0].ID, At: s.Now(), StaffID: s.Gate.ID, PassID: &pass.ID, DelegateName: name, RefusalCode: new(model.ErrorCodePassRevoked)},
		{ID: scans[1].ID, At: s.Now(), StaffID: s.Admin.ID, RefusalCode: new(model.ErrorCodeInvalidQR)},
		{ID: accepted.ID, At: s.Now(), StaffID: s.Gate.ID, PassID: &pass.ID, DelegateName: name},
	}, scans)
}

func TestScanAtAnotherSchoolIsRefusedAndLogsNoPassData(t *testing.T) {
	s := startParallelScenario(t)
	qrText := s.Delegate.BuildQR(t, s.CreateActivePass(t, model.PassTypeBlue).ID)
	otherStaff := s.CreateSchool(t)

	requireGateRefusal(t, otherStaff.PostScan(t, qrText), model.ErrorCodeWrongSchool)

	scans := servertest.Fetch[model.ScanList](t, otherStaff.Client, "/staff/scans").Scans
	require.Len(t, scans, 1)
	assert.Nil(t, scans[0].PassID)
	assert.Nil(t, scans[0].DelegateName)
}
