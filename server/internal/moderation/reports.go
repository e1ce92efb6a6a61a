package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/media"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/quota"
	"zhenhao/server/internal/realtime"
)

// CreateReport stores a report with a snapshot of the target, which a later edit or deletion does not change.
func (s *Service) CreateReport(
	ctx context.Context, reporterID uuid.UUID, targetType model.TargetType, targetID uuid.UUID, reason string,
) (model.Report, error) {
	reason, err := cleanReason(reason)
	if err != nil {
		return model.Report{}, err
	}
	report := model.Report{
		ID: model.NewID(), ReporterID: reporterID, TargetType: targetType, TargetID: targetID,
		Reason: reason, State: model.ReportOpen, CreatedAt: s.Clock.Now(),
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		target, err := findPublicTarget(tx, targetType, targetID)
		if err != nil {
			return err
		}
		if target.OwnerID == reporterID {
			return errOwnTargetReport
		}
		report.OwnerID, report.Snapshot.Data = &target.OwnerID, &target.Content.Data
		return s.storeReport(tx, report)
	})
	return report, err
}

func (s *Service) storeReport(tx *gorm.DB, report model.Report) error {
	err := tx.Create(&report).Error
	if database.IsUniqueViolation(err) {
		return errDuplicateReport
	}
	if err != nil {
		return fmt.Errorf("store report: %w", err)
	}
	dailyReports := quota.Counter{Name: "report", Limit: s.config.DailyReportLimit, Message: messageReportQuota, Town: s.Town}
	if err := dailyReports.Consume(tx, report.ReporterID.String(), report.CreatedAt); err != nil {
		return err
	}
	// The references keep the snapshot's images from clean-up if their owner removes them.
	err = media.SetReferences(tx, *report.OwnerID, model.TargetReport, report.ID, "targetId", report.Snapshot.Data.ImageURLs)
	if err != nil {
		return err
	}
	return realtime.PublishToModerators(tx, uuid.Nil)
}

// findPublicTarget ignores blocks, so that a user can report someone whom they have just blocked.
func findPublicTarget(db *gorm.DB, targetType model.TargetType, id uuid.UUID) (model.ModerationTarget, error) {
	guest := model.Viewer{}
	publicParent := db.Table("moderation_targets AS parent").Select("1").
		Where("parent.id = moderation_targets.parent_id").Scopes(model.ScopePublic("parent", guest))
	publicTargets := db.Scopes(model.ScopePublic("moderation_targets", guest)).Where("parent_id IS NULL OR EXISTS (?)", publicParent)
	return findTarget(publicTargets, targetType, id)
}
