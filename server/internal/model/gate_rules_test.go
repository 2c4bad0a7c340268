package model_test

import (
	"encoding/hex"
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
)

// gateRules holds the cases that the app's tests also run. Its signatures come from
// "openssl dgst -sha256 -mac HMAC -macopt hexkey:<secret>".
type gateRules struct {
	QRSignatures []struct {
		Name              string
		Secret            string
		PassID            uuid.UUID
		WindowIndex       int64
		ExpectedSignature string
	}
	SchoolHours []struct {
		Name               string
		School             model.School
		At                 time.Time
		ExpectedIsOffHours bool
	}
}

func loadGateRules(t *testing.T) (rules gateRules) {
	t.Helper()
	content, err := os.ReadFile("testdata/gate_rules.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &rules))
	require.NotEmpty(t, rules.QRSignatures)
	require.NotEmpty(t, rules.SchoolHours)
	return rules
}

func TestComputeQRSignatureMatchesSharedCases(t *testing.T) {
	for _, testCase := range loadGateRules(t).QRSignatures {
		t.Run(testCase.Name, func(t *testing.T) {
			secret, err := hex.DecodeString(testCase.Secret)
			require.NoError(t, err)
			assert.Equal(t, testCase.ExpectedSignature, model.ComputeQRSignature(secret, testCase.PassID, testCase.WindowIndex))
		})
	}
}

func TestIsOffHoursMatchesSharedCases(t *testing.T) {
	for _, testCase := range loadGateRules(t).SchoolHours {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, testCase.ExpectedIsOffHours, testCase.School.IsOffHours(testCase.At))
		})
	}
}
