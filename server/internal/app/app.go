// Package app wires the domains, the HTTP API and the background work. Both entry points and the tests use it.
package app

import (
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"net/http"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"zhenhao/server/internal/aiprovider"
	"zhenhao/server/internal/core"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/httpapi"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/mailer"
	"zhenhao/server/internal/payment"
	"zhenhao/server/internal/push"
	"zhenhao/server/internal/realtime"
	"zhenhao/server/internal/session"
	"zhenhao/server/internal/sms"
	"zhenhao/server/internal/storage"
)

// Dependencies are the external services that an entry point hands in.
type Dependencies struct {
	Clock  clockwork.Clock
	Logger *slog.Logger
	Bucket *storage.Bucket
	SMS    sms.Gateway

	// The remaining services are optional: nil turns the feature off.
	Payment     payment.Gateway
	Push        push.Service
	Mailer      mailer.Mailer
	ChatModel   aiprovider.ChatModel
	Transcriber aiprovider.Transcriber
}

// App is one server instance.
type App struct {
	core.Core
	Handler  http.Handler
	Services *httpapi.Server
	Sessions *session.Manager
	Jobs     *jobs.Executor
	Metrics  *prometheus.Registry

	hub         *realtime.Hub
	pool        *sql.DB
	databaseURL string
}

// New connects to the migrated database and builds the instance. The caller must call Close.
func New(ctx context.Context, config Config, dependencies Dependencies) (*App, error) {
	if err := config.Validate(); err != nil {
		return nil, err
	}
	pool, err := database.OpenPool(config.DatabaseURL, config.DatabaseConnectionCount)
	if err != nil {
		return nil, err
	}
	instance := &App{pool: pool, databaseURL: config.DatabaseURL}
	if err := instance.wireComponents(ctx, config, dependencies); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return instance, nil
}

func (a *App) wireComponents(ctx context.Context, config Config, dependencies Dependencies) error {
	db, err := database.NewGORM(a.pool, dependencies.Clock)
	if err != nil {
		return err
	}
	a.Core = core.Core{DB: db, Clock: dependencies.Clock, Town: config.Town, Logger: dependencies.Logger, Secret: []byte(config.Secret)}
	a.Sessions = session.NewManager(a.Core)
	a.hub = realtime.NewHub(a.Sessions.Authenticate, a.Logger)
	a.Services = a.buildServices(config, dependencies)
	a.Jobs = jobs.NewExecutor(a.Core, a.buildJobRegistry())
	a.Metrics = a.buildMetricsRegistry()
	a.Handler, err = httpapi.NewRouter(a.Services, httpapi.RouterOptions{
		Sessions: a.Sessions, Sockets: a.hub, Logger: a.Logger, Metrics: a.Metrics, TrustedProxies: config.TrustedProxies,
	})
	if err != nil {
		return err
	}
	return a.Jobs.CreateRepeatingJobs(ctx)
}

// ForwardEvents delivers realtime events to this instance's sockets until ctx is cancelled.
func (a *App) ForwardEvents(ctx context.Context) error {
	return a.hub.Run(ctx, a.databaseURL)
}

// Close releases the database connections.
func (a *App) Close() error {
	return a.pool.Close()
}
