// Package server embeds the API contract.
package server

import (
	_ "embed"
	"fmt"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var contractYAML []byte

// Contract is the parsed openapi.yaml. The server validates request bodies against it, and the
// tests validate responses.
var Contract = mustLoadContract()

func mustLoadContract() *openapi3.T {
	// kin-openapi ignores "format: uuid" until the format has a validator.
	openapi3.DefineStringFormatValidator("uuid",
		openapi3.NewRegexpFormatValidator(`^[[:xdigit:]]{8}(-[[:xdigit:]]{4}){3}-[[:xdigit:]]{12}$`))
	// Its own "date-time" validator accepts leap seconds, which time.Time cannot decode.
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(func(text string) error {
		return new(time.Time).UnmarshalText([]byte(text))
	}))
	contract, err := openapi3.NewLoader().LoadFromData(contractYAML)
	if err != nil {
		panic(fmt.Errorf("parse openapi.yaml: %w", err))
	}
	return contract
}
