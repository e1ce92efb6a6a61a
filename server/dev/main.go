// Command dev runs the server with in-process stand-ins for everything but PostgreSQL, and a seeded town.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/jonboulle/clockwork"

	"zhenhao/server/dev/local"
	"zhenhao/server/dev/seed"
	"zhenhao/server/internal/app"
	"zhenhao/server/internal/database"
)

type options struct {
	// Host is loopback by default, because the /dev routes sign anyone in. A phone needs 0.0.0.0.
	Host string `env:"HOST" envDefault:"127.0.0.1"`
	Port string `env:"PORT" envDefault:"8080"`
	// DataDirectory holds the uploaded objects.
	DataDirectory      string     `env:"DATA_DIRECTORY" envDefault:".data"`
	DropDatabaseOnExit bool       `env:"DROP_DATABASE_ON_EXIT"`
	LogLevel           slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	variables := env.ToMap(os.Environ())
	devOptions, err := app.ParseEnvironment[options](variables)
	if err != nil {
		return err
	}
	config, err := local.NewConfig(variables)
	if err != nil {
		return err
	}
	if err := local.CreateDatabase(ctx, config.DatabaseURL); err != nil {
		return err
	}
	if devOptions.DropDatabaseOnExit {
		defer func() { err = errors.Join(err, local.DropDatabase(context.WithoutCancel(ctx), config.DatabaseURL)) }()
	}
	if err := database.Migrate(ctx, config.DatabaseURL); err != nil {
		return err
	}
	return serve(ctx, config, devOptions)
}

func serve(ctx context.Context, config app.Config, devOptions options) error {
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: devOptions.LogLevel}))
	fakes, err := startPersistentFakes(devOptions.DataDirectory, logger)
	if err != nil {
		return err
	}
	defer fakes.Close()
	instance, err := app.New(ctx, config, fakes.BuildDependencies(clockwork.NewRealClock()))
	if err != nil {
		return err
	}
	defer instance.Close()
	if err := seed.SeedIfEmpty(ctx, instance); err != nil {
		return err
	}

	redisServer, err := miniredis.Run()
	if err != nil {
		return fmt.Errorf("start miniredis: %w", err)
	}
	defer redisServer.Close()
	redisClient, err := app.NewRedisClient("redis://" + redisServer.Addr())
	if err != nil {
		return err
	}
	defer redisClient.Close()

	address := net.JoinHostPort(devOptions.Host, devOptions.Port)
	return instance.Serve(ctx, redisClient, map[string]http.Handler{address: newRouter(instance, fakes)})
}

func startPersistentFakes(dataDirectory string, logger *slog.Logger) (*local.Fakes, error) {
	if err := os.MkdirAll(dataDirectory, 0o750); err != nil {
		return nil, fmt.Errorf("create DATA_DIRECTORY: %w", err)
	}
	fileSystem, err := s3afero.FsPath(dataDirectory, 0)
	if err != nil {
		return nil, fmt.Errorf("open DATA_DIRECTORY: %w", err)
	}
	objects, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return nil, fmt.Errorf("open object store in DATA_DIRECTORY: %w", err)
	}
	return local.StartFakes(objects, logger)
}
