package model_test

import (
	"math"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
)

// regularHoursTime is a Tuesday noon.
var regularHoursTime = time.Date(2027, time.January, 12, 12, 0, 0, 0, time.UTC)

func newGatePass() model.GatePass {
	return model.GatePass{
		Pass: model.Pass{
			ID: uuid.New(), Type: model.PassTypeBlue, State: model.PassStateActive, ValidFrom: regularHoursTime,
			School: model.School{
				ID: uuid.New(), Timezone: "UTC", RegularHoursStart: "07:30", RegularHoursEnd: "16:00", SchoolDays: []int{2},
			},
		},
		DelegateID: uuid.New(),
		Secret:     model.GenerateRotationSecret(),
	}
}

func signPayload(pass model.GatePass, secret []byte, windowIndex int64) model.QRPayload {
	return model.QRPayload{
		PassID: pass.ID, DelegateID: pass.DelegateID, WindowIndex: windowIndex,
		Signature: model.ComputeQRSignature(secret, pass.ID, windowIndex),
	}
}

// defect is a change that makes the refusal expectedCode apply.
type defect struct {
	expectedCode model.ErrorCode
	introduce    func()
}

// assertRefusalOrder introduces defects from last to first, and expects each to outrank the later ones.
func assertRefusalOrder(t *testing.T, validate func() error, defects []defect) {
	t.Helper()
	assert.NoError(t, validate())
	for _, nextDefect := range slices.Backward(defects) {
		nextDefect.introduce()
		assert.Equal(t, nextDefect.expectedCode, model.GetErrorCode(validate()))
	}
}

func TestValidateScanReportsTheFirstRefusalThatApplies(t *testing.T) {
	pass := newGatePass()
	schoolID := pass.School.ID
	now := regularHoursTime
	payload := signPayload(pass, pass.Secret, model.ComputeWindowIndex(now))

	assertRefusalOrder(t, func() error { return model.ValidateScan(pass, payload, schoolID, now) }, []defect{
		{model.ErrorCodeInvalidQR, func() { payload.DelegateID = uuid.New() }},
		{model.ErrorCodeWrongSchool, func() { schoolID = uuid.New() }},
		{model.ErrorCodePassRevoked, func() { pass.State = model.PassStateRevoked }},
		{model.ErrorCodePassUsed, func() { pass.State = model.PassStateUsed }},
		{model.ErrorCodePassExpired, func() { pass.State = model.PassStateExpired }},
		{model.ErrorCodePassNotYetValid, func() { pass.ValidFrom = now.Add(time.Millisecond) }},
		{model.ErrorCodeStaleSecret, func() { pass.PreviousSecret, pass.Secret = pass.Secret, model.GenerateRotationSecret() }},
		{model.ErrorCodeQRExpired, func() { now = now.Add(time.Minute) }},
		{model.ErrorCodeOrangePassDuringRegularHours, func() { pass.Type = model.PassTypeOrange }},
		{model.ErrorCodeAlreadyReleased, func() { pass.LastPickupAt = &regularHoursTime }},
	})
}

func TestValidateReleaseReportsTheFirstRefusalThatApplies(t *testing.T) {
	pass := newGatePass()
	now := regularHoursTime
	scan := model.AcceptedScan{At: now}

	assertRefusalOrder(t, func() error { return model.ValidateRelease(pass, scan, now) }, []defect{
		{model.ErrorCodeScanExpired, func() { now = now.Add(5 * time.Minute) }},
		{model.ErrorCodePassRevoked, func() { pass.State = model.PassStateRevoked }},
		{model.ErrorCodePassUsed, func() { pass.State = model.PassStateUsed }},
		{model.ErrorCodePassExpired, func() { pass.State = model.PassStateExpired }},
		{model.ErrorCodeStaleSecret, func() { pass.RotationEpoch++ }},
		{model.ErrorCodeAlreadyReleased, func() { pass.ChildPickupIDs = []uuid.UUID{uuid.New()} }},
	})
}

func TestValidateScanAcceptsOneWindowOnEitherSide(t *testing.T) {
	pass := newGatePass()
	currentIndex := model.ComputeWindowIndex(regularHoursTime)
	for windowIndex, expectedCode := range map[int64]model.ErrorCode{
		currentIndex - 2: model.ErrorCodeQRExpired,
		currentIndex - 1: "",
		currentIndex:     "",
		currentIndex + 1: "",
		currentIndex + 2: model.ErrorCodeQRExpired,
		math.MaxInt64:    model.ErrorCodeQRExpired,
	} {
		err := model.ValidateScan(pass, signPayload(pass, pass.Secret, windowIndex), pass.School.ID, regularHoursTime)
		assert.Equal(t, expectedCode, model.GetErrorCode(err), "window offset %d", windowIndex-currentIndex)
	}
}

func TestValidateScanDoesNotTreatAMissingPreviousSecretAsAnEmptyKey(t *testing.T) {
	pass := newGatePass()
	payload := signPayload(pass, nil, model.ComputeWindowIndex(regularHoursTime))

	err := model.ValidateScan(pass, payload, pass.School.ID, regularHoursTime)

	assert.Equal(t, model.ErrorCodeInvalidQR, model.GetErrorCode(err))
}
