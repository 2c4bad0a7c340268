package faulttest

import (
	"strings"
	"testing"

	"github.com/Shopify/toxiproxy/v2"
	"github.com/rs/zerolog"
	"github.com/stretchr/testify/require"
)

// tcpProxy sits between the server and a service. It keeps its port during a fault, so that no
// parallel test can take it.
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

// dropConnections closes every current and new connection.
func (p tcpProxy) dropConnections(t *testing.T) {
	t.Helper()
	p.addToxic(t, `{"type": "timeout", "stream": "upstream", "attributes": {"timeout": 1}}`)
}

// discardReplies keeps connections open and accepts new ones, but forwards no reply.
func (p tcpProxy) discardReplies(t *testing.T) {
	t.Helper()
	p.addToxic(t, `{"type": "timeout", "stream": "downstream", "attributes": {"timeout": 0}}`)
}

func (p tcpProxy) removeFaults(t *testing.T) {
	t.Helper()
	p.Toxics.ResetToxics(t.Context())
}

func (p tcpProxy) addToxic(t *testing.T, definition string) {
	t.Helper()
	_, err := p.Toxics.AddToxicJson(strings.NewReader(definition))
	require.NoError(t, err)
}
