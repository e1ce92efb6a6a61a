package jobs_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/app"
	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/jobs"
)

const testKind jobs.Kind = "test"

// newExecutor returns an executor that knows only testKind, on a database without the application's jobs.
func newExecutor(t *testing.T, register func(*jobs.Registry)) (*apptest.Server, *jobs.Executor) {
	t.Helper()
	server := apptest.NewServer(t)
	require.NoError(t, server.DB.Exec("DELETE FROM jobs").Error)
	registry := jobs.NewRegistry()
	register(registry)
	executor := jobs.NewExecutor(server.Core, registry)
	require.NoError(t, executor.CreateRepeatingJobs(t.Context()))
	return server, executor
}

func newCountingExecutor(t *testing.T, result error) (*apptest.Server, *jobs.Executor, *int) {
	t.Helper()
	runCount := 0
	server, executor := newExecutor(t, func(registry *jobs.Registry) {
		registry.Handle(testKind, func(context.Context, uuid.UUID) error {
			runCount++
			return result
		})
	})
	return server, executor, &runCount
}

func TestJobWaitsUntilDue(t *testing.T) {
	server, executor, runCount := newCountingExecutor(t, nil)
	require.NoError(t, jobs.Schedule(server.DB, testKind, uuid.New(), server.Clock.Now().Add(time.Minute)))

	require.NoError(t, executor.RunDueJobs(t.Context()))

	assert.Zero(t, *runCount)
}

func TestSuccessfulJobRunsOnce(t *testing.T) {
	server, executor, runCount := newCountingExecutor(t, nil)
	require.NoError(t, jobs.Schedule(server.DB, testKind, uuid.New(), server.Clock.Now()))

	require.NoError(t, executor.RunDueJobs(t.Context()))
	server.Clock.Advance(time.Hour)
	require.NoError(t, executor.RunDueJobs(t.Context()))

	assert.Equal(t, 1, *runCount)
}

func TestRetryDelayDoubles(t *testing.T) {
	server, executor, runCount := newCountingExecutor(t, errors.New("gateway unavailable"))
	require.NoError(t, jobs.Schedule(server.DB, testKind, uuid.New(), server.Clock.Now()))

	var runCounts []int
	for range 4 {
		_ = executor.RunDueJobs(t.Context())
		runCounts = append(runCounts, *runCount)
		server.Clock.Advance(10 * time.Second)
	}

	assert.Equal(t, []int{1, 2, 2, 3}, runCounts)
}

func TestRepeatingJobRunsOncePerInterval(t *testing.T) {
	runCount := 0
	server, executor := newExecutor(t, func(registry *jobs.Registry) {
		registry.Repeat(testKind, time.Hour, func(context.Context) error {
			runCount++
			return nil
		})
	})

	for range 3 {
		require.NoError(t, executor.RunDueJobs(t.Context()))
		server.Clock.Advance(30 * time.Minute)
	}

	assert.Equal(t, 2, runCount)
}

func TestWorkerRunsJobThroughRedis(t *testing.T) {
	subjects := make(chan uuid.UUID, 1)
	server, executor := newExecutor(t, func(registry *jobs.Registry) {
		registry.Handle(testKind, func(_ context.Context, subjectID uuid.UUID) error {
			subjects <- subjectID
			return nil
		})
	})
	redisClient, err := app.NewRedisClient("redis://" + miniredis.RunT(t).Addr())
	require.NoError(t, err)
	result := make(chan error)
	go func() { result <- executor.Run(t.Context(), redisClient) }()
	t.Cleanup(func() { assert.NoError(t, errors.Join(<-result, redisClient.Close())) })
	expectedSubject := uuid.New()

	require.NoError(t, jobs.Schedule(server.DB, testKind, expectedSubject, server.Clock.Now()))

	select {
	case subject := <-subjects:
		assert.Equal(t, expectedSubject, subject)
	case <-time.After(time.Minute):
		t.Fatal("the job did not run")
	}
}
