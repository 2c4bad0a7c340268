package api

import (
	"errors"
	"maps"
	"slices"
	"strings"
	"unicode"

	"github.com/getkin/kin-openapi/openapi3"

	"hometime/server/internal/model"
)

// validateValue returns an invalidRequest refusal that names the first field of value that violates
// schema, and the rule. path is the location of value itself.
func validateValue(schema *openapi3.Schema, value any, path ...string) error {
	err := schema.VisitJSON(value)
	violation, isViolation := errors.AsType[*openapi3.SchemaError](err)
	if !isViolation {
		return err
	}
	path = append(path, violation.JSONPointer()...)
	refusal := &model.Error{Code: model.ErrorCodeInvalidRequest, Detail: violation.SchemaField}
	switch violation.SchemaField {
	case "required", "minLength", "minItems":
		refusal.Detail = "required"
	case "maxLength":
		refusal.Limit = int(*violation.Schema.MaxLength)
	case "maxItems":
		refusal.Limit = int(*violation.Schema.MaxItems)
	case "minimum":
		refusal.Limit = int(*violation.Schema.Min)
	case "maximum":
		refusal.Limit = int(*violation.Schema.Max)
	case "properties":
		refusal.Detail = "unknownField"
		path = append(path, findUnknownProperty(violation))
	default:
		refusal.Detail = "value"
		if text, _ := violation.Value.(string); strings.ContainsFunc(text, unicode.IsControl) {
			refusal.Detail = "controlCharacter"
		}
	}
	refusal.Field = strings.Join(path, ".")
	return refusal
}

// findUnknownProperty recovers the name that kin-openapi reports only inside its English message.
func findUnknownProperty(violation *openapi3.SchemaError) string {
	object, _ := violation.Value.(map[string]any)
	for _, name := range slices.Sorted(maps.Keys(object)) {
		if violation.Schema.Properties[name] == nil {
			return name
		}
	}
	return ""
}
