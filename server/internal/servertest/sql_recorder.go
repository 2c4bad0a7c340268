package servertest

import (
	"context"
	"sync"

	"github.com/jackc/pgx/v5"
)

// Statement is SQL and the arguments of its placeholders.
type Statement struct {
	SQL       string
	Arguments []any
}

// RoundTrip is one statement, or a batch that is sent without waiting for each result.
type RoundTrip []Statement

// SQLRecorder is a pgx.QueryTracer and pgx.BatchTracer that records what a store sends.
type SQLRecorder struct {
	mutex      sync.Mutex
	roundTrips []RoundTrip
}

// TakeRoundTrips removes and returns what has been recorded.
func (r *SQLRecorder) TakeRoundTrips() (roundTrips []RoundTrip) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	roundTrips, r.roundTrips = r.roundTrips, nil
	return roundTrips
}

func (r *SQLRecorder) addRoundTrip(roundTrip RoundTrip) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.roundTrips = append(r.roundTrips, roundTrip)
}

// TraceQueryStart records a single statement.
func (r *SQLRecorder) TraceQueryStart(ctx context.Context, _ *pgx.Conn, data pgx.TraceQueryStartData) context.Context {
	r.addRoundTrip(RoundTrip{{SQL: data.SQL, Arguments: data.Args}})
	return ctx
}

// TraceBatchStart records a batch.
func (r *SQLRecorder) TraceBatchStart(ctx context.Context, _ *pgx.Conn, data pgx.TraceBatchStartData) context.Context {
	var roundTrip RoundTrip
	for _, query := range data.Batch.QueuedQueries {
		roundTrip = append(roundTrip, Statement{SQL: query.SQL, Arguments: query.Arguments})
	}
	r.addRoundTrip(roundTrip)
	return ctx
}

// TraceQueryEnd completes pgx.QueryTracer.
func (*SQLRecorder) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

// TraceBatchQuery completes pgx.BatchTracer.
func (*SQLRecorder) TraceBatchQuery(context.Context, *pgx.Conn, pgx.TraceBatchQueryData) {}

// TraceBatchEnd completes pgx.BatchTracer.
func (*SQLRecorder) TraceBatchEnd(context.Context, *pgx.Conn, pgx.TraceBatchEndData) {}
