package model

import (
	"time"

	"github.com/google/uuid"
)

// NewsPost is an item of the local news feed.
type NewsPost struct {
	Content
	Text      string
	ImageURLs StringArray `gorm:"column:image_urls"`
	LikeCount int
}

// Comment is a reply to a NewsPost.
type Comment struct {
	Content
	PostID uuid.UUID
	Text   string
}

// Like records that a user likes a NewsPost. NewsPost.LikeCount counts these rows.
type Like struct {
	PostID    uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}
