package model

import (
	"time"

	"github.com/google/uuid"
)

// AIMessageRole is the author of a chat message.
type AIMessageRole string

// The authors of chat messages.
const (
	AIMessageRoleUser      AIMessageRole = "user"
	AIMessageRoleAssistant AIMessageRole = "assistant"
)

// AIMessage is one turn of a user's conversation with the assistant.
type AIMessage struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Role      AIMessageRole
	Text      string
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (AIMessage) TableName() string { return "ai_messages" }
