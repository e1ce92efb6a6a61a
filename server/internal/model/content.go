package model

import (
	"time"

	"github.com/google/uuid"
)

// Status is the moderation state of a piece of content.
type Status string

// The moderation states.
const (
	StatusPending  Status = "pending"
	StatusApproved Status = "approved"
	StatusRejected Status = "rejected"
	StatusClosed   Status = "closed"
)

// TargetType names the kind of row that a decision, report, notification or media reference points to.
type TargetType string

// The target types.
const (
	TargetListing   TargetType = "listing"
	TargetNews      TargetType = "news"
	TargetComment   TargetType = "comment"
	TargetProduct   TargetType = "product"
	TargetProfile   TargetType = "profile"
	TargetUser      TargetType = "user"
	TargetStore     TargetType = "store"
	TargetMenuItem  TargetType = "menuItem"
	TargetOrder     TargetType = "order"
	TargetAfterSale TargetType = "afterSale"
	// TargetMerchantOrder and TargetRiderOrder open an order in the console of that role.
	TargetMerchantOrder TargetType = "merchantOrder"
	TargetRiderOrder    TargetType = "riderOrder"
	TargetReport        TargetType = "report"
)

// Content holds the columns that every moderated table shares.
type Content struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	Status  Status
	// ContentVersion increases with each edit; a decision names the version that it applies to.
	ContentVersion int
	RejectReason   *string
	// SubmittedAt is when the current version entered the moderation queue.
	SubmittedAt time.Time
	// PublishedAt is set by the first approval and orders public lists.
	PublishedAt *time.Time
	TakenDownAt *time.Time
	CreatedAt   time.Time
	UpdatedAt   time.Time
}

// NewContent returns the shared columns of a first, pending version.
func NewContent(id, ownerID uuid.UUID, now time.Time) Content {
	return Content{
		ID: id, OwnerID: ownerID, Status: StatusPending, ContentVersion: 1,
		SubmittedAt: now, CreatedAt: now, UpdatedAt: now,
	}
}

// BuildResubmissionColumns returns the column updates that send an edit of previousVersion back to the queue.
func BuildResubmissionColumns(previousVersion int, now time.Time) map[string]any {
	return map[string]any{
		"status":          StatusPending,
		"content_version": previousVersion + 1,
		"reject_reason":   nil,
		"submitted_at":    now,
		"updated_at":      now,
	}
}
