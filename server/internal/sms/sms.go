// Package sms sends text messages through the operator's gateway.
package sms

import (
	"context"

	"github.com/google/uuid"

	"zhenhao/server/internal/webhook"
)

// Template names a message that the operator registered with the SMS provider.
type Template string

// The templates and their parameters.
const (
	// TemplateVerificationCode has the parameter "code".
	TemplateVerificationCode Template = "verification_code"
	// TemplateOrderReminder has the parameter "pickupNumber".
	TemplateOrderReminder Template = "order_reminder"
)

// Message is one SMS. Chinese providers accept only registered templates, so it carries no free text.
type Message struct {
	Phone      string            `json:"phone"`
	Template   Template          `json:"template"`
	Parameters map[string]string `json:"parameters"`
}

// Gateway delivers messages.
type Gateway interface {
	Send(ctx context.Context, message Message) error
}

// HTTPGateway posts each message to the gateway's /messages route.
type HTTPGateway struct {
	Client *webhook.Client
}

// Send implements Gateway.
func (g HTTPGateway) Send(ctx context.Context, message Message) error {
	return g.Client.PostJSON(ctx, "/messages", uuid.NewString(), message, nil)
}
