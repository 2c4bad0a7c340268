package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hometime/server/internal/model"
)

func TestValidateAccessReportsTheFirstRefusalThatApplies(t *testing.T) {
	const phone = "+14155550123"
	record := model.InvitationRecord{Phone: phone, State: model.InvitationStatePending}
	record.Pass.State = model.PassStatePending

	assertRefusalOrder(t, func() error { return record.ValidateAccess(phone) }, []defect{
		{model.ErrorCodeWrongNumber, func() { record.Phone = "+14155550124" }},
		{model.ErrorCodePassRevoked, func() {
			record.Pass.State, record.Pass.RevocationReason = model.PassStateRevoked, new(model.RevocationReasonSchool)
		}},
		{model.ErrorCodeAlreadyAccepted, func() { record.State = model.InvitationStateAccepted }},
		{model.ErrorCodeInvitationDeclined, func() { record.State = model.InvitationStateDeclined }},
		{model.ErrorCodeInvitationExpired, func() { record.ApplyExpiry(record.ExpiresAt) }},
	})
}

func TestInvitationTokensAreDistinctAndUseAll62Characters(t *testing.T) {
	const tokenCount = 1000
	tokens, characters := map[string]bool{}, map[rune]bool{}
	for range tokenCount {
		token := model.GenerateInvitationToken()
		assert.Regexp(t, `^[A-Za-z0-9]{32}$`, token)
		tokens[token] = true
		for _, character := range token {
			characters[character] = true
		}
	}
	assert.Len(t, tokens, tokenCount)
	assert.Len(t, characters, 62)
}
