// Command server is the production entry point. It reads its settings from the environment.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"zhenhao/server/internal/app"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

var errUsage = errors.New(`usage:
  server serve                  apply pending migrations, then serve the API and run jobs
  server migrate                apply pending migrations
  server grant-role PHONE ROLE  grant merchant, rider, productManager or moderator, creating the account if needed`)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, variables map[string]string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return serve(ctx, variables)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return migrate(ctx, variables)
	case len(arguments) == 3 && arguments[0] == "grant-role":
		return grantRole(ctx, variables, arguments[1], model.Role(arguments[2]))
	default:
		return errUsage
	}
}

func migrate(ctx context.Context, variables map[string]string) error {
	settings, err := app.ParseEnvironment[struct {
		DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	}](variables)
	if err != nil {
		return err
	}
	return database.Migrate(ctx, settings.DatabaseURL)
}

func grantRole(ctx context.Context, variables map[string]string, phone string, role model.Role) error {
	settings, dependencies, err := loadSettings(variables)
	if err != nil {
		return err
	}
	instance, err := app.New(ctx, settings.App, dependencies)
	if err != nil {
		return err
	}
	defer instance.Close()
	if err := instance.Services.Moderation.GrantRoleByPhone(ctx, phone, role); err != nil {
		return err
	}
	fmt.Printf("granted role %s\n", role)
	return nil
}

func serve(ctx context.Context, variables map[string]string) error {
	settings, dependencies, err := loadSettings(variables)
	if err != nil {
		return err
	}
	slog.SetDefault(dependencies.Logger)
	redisClient, err := app.NewRedisClient(settings.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()
	if err := checkRequiredServices(ctx, redisClient, dependencies.Bucket); err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.App.DatabaseURL); err != nil {
		return err
	}
	instance, err := app.New(ctx, settings.App, dependencies)
	if err != nil {
		return err
	}
	defer instance.Close()

	return instance.Serve(ctx, redisClient, map[string]http.Handler{
		settings.ListenAddress:  instance.Handler,
		settings.MetricsAddress: promhttp.HandlerFor(instance.Metrics, promhttp.HandlerOpts{}),
	})
}
