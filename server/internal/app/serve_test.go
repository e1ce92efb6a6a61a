package app_test

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net"
	"net/http"
	"syscall"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/app"
	"zhenhao/server/internal/apptest"
)

// prepareServe returns a function that serves the API at address and writes the log to logOutput.
func prepareServe(t *testing.T, address string, logOutput io.Writer) func(context.Context) error {
	server := apptest.NewServer(t)
	server.Logger = slog.New(slog.NewJSONHandler(logOutput, nil))
	redisClient, err := app.NewRedisClient("redis://" + miniredis.RunT(t).Addr())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })
	return func(ctx context.Context) error {
		return server.Serve(ctx, redisClient, map[string]http.Handler{address: server.Handler})
	}
}

func TestOccupiedAddressIsNotLoggedAsServing(t *testing.T) {
	occupied, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer occupied.Close()
	var logOutput bytes.Buffer

	err = prepareServe(t, occupied.Addr().String(), &logOutput)(t.Context())

	assert.ErrorIs(t, err, syscall.EADDRINUSE)
	assert.Empty(t, logOutput.String())
}

func TestLoggedAddressAnswersRequests(t *testing.T) {
	logReader, logWriter := io.Pipe()
	serve := prepareServe(t, "127.0.0.1:0", logWriter)
	result := make(chan error)
	go func() {
		err := serve(t.Context())
		logWriter.CloseWithError(err)
		result <- err
	}()
	t.Cleanup(func() { assert.NoError(t, <-result) })
	var entry struct{ Address string }
	require.NoError(t, json.NewDecoder(logReader).Decode(&entry))

	response, err := http.Get("http://" + entry.Address + "/healthz")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Less(t, response.StatusCode, http.StatusMultipleChoices)
}
