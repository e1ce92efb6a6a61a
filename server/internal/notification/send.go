// Package notification keeps each user's inbox and forwards its entries to the push service.
package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
)

// Message is a notification to store.
type Message struct {
	UserID uuid.UUID
	// ActorID is the resident who caused the message, who can be blocked. It stays zero for decisions and orders.
	ActorID uuid.UUID
	Title   locale.Text
	Body    locale.Text
	// TargetType and TargetID name what the app opens.
	TargetType model.TargetType
	TargetID   uuid.UUID
}

// Send stores message in the user's inbox; the realtime event and the push follow when tx commits.
func Send(tx *gorm.DB, now time.Time, message Message) error {
	row := model.Notification{
		ID:         model.NewID(),
		UserID:     message.UserID,
		ActorID:    lo.EmptyableToPtr(message.ActorID),
		Title:      model.JSON[locale.Text]{Data: message.Title},
		Body:       model.JSON[locale.Text]{Data: message.Body},
		TargetType: message.TargetType,
		TargetID:   message.TargetID,
		CreatedAt:  now,
	}
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("store notification: %w", err)
	}
	if err := jobs.Schedule(tx, pushJob, row.ID, now); err != nil {
		return err
	}
	return realtime.PublishToUser(tx, realtime.TopicNotification, row.ID, row.UserID)
}
