package model

import (
	"time"

	"github.com/google/uuid"

	"zhenhao/server/internal/locale"
)

// Notification is one inbox entry.
type Notification struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	ActorID    *uuid.UUID
	Title      JSON[locale.Text]
	Body       JSON[locale.Text]
	TargetType TargetType
	TargetID   uuid.UUID
	ReadAt     *time.Time
	CreatedAt  time.Time
}

// PushToken identifies one installation. It is deleted with the session that registered it.
type PushToken struct {
	Token     string `gorm:"primaryKey"`
	SessionID uuid.UUID
	Platform  string
	Language  locale.Language
}
