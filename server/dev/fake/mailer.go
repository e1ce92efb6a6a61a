package fake

import (
	"context"
	"log/slog"

	"zhenhao/server/internal/mailer"
)

// Mailer records and logs email instead of sending it.
type Mailer struct {
	recorder[mailer.Message]
	Logger *slog.Logger
}

// Send implements mailer.Mailer.
func (m *Mailer) Send(_ context.Context, message mailer.Message) error {
	m.Logger.Info("fake email", "subject", message.Subject, "body", message.Body)
	return m.recordMessage(message)
}
