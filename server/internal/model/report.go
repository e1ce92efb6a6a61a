package model

import (
	"time"

	"github.com/google/uuid"
)

// ReportState tells whether a report awaits a moderator.
type ReportState string

// The report states.
const (
	ReportOpen     ReportState = "open"
	ReportResolved ReportState = "resolved"
)

// ReportOutcome is what the reporter learns about a resolved report.
type ReportOutcome string

// The report outcomes.
const (
	OutcomeDismissed     ReportOutcome = "dismissed"
	OutcomeTargetDeleted ReportOutcome = "targetDeleted"
	OutcomeTakenDown     ReportOutcome = "takenDown"
	OutcomeProfileReset  ReportOutcome = "profileReset"
	OutcomeSuspended     ReportOutcome = "suspended"
)

// Report is one user's complaint about one target.
type Report struct {
	ID         uuid.UUID
	ReporterID uuid.UUID
	TargetType TargetType
	TargetID   uuid.UUID
	// OwnerID and Snapshot are empty once the account that owned the target is purged.
	OwnerID   *uuid.UUID
	Snapshot  JSON[*ContentSnapshot]
	Reason    string
	State     ReportState
	Outcome   *ReportOutcome
	CreatedAt time.Time
}
