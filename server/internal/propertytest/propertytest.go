// Package propertytest runs rapid property tests with a fixed seed, so that every run checks the
// same cases. Pass -rapid.seed and -rapid.checks to "go test" to explore others.
package propertytest

import (
	"flag"
	"testing"

	"pgregory.net/rapid"
)

const defaultSeed = "20270112"

// init runs before "go test" parses the command line, which therefore takes precedence.
func init() {
	if err := flag.Set("rapid.seed", defaultSeed); err != nil {
		panic(err)
	}
}

// Check is rapid.Check with the fixed seed.
func Check(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	rapid.Check(t, property)
}
