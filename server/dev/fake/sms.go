package fake

import (
	"context"
	"log/slog"
	"slices"

	"zhenhao/server/internal/sms"
)

// SMSGateway records and logs messages instead of sending them.
type SMSGateway struct {
	recorder[sms.Message]
	Logger *slog.Logger
}

// Send implements sms.Gateway.
func (g *SMSGateway) Send(_ context.Context, message sms.Message) error {
	g.Logger.Info("fake SMS", "phone", message.Phone, "template", message.Template, "parameters", message.Parameters)
	return g.recordMessage(message)
}

// GetLastCode returns the newest verification code sent to phone, or "" if there is none.
func (g *SMSGateway) GetLastCode(phone string) string {
	for _, message := range slices.Backward(g.GetMessages()) {
		if message.Phone == phone && message.Template == sms.TemplateVerificationCode {
			return message.Parameters["code"]
		}
	}
	return ""
}
