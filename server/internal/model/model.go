// Package model holds the server's types, its coded errors and its rules. It does no I/O and reads
// no clock. The types that appear in the API are generated from openapi.yaml.
package model

//go:generate go tool oapi-codegen -config oapi-codegen.yaml -o openapi.gen.go ../../openapi.yaml
