package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/core"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/push"
	"zhenhao/server/internal/realtime"
)

const (
	pushJob    jobs.Kind = "notification.push"
	cleanupJob jobs.Kind = "notification.cleanup"
	retention            = 90 * 24 * time.Hour
)

// Service reads and updates inboxes.
type Service struct {
	core.Core
	// pushService is nil when no push gateway is configured.
	pushService push.Service
}

// NewService returns the inbox service.
func NewService(c core.Core, pushService push.Service) *Service {
	return &Service{Core: c, pushService: pushService}
}

// RegisterJobs adds push delivery and the removal of old entries.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	registry.Handle(pushJob, s.pushNotification)
	registry.Repeat(cleanupJob, 24*time.Hour, func(ctx context.Context) error {
		return s.DB.WithContext(ctx).Delete(&model.Notification{}, "created_at < ?", s.Clock.Now().Add(-retention)).Error
	})
}

// ListNotifications returns one page of viewer's inbox, newest first.
func (s *Service) ListNotifications(
	ctx context.Context, viewer model.Viewer, cursor *string,
) (database.Page[model.Notification], error) {
	return database.FindPage(s.queryInbox(ctx, viewer), database.Order{TimeColumn: "created_at", IDColumn: "id"}, cursor,
		func(row model.Notification) database.Cursor { return database.Cursor{Time: row.CreatedAt, ID: row.ID} })
}

// CountUnread returns the number on viewer's inbox badge.
func (s *Service) CountUnread(ctx context.Context, viewer model.Viewer) (int, error) {
	var unreadCount int64
	if err := s.queryInbox(ctx, viewer).Where("read_at IS NULL").Count(&unreadCount).Error; err != nil {
		return 0, fmt.Errorf("count unread notifications: %w", err)
	}
	return int(unreadCount), nil
}

// MarkRead marks the entries in ids as read, or the whole inbox when ids is nil.
func (s *Service) MarkRead(ctx context.Context, viewer model.Viewer, ids *[]uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		query := tx.Model(&model.Notification{}).Where("user_id = ? AND read_at IS NULL", viewer.ID)
		if ids != nil {
			query = query.Where("id IN ?", *ids)
		}
		result := query.Update("read_at", s.Clock.Now())
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return realtime.PublishToUser(tx, realtime.TopicNotification, uuid.Nil, viewer.ID)
	})
}

func (s *Service) queryInbox(ctx context.Context, viewer model.Viewer) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&model.Notification{}).
		Where("user_id = ?", viewer.ID).
		Where(model.BuildVisibleUserCondition("notifications.actor_id", viewer))
}
