// Package moderation reviews content before publication and acts on content and accounts afterwards.
package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/core"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/mailer"
	"zhenhao/server/internal/realtime"
)

const (
	maxReasonLength         = 200
	backlogCheckInterval    = 5 * time.Minute
	snapshotCleanupInterval = time.Hour
)

// Config holds the moderation settings.
type Config struct {
	// BacklogAge is how long the oldest pending item waits before the operator gets an email.
	BacklogAge       time.Duration `env:"MODERATION_BACKLOG_AGE" envDefault:"2h"`
	DailyReportLimit int           `env:"REPORTS_PER_DAY" envDefault:"50"`
}

// Service implements the moderator's tools and the residents' reports.
type Service struct {
	core.Core
	config Config
	mailer mailer.Mailer
}

// NewService returns the service. operatorMailer is nil when mail is not configured.
func NewService(c core.Core, config Config, operatorMailer mailer.Mailer) *Service {
	return &Service{Core: c, config: config, mailer: operatorMailer}
}

// RegisterJobs adds the backlog check and the snapshot clean-up to registry.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	registry.Repeat("moderation.cleanSnapshots", snapshotCleanupInterval, s.deleteOrphanedSnapshots)
	if s.mailer != nil {
		registry.Repeat("moderation.checkBacklog", backlogCheckInterval, s.checkBacklog)
	}
}

// action is the transaction, author and time of one moderator action.
type action struct {
	tx *gorm.DB
	// moderatorID is zero for the command line.
	moderatorID uuid.UUID
	now         time.Time
}

// runAction runs perform in a transaction. On commit, every moderator's app refreshes.
func (s *Service) runAction(ctx context.Context, moderatorID uuid.UUID, perform func(action) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := perform(action{tx: tx, moderatorID: moderatorID, now: s.Clock.Now()}); err != nil {
			return err
		}
		return realtime.PublishToModerators(tx, uuid.Nil)
	})
}

func (a action) recordEntry(entry audit.Entry) error {
	entry.ModeratorID = a.moderatorID
	return audit.Record(a.tx, a.now, entry)
}

func cleanReason(reason string) (string, error) {
	var validator input.Validator
	reason = validator.CleanText("reason", reason, 1, maxReasonLength)
	return reason, validator.Err()
}
