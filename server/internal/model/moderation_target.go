package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// ContentSnapshot holds the published fields of any moderation target.
type ContentSnapshot struct {
	// Title is a listing title, a product or store name, or a nickname.
	Title        *string  `json:"title"`
	Text         *string  `json:"text"`
	ImageURLs    []string `json:"imageUrls"`
	Category     *string  `json:"category"`
	PropertyDeal *string  `json:"propertyDeal"`
	PriceFen     *int64   `json:"priceFen"`
	PriceMaxFen  *int64   `json:"priceMaxFen"`
	PriceUnit    *string  `json:"priceUnit"`
	ContactPhone *string  `json:"contactPhone"`
	AreaName     *string  `json:"areaName"`
	Lat          *float64 `json:"lat"`
	Lng          *float64 `json:"lng"`
}

const excerptLength = 40

// GetExcerpt returns the title, or else the start of the text.
func (s ContentSnapshot) GetExcerpt() string {
	return BuildExcerpt(lo.FromPtr(lo.CoalesceOrEmpty(s.Title, s.Text)))
}

// BuildExcerpt returns the start of text, for a notification or an audit entry.
func BuildExcerpt(text string) string {
	characters := []rune(text)
	if len(characters) <= excerptLength {
		return text
	}
	return string(characters[:excerptLength]) + "…"
}

// ModerationTarget is a row of the moderation_targets view. Stores and users are always approved.
type ModerationTarget struct {
	TargetType TargetType
	ID         uuid.UUID
	OwnerID    uuid.UUID
	// ParentID is the post of a comment or the industry entry of a product.
	ParentID       *uuid.UUID
	Status         Status
	ContentVersion int
	SubmittedAt    time.Time
	PublishedAt    *time.Time
	TakenDownAt    *time.Time
	Content        JSON[ContentSnapshot]
}

// ApprovedSnapshot is the last approved version of a target.
type ApprovedSnapshot struct {
	TargetID uuid.UUID `gorm:"primaryKey"`
	OwnerID  uuid.UUID
	Content  JSON[ContentSnapshot]
}

// ManagedUser is a row of the managed_users view. The JSON names are its columns, for rows read with to_jsonb.
type ManagedUser struct {
	ID                  uuid.UUID   `json:"id"`
	Nickname            string      `json:"nickname"`
	AvatarURL           *string     `json:"avatar_url"`
	Phone               string      `json:"phone"`
	Roles               StringArray `json:"roles"`
	SuspendedAt         *time.Time  `json:"suspended_at"`
	DeletionRequestedAt *time.Time  `json:"deletion_requested_at"`
	CreatedAt           time.Time   `json:"created_at"`
	ApprovedCount       int         `json:"approved_count"`
	RejectedCount       int         `json:"rejected_count"`
	TakedownCount       int         `json:"takedown_count"`
}

// RiskKeyword flags the pending content that contains it.
type RiskKeyword struct {
	ID                uuid.UUID
	Keyword           string
	NormalizedKeyword string
}
