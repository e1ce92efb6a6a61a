// Package jobs runs durable background work. A job is a PostgreSQL row until it succeeds;
// asynq only distributes due rows to workers, so losing Redis delays work and loses none.
package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/model"
)

// Kind names a type of job.
type Kind string

// Handler runs one job. It must be idempotent: an error or a crash runs it again, with backoff and no attempt limit.
type Handler func(ctx context.Context, subjectID uuid.UUID) error

type job struct {
	ID        uuid.UUID
	Kind      Kind
	SubjectID uuid.UUID
	// RunAt is when the job is next due. Dispatching or starting it moves RunAt forward as a lease.
	RunAt        time.Time
	AttemptCount int
}

// Schedule stores a job in tx, replacing any job with the same kind and subjectID.
func Schedule(tx *gorm.DB, kind Kind, subjectID uuid.UUID, runAt time.Time) error {
	// Replacing the ID keeps a running attempt of the earlier job from deleting the new one.
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "kind"}, {Name: "subject_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "run_at", "attempt_count"}),
	}).Create(&job{ID: model.NewID(), Kind: kind, SubjectID: subjectID, RunAt: runAt}).Error
	if err != nil {
		return fmt.Errorf("schedule job %s: %w", kind, err)
	}
	return nil
}

// Cancel deletes the job with kind and subjectID, if there is one.
func Cancel(tx *gorm.DB, kind Kind, subjectID uuid.UUID) error {
	if err := tx.Delete(&job{}, "kind = ? AND subject_id = ?", kind, subjectID).Error; err != nil {
		return fmt.Errorf("cancel job %s: %w", kind, err)
	}
	return nil
}

// Registry maps each kind to its handler.
type Registry struct {
	handlers  map[Kind]Handler
	intervals map[Kind]time.Duration
}

// NewRegistry returns an empty registry.
func NewRegistry() *Registry {
	return &Registry{handlers: map[Kind]Handler{}, intervals: map[Kind]time.Duration{}}
}

// Handle registers the handler for jobs that Schedule stores.
func (r *Registry) Handle(kind Kind, handler Handler) {
	r.handlers[kind] = handler
}

// Repeat registers a job that runs once per interval across all instances.
func (r *Registry) Repeat(kind Kind, interval time.Duration, run func(ctx context.Context) error) {
	r.handlers[kind] = func(ctx context.Context, _ uuid.UUID) error { return run(ctx) }
	r.intervals[kind] = interval
}
