package api

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"reflect"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"hometime/server"
	"hometime/server/internal/model"
)

const maxJSONBodyByteCount = 64 << 10

// decodeBody reads the JSON body, trims its strings, and validates it against the schema of
// openapi.yaml from which Body is generated. Each input rule is therefore declared only there.
func decodeBody[Body any](c *gin.Context) (body Body, err error) {
	document, err := readJSONObject(c)
	if err != nil {
		return body, err
	}
	trimStrings(document)
	schema := server.Contract.Components.Schemas[reflect.TypeFor[Body]().Name()].Value
	if err := validateValue(schema, document); err != nil {
		return body, err
	}
	validJSON, err := json.Marshal(document)
	if err != nil {
		return body, err
	}
	err = json.Unmarshal(validJSON, &body)
	return body, err
}

func readJSONObject(c *gin.Context) (document map[string]any, err error) {
	content, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyByteCount))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, model.NewError(model.ErrorCodePayloadTooLarge)
	}
	// json.Unmarshal would replace invalid UTF-8 silently, and it leaves document nil for "null".
	if err != nil || !utf8.Valid(content) || json.Unmarshal(content, &document) != nil || document == nil {
		return nil, model.NewFieldError("body", "json")
	}
	return document, nil
}

// trimStrings trims every string of a decoded JSON value. Objects and arrays change in place.
func trimStrings(value any) any {
	switch typedValue := value.(type) {
	case string:
		return model.TrimText(typedValue)
	case map[string]any:
		for key, property := range typedValue {
			typedValue[key] = trimStrings(property)
		}
	case []any:
		for index, item := range typedValue {
			typedValue[index] = trimStrings(item)
		}
	}
	return value
}
