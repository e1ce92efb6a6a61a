package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/push"
)

// maxPushAge ends the retries of a push that is too old to be useful.
const maxPushAge = 24 * time.Hour

var errPushUnavailable = apperror.Unavailable("push_unavailable", locale.Text{
	Chinese: "暂时无法开启推送，消息仍会出现在消息列表里",
	English: "Push notifications are unavailable for now. Messages still arrive in your inbox.",
})

// RegisterDevice binds device to viewer's session, taking it from any account that used the installation before.
func (s *Service) RegisterDevice(ctx context.Context, viewer model.Viewer, device push.Device) error {
	row := model.PushToken{Token: device.Token, SessionID: viewer.SessionID, Platform: device.Platform, Language: device.Language}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&model.PushToken{}, "token = ? OR session_id = ?", row.Token, row.SessionID).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error
	})
	if err != nil {
		return fmt.Errorf("store push token: %w", err)
	}
	if s.pushService == nil {
		return nil
	}
	if err := s.pushService.Register(ctx, device); err != nil {
		return errPushUnavailable.WithCause(err)
	}
	return nil
}

func (s *Service) pushNotification(ctx context.Context, id uuid.UUID) error {
	if s.pushService == nil {
		return nil
	}
	db := s.DB.WithContext(ctx)
	var row model.Notification
	if err := db.Take(&row, "id = ? AND created_at > ?", id, s.Clock.Now().Add(-maxPushAge)).Error; err != nil {
		return database.ReplaceNotFound(err, nil)
	}
	// An entry that the inbox hides, because its actor is blocked or hidden, is not pushed.
	if err := s.queryInbox(ctx, model.Viewer{ID: row.UserID}).Take(&row).Error; err != nil {
		return database.ReplaceNotFound(err, nil)
	}
	devices := []push.Device{}
	err := db.Model(&model.PushToken{}).Joins("JOIN sessions ON sessions.id = push_tokens.session_id").
		Where("sessions.user_id = ?", row.UserID).Find(&devices).Error
	if err != nil {
		return fmt.Errorf("load push tokens: %w", err)
	}
	return s.pushService.Send(ctx, row.UserID, push.Message{
		ID: row.ID, Title: row.Title.Data, Body: row.Body.Data,
		TargetType: string(row.TargetType), TargetID: row.TargetID, Devices: devices,
	})
}
