// Package apptest runs the whole server for a test: real PostgreSQL, fake external services and a manual clock.
package apptest

import (
	"context"
	"log/slog"
	"maps"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"zhenhao/server/dev/local"
	"zhenhao/server/internal/app"
	"zhenhao/server/internal/model"
)

// StartTime is the clock's initial value: Monday 1 March 2027, 10:00 in the town.
var StartTime = time.Date(2027, time.March, 1, 2, 0, 0, 0, time.UTC)

// Server is one instance with a database of its own.
type Server struct {
	*app.App
	*local.Fakes
	Clock       *clockwork.FakeClock
	URL         string
	DatabaseURL string

	t          testing.TB
	httpServer *httptest.Server
}

type settings struct {
	variables          map[string]string
	adjustDependencies []func(*app.Dependencies)
}

// Option changes how NewServer builds the instance.
type Option func(*settings)

// WithVariable sets one configuration variable.
func WithVariable(name, value string) Option {
	return func(s *settings) { s.variables[name] = value }
}

// WithDependencies lets a test replace or remove external services.
func WithDependencies(adjust func(*app.Dependencies)) Option {
	return func(s *settings) { s.adjustDependencies = append(s.adjustDependencies, adjust) }
}

// NewServer starts an instance that stops when the test ends.
// For a second instance on the same data, pass WithVariable("DATABASE_URL", first.DatabaseURL).
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	chosen := settings{variables: map[string]string{"DATABASE_CONNECTIONS": "5"}}
	for _, option := range options {
		option(&chosen)
	}
	variables := maps.Clone(chosen.variables)
	if variables["DATABASE_URL"] == "" {
		variables["DATABASE_URL"] = CreateDatabase(t)
	}
	config, err := local.NewConfig(variables)
	require.NoError(t, err)

	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	fakes, err := local.StartFakes(s3mem.New(), logger)
	require.NoError(t, err)
	t.Cleanup(fakes.Close)

	clock := clockwork.NewFakeClockAt(StartTime)
	dependencies := fakes.BuildDependencies(clock)
	for _, adjust := range chosen.adjustDependencies {
		adjust(&dependencies)
	}
	instance, err := app.New(t.Context(), config, dependencies)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, instance.Close()) })

	forwardingResult := make(chan error, 1)
	go func() { forwardingResult <- instance.ForwardEvents(t.Context()) }()
	t.Cleanup(func() { require.NoError(t, <-forwardingResult) })

	httpServer := httptest.NewServer(instance.Handler)
	t.Cleanup(httpServer.Close)
	return &Server{
		App: instance, Fakes: fakes, Clock: clock, URL: httpServer.URL, DatabaseURL: config.DatabaseURL, t: t, httpServer: httpServer,
	}
}

// RunJobs runs every job that is due on the manual clock, and fails the test if one fails.
// A test that expects a failure calls Jobs.RunDueJobs.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.Jobs.RunDueJobs(context.Background()))
}

// NewGuest returns a client without a session.
func (s *Server) NewGuest() *Client {
	return &Client{server: s}
}

// NewUser returns a client for a new account that has roles and has accepted the terms.
func (s *Server) NewUser(roles ...model.Role) *Client {
	s.t.Helper()
	return s.NewUserWith(local.UserOptions{Roles: roles})
}

// NewUserWith returns a client for the account that options describes.
func (s *Server) NewUserWith(options local.UserOptions) *Client {
	s.t.Helper()
	user, token, err := local.SignIn(s.t.Context(), s.App, options)
	require.NoError(s.t, err)
	return &Client{server: s, ID: user.ID, Phone: user.Phone, Token: token}
}
