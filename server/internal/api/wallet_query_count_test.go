package api_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
	"hometime/server/internal/store"
)

func TestWalletQueryCountDoesNotGrowWithPassesFamiliesOrSchools(t *testing.T) {
	const expectedStatementCount = 2 // The session and the passes.
	s := startParallelServer(t)
	delegate := s.CreateDelegate(t)
	recorder := &servertest.SQLRecorder{}
	s.Store = servertest.OpenStore(t, s.Config.DatabaseURL, store.WithQueryTracer(recorder))
	delegate.URL = s.StartReplica(t).URL

	var walletSize int
	for _, addedPassCount := range []int{1, 4, 20} {
		school := s.CreateParticipants(t)
		school.Delegate = delegate
		for range addedPassCount {
			school.CreateActivePass(t, model.PassTypeIndigo)
		}
		walletSize += addedPassCount
		recorder.TakeRoundTrips()

		require.Len(t, servertest.Fetch[model.PassList](t, delegate.Client, "/passes").Passes, walletSize)

		assert.Len(t, slices.Concat(recorder.TakeRoundTrips()...), expectedStatementCount, "%d passes", walletSize)
	}
}
