// Package push hands notifications to the operator's push gateway.
package push

import (
	"context"

	"github.com/google/uuid"

	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/webhook"
)

// Device is one signed-in installation.
type Device struct {
	Token    string          `json:"token"`
	Platform string          `json:"platform"`
	Language locale.Language `json:"language"`
}

// Message is one notification for all of a user's devices.
type Message struct {
	ID         uuid.UUID   `json:"id"`
	Title      locale.Text `json:"title"`
	Body       locale.Text `json:"body"`
	TargetType string      `json:"targetType"`
	TargetID   uuid.UUID   `json:"targetId"`
	// Devices lists the installations that are signed in now; the gateway must send to no other.
	Devices []Device `json:"devices"`
}

// Service registers devices and delivers messages.
type Service interface {
	Register(ctx context.Context, device Device) error
	Send(ctx context.Context, userID uuid.UUID, message Message) error
}

// HTTPService posts to the gateway's /devices and /messages routes.
type HTTPService struct {
	Client *webhook.Client
}

// Register implements Service.
func (s HTTPService) Register(ctx context.Context, device Device) error {
	return s.Client.PostJSON(ctx, "/devices", uuid.NewString(), device, nil)
}

// Send implements Service.
func (s HTTPService) Send(ctx context.Context, userID uuid.UUID, message Message) error {
	payload := struct {
		Message
		UserID uuid.UUID `json:"userId"`
	}{message, userID}
	return s.Client.PostJSON(ctx, "/messages", message.ID.String(), payload, nil)
}
