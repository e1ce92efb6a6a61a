package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	taskType         = "job"
	workerCount      = 8
	dispatchInterval = 500 * time.Millisecond
	enqueueTimeout   = 2 * time.Second
)

// Run dispatches due jobs to asynq and executes its tasks until ctx is cancelled.
func (e *Executor) Run(ctx context.Context, redisClient redis.UniversalClient) error {
	server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:       workerCount,
		TaskCheckInterval: dispatchInterval,
		LogLevel:          asynq.FatalLevel,
	})
	if err := server.Start(asynq.HandlerFunc(e.processTask)); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()

	client := asynq.NewClientFromRedisClient(redisClient)
	ticker := time.NewTicker(dispatchInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
			if err := e.dispatchDueJobs(ctx, client); err != nil && ctx.Err() == nil {
				e.Logger.Error("dispatch jobs", "error", err)
			}
		}
	}
}

func (e *Executor) dispatchDueJobs(ctx context.Context, client *asynq.Client) error {
	for {
		dueJobs, err := e.leaseDueJobs(ctx)
		if err != nil {
			return err
		}
		for _, due := range dueJobs {
			if err := enqueueJob(ctx, client, due); err != nil {
				return fmt.Errorf("enqueue job %s: %w", due.Kind, err)
			}
		}
		if len(dueJobs) < batchSize {
			return nil
		}
	}
}

func enqueueJob(ctx context.Context, client *asynq.Client, due job) error {
	payload, err := json.Marshal(due)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err = client.EnqueueContext(ctx, asynq.NewTask(taskType, payload), asynq.MaxRetry(0))
	return err
}

// processTask reports no job failure to asynq, because the job's row schedules the retry.
func (e *Executor) processTask(ctx context.Context, task *asynq.Task) error {
	var due job
	if err := json.Unmarshal(task.Payload(), &due); err != nil {
		return fmt.Errorf("decode job payload: %w", err)
	}
	if err := e.runJob(ctx, due); err != nil {
		e.Logger.Error("run job", "error", err)
	}
	return nil
}
