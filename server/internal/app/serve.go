package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
)

const (
	headerTimeout   = 10 * time.Second
	responseTimeout = 2 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
)

// NewRedisClient returns a client whose calls obey their context, so that a frozen Redis blocks nothing.
func NewRedisClient(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}

// Serve runs the handlers, keyed by listen address, along with the event listener and the job workers.
// Nothing starts unless every address can be bound.
// When ctx is cancelled it stops accepting connections and waits for the requests in progress.
func (a *App) Serve(ctx context.Context, redisClient *redis.Client, handlers map[string]http.Handler) error {
	listeners := map[string]net.Listener{}
	for address := range handlers {
		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
		if err != nil {
			return err
		}
		defer listener.Close()
		listeners[address] = listener
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.ForwardEvents(ctx) })
	group.Go(func() error { return a.Jobs.Run(ctx, redisClient) })
	for address, listener := range listeners {
		a.Logger.Info("serving", "address", listener.Addr().String())
		server := newHTTPServer(handlers[address])
		group.Go(func() error {
			if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
				return err
			}
			return nil
		})
		group.Go(func() error {
			<-ctx.Done()
			shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
			defer cancel()
			return server.Shutdown(shutdownContext)
		})
	}
	return group.Wait()
}

func newHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: headerTimeout,
		// ReadTimeout also bounds the bodies that a refused request leaves unread; httpapi extends it for uploads.
		ReadTimeout:    2 * headerTimeout,
		WriteTimeout:   responseTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
	}
}
