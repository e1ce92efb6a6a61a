package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm/clause"

	"zhenhao/server/internal/core"
	"zhenhao/server/internal/model"
)

const (
	batchSize = 200
	// dispatchLease is how long a dispatched job may wait in Redis before it is dispatched again.
	dispatchLease = 20 * time.Second
	// attemptTimeout is shorter than attemptLease, so that two attempts of one job never overlap.
	attemptTimeout = 45 * time.Second
	attemptLease   = time.Minute
	minRetryDelay  = 10 * time.Second
)

// Executor moves job rows through their states: due, leased, then deleted or due again.
type Executor struct {
	core.Core
	registry *Registry
}

// NewExecutor returns an executor for the handlers in registry.
func NewExecutor(c core.Core, registry *Registry) *Executor {
	return &Executor{Core: c, registry: registry}
}

// CreateRepeatingJobs stores the row of each repeating job that has none yet.
func (e *Executor) CreateRepeatingJobs(ctx context.Context) error {
	for kind := range e.registry.intervals {
		row := job{ID: model.NewID(), Kind: kind, RunAt: e.Clock.Now()}
		if err := e.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err != nil {
			return fmt.Errorf("create repeating job %s: %w", kind, err)
		}
	}
	return nil
}

// RunDueJobs runs jobs in the calling goroutine until none is due, and returns the handlers' errors.
func (e *Executor) RunDueJobs(ctx context.Context) error {
	var failures error
	for {
		dueJobs, err := e.leaseDueJobs(ctx)
		if err != nil || len(dueJobs) == 0 {
			return errors.Join(failures, err)
		}
		for _, due := range dueJobs {
			failures = errors.Join(failures, e.runJob(ctx, due))
		}
	}
}

func (e *Executor) leaseDueJobs(ctx context.Context) ([]job, error) {
	now := e.Clock.Now()
	var leased []job
	err := e.DB.WithContext(ctx).Raw(`
		WITH due AS (SELECT id, run_at FROM jobs WHERE run_at <= ? ORDER BY run_at LIMIT ? FOR UPDATE SKIP LOCKED),
		leased AS (UPDATE jobs SET run_at = ? FROM due WHERE jobs.id = due.id RETURNING jobs.*, due.run_at AS due_at)
		SELECT id, kind, subject_id, run_at, attempt_count FROM leased ORDER BY due_at, id`,
		now, batchSize, now.Add(dispatchLease)).Scan(&leased).Error
	if err != nil {
		return nil, fmt.Errorf("lease due jobs: %w", err)
	}
	return leased, nil
}

// runJob runs one attempt. The guard on attempt_count drops a duplicate or outdated delivery.
func (e *Executor) runJob(ctx context.Context, due job) error {
	db := e.DB.WithContext(ctx)
	claim := db.Exec(`UPDATE jobs SET attempt_count = attempt_count + 1, run_at = ? WHERE id = ? AND attempt_count = ?`,
		e.Clock.Now().Add(attemptLease), due.ID, due.AttemptCount)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}
	if err := e.callHandler(ctx, due); err != nil {
		retryAt := e.Clock.Now().Add(GetRetryDelay(minRetryDelay, due.AttemptCount))
		return errors.Join(
			fmt.Errorf("job %s for subject %s, attempt %d: %w", due.Kind, due.SubjectID, due.AttemptCount+1, err),
			db.Exec(`UPDATE jobs SET run_at = ? WHERE id = ?`, retryAt, due.ID).Error)
	}
	if interval, isRepeating := e.registry.intervals[due.Kind]; isRepeating {
		return Schedule(db, due.Kind, due.SubjectID, e.Clock.Now().Add(interval))
	}
	return db.Delete(&job{ID: due.ID}).Error
}

func (e *Executor) callHandler(ctx context.Context, due job) error {
	handler, isRegistered := e.registry.handlers[due.Kind]
	if !isRegistered {
		return errors.New("no handler is registered for this kind")
	}
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	return handler(ctx, due.SubjectID)
}

// CountRetryingJobs returns the number of unfinished jobs that have been attempted more than once.
func (e *Executor) CountRetryingJobs(ctx context.Context) (int64, error) {
	var jobCount int64
	err := e.DB.WithContext(ctx).Model(&job{}).Where("attempt_count > 1").Count(&jobCount).Error
	return jobCount, err
}
