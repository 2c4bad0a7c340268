package faulttest

import (
	"strings"
	"testing"

	"github.com/Shopify/toxiproxy/v2"
	"github.com/rs/zerolog"
	"github.com/stretchr/testify/require"
)

// tcpProxy sits between the server and a service. Stop drops its connections and refuses new ones
// until Start.
type tcpProxy struct {
	*toxiproxy.Proxy
}

func startTCPProxy(t *testing.T, upstreamAddress string) tcpProxy {
	t.Helper()
	owner := toxiproxy.NewServer(toxiproxy.NewMetricsContainer(nil), zerolog.Nop())
	proxy := toxiproxy.NewProxy(owner, upstreamAddress, "127.0.0.1:0", upstreamAddress)
	require.NoError(t, proxy.Start())
	t.Cleanup(proxy.Stop)
	return tcpProxy{proxy}
}

// discardReplies keeps connections open and accepts new ones, but forwards no reply.
func (p tcpProxy) discardReplies(t *testing.T) {
	t.Helper()
	_, err := p.Toxics.AddToxicJson(strings.NewReader(`{"type": "timeout", "attributes": {"timeout": 0}}`))
	require.NoError(t, err)
}

// forwardReplies reverts discardReplies.
func (p tcpProxy) forwardReplies(t *testing.T) {
	t.Helper()
	p.Toxics.ResetToxics(t.Context())
}
