package fake

import (
	"context"
	"log/slog"

	"github.com/google/uuid"

	"zhenhao/server/internal/push"
)

// PushDelivery is one call to PushService.Send.
type PushDelivery struct {
	push.Message
	UserID uuid.UUID
}

// PushService records and logs messages instead of sending them.
type PushService struct {
	recorder[PushDelivery]
	Logger *slog.Logger
}

// Register implements push.Service.
func (s *PushService) Register(_ context.Context, device push.Device) error {
	s.Logger.Debug("fake push registration", "platform", device.Platform)
	return nil
}

// Send implements push.Service.
func (s *PushService) Send(_ context.Context, userID uuid.UUID, message push.Message) error {
	s.Logger.Info("fake push", "user_id", userID, "title", message.Title.Chinese)
	return s.recordMessage(PushDelivery{Message: message, UserID: userID})
}
