package server_test

import (
	"bytes"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server"
	"hometime/server/internal/i18n"
)

func TestContractIsValidOpenAPI(t *testing.T) {
	require.NoError(t, server.Contract.Validate(t.Context()))
}

func TestGeneratedTypesMatchContract(t *testing.T) {
	outputPath := filepath.Join(t.TempDir(), "openapi.gen.go")
	command := exec.CommandContext(t.Context(),
		"go", "tool", "oapi-codegen", "-config", "internal/model/oapi-codegen.yaml", "-o", outputPath, "openapi.yaml")
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s", output)

	expected, err := os.ReadFile(outputPath)
	require.NoError(t, err)
	actual, err := os.ReadFile("internal/model/openapi.gen.go")
	require.NoError(t, err)
	assert.True(t, bytes.Equal(expected, actual), `openapi.gen.go is stale: run "go generate ./..."`)
}

func TestEveryErrorCodeHasAnEnglishAndASpanishMessage(t *testing.T) {
	codes := server.Contract.Components.Schemas["ErrorCode"].Value.Enum
	require.NotEmpty(t, codes)
	for _, code := range codes {
		messageID := "error." + code.(string)
		english := i18n.Translate("en", messageID, nil)
		assert.NotEqual(t, messageID, english)
		assert.NotEqual(t, english, i18n.Translate("es", messageID, nil))
	}
}
