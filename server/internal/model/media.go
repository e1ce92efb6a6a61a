package model

import (
	"time"

	"github.com/google/uuid"
)

// Media is an uploaded image. Its bytes are in object storage.
type Media struct {
	ID             uuid.UUID
	OwnerID        uuid.UUID
	Width          int
	Height         int
	UnreferencedAt *time.Time
	CreatedAt      time.Time
}

// TableName implements GORM's Tabler.
func (Media) TableName() string { return "media" }

// URL returns the image's stable path, relative to the API.
func (m Media) URL() string { return MediaURLPrefix + m.ID.String() }

// MediaURLPrefix precedes the media ID in every image URL.
const MediaURLPrefix = "/media/"

// MediaReference records that a field of a row shows an image.
type MediaReference struct {
	TargetType TargetType
	TargetID   uuid.UUID
	Field      string
	MediaID    uuid.UUID
}
