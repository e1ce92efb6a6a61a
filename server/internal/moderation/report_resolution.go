package moderation

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/media"
	"zhenhao/server/internal/model"
)

// Remedy is what a moderator does about a reported target.
type Remedy string

// The remedies. RemedyTakeDown applies to content and stores, RemedyResetProfile to users,
// and RemedySuspend to the owner of any target.
const (
	RemedyDismiss      Remedy = "dismiss"
	RemedyTakeDown     Remedy = "takeDown"
	RemedyResetProfile Remedy = "resetProfile"
	RemedySuspend      Remedy = "suspend"
)

// Resolution closes every open report of one target.
type Resolution struct {
	TargetType model.TargetType
	TargetID   uuid.UUID
	Remedy     Remedy
	// Reason is given to the target's owner; RemedyDismiss needs none.
	Reason string
	// ReportCount, if set, is the number of reports that the moderator saw.
	ReportCount *int
}

// ResolveReports applies the remedy and tells each reporter the outcome.
func (s *Service) ResolveReports(ctx context.Context, moderatorID uuid.UUID, resolution Resolution) error {
	return s.runAction(ctx, moderatorID, func(a action) error {
		// Takedowns also lock the target before its reports; the same order here avoids a deadlock.
		_, err := a.lockTarget(resolution.TargetType, resolution.TargetID)
		isTargetDeleted := errors.Is(err, errTargetNotFound)
		if err != nil && !isTargetDeleted {
			return err
		}
		oldest, err := a.lockOpenReports(resolution)
		if err != nil {
			return err
		}
		outcome, err := a.applyRemedy(resolution, oldest)
		if err != nil {
			return err
		}
		if isTargetDeleted && outcome == model.OutcomeDismissed {
			outcome = model.OutcomeTargetDeleted
		}
		return a.closeReports(resolution.TargetID, outcome)
	})
}

// lockOpenReports returns the oldest open report of the target.
func (a action) lockOpenReports(resolution Resolution) (model.Report, error) {
	var reports []model.Report
	err := a.tx.Clauses(database.ForUpdate).
		Where("state = 'open' AND target_type = ? AND target_id = ?", resolution.TargetType, resolution.TargetID).
		Order("created_at, id").Find(&reports).Error
	switch {
	case err != nil:
		return model.Report{}, fmt.Errorf("lock reports of %s: %w", resolution.TargetID, err)
	case len(reports) == 0:
		return model.Report{}, errReportsResolved
	case resolution.ReportCount != nil && *resolution.ReportCount != len(reports):
		return model.Report{}, errReportsChanged
	}
	return reports[0], audit.RequireImpartial(a.tx, a.moderatorID, lo.FromPtr(reports[0].OwnerID))
}

func (a action) applyRemedy(resolution Resolution, report model.Report) (model.ReportOutcome, error) {
	ownerID := lo.FromPtr(report.OwnerID)
	isUserTarget := report.TargetType == model.TargetUser
	switch {
	case resolution.Remedy == RemedyDismiss:
		return model.OutcomeDismissed, a.recordEntry(audit.Entry{
			Action: model.AuditDismissReports, SubjectID: ownerID, TargetType: report.TargetType, TargetID: report.TargetID,
			Summary: lo.FromPtr(report.Snapshot.Data).GetExcerpt(),
		})
	case resolution.Remedy == RemedySuspend:
		return model.OutcomeSuspended, a.suspendUser(ownerID, resolution.Reason)
	case resolution.Remedy == RemedyResetProfile && isUserTarget:
		return model.OutcomeProfileReset, a.resetProfile(ownerID, resolution.Reason)
	case resolution.Remedy == RemedyTakeDown && !isUserTarget:
		err := a.takeDownTarget(report.TargetType, report.TargetID, resolution.Reason)
		// A report that committed during the takedown is still open.
		if errors.Is(err, errAlreadyTakenDown) {
			return model.OutcomeTakenDown, nil
		}
		return model.OutcomeTakenDown, err
	}
	return "", errUnsuitableResolution
}

// closeReports resolves the open reports of targetID, if any, and notifies their reporters.
func (a action) closeReports(targetID uuid.UUID, outcome model.ReportOutcome) error {
	var reports []model.Report
	err := a.tx.Model(&reports).Clauses(clause.Returning{}).Where("state = 'open' AND target_id = ?", targetID).
		Updates(map[string]any{"state": model.ReportResolved, "outcome": outcome}).Error
	if err != nil {
		return fmt.Errorf("resolve reports of %s: %w", targetID, err)
	}
	for _, report := range reports {
		if err := media.DeleteReferences(a.tx, model.TargetReport, report.ID); err != nil {
			return err
		}
		if err := a.notifyReporter(report, outcome); err != nil {
			return err
		}
	}
	return nil
}
