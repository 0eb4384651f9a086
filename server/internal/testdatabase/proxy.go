package testdatabase

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards connections to PostgreSQL, and can simulate an outage without touching the server.
type Proxy struct {
	// URL reaches the database through the proxy.
	URL string

	mutex           sync.Mutex
	uptime          context.Context
	dropConnections context.CancelFunc
}

// StartProxy listens on a loopback port until the end of the test.
func StartProxy(t testing.TB, databaseURL string) *Proxy {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	proxiedURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(config.User, config.Password),
		Host: listener.Addr().String(), Path: config.Database,
	}
	proxy := &Proxy{URL: proxiedURL.String()}
	proxy.EndOutage()
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.StartOutage()
	})
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go forwardConnection(proxy.getUptime(), client, network, address)
		}
	}()
	return proxy
}

// StartOutage closes every connection, and each new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.dropConnections()
}

// EndOutage forwards new connections again.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.dropConnections = context.WithCancel(context.Background())
}

func (p *Proxy) getUptime() context.Context {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.uptime
}

func forwardConnection(uptime context.Context, client net.Conn, network, address string) {
	defer client.Close()
	server, err := new(net.Dialer).DialContext(uptime, network, address)
	if err != nil {
		return
	}
	defer server.Close()
	ctx, cancel := context.WithCancel(uptime)
	defer cancel()
	copyUntilClosed := func(destination, source net.Conn) {
		_, _ = io.Copy(destination, source)
		cancel()
	}
	go copyUntilClosed(server, client)
	go copyUntilClosed(client, server)
	<-ctx.Done()
}
