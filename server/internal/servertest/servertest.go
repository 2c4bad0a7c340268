// Package servertest runs the API for tests, on real PostgreSQL, and creates test data through it.
// Its client validates every response against openapi.yaml.
package servertest

import (
	"fmt"
	"log/slog"
	"sync"
	"sync/atomic"
)

var phoneCount atomic.Int64

// init hides the access log, which would bury the output of a failed test.
func init() {
	slog.SetLogLoggerLevel(slog.LevelWarn)
}

// GeneratePhone returns a valid E.164 number that no other test of this process has.
func GeneratePhone() string {
	return fmt.Sprintf("+141555%05d", phoneCount.Add(1))
}

// RunConcurrently starts every operation at the same moment, and returns their results in order.
func RunConcurrently[T any](operationCount int, operation func(index int) T) []T {
	results := make([]T, operationCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range operationCount {
		group.Go(func() {
			<-start
			results[index] = operation(index)
		})
	}
	close(start)
	group.Wait()
	return results
}
