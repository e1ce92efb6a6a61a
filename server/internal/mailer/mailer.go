// Package mailer sends email to the operator.
package mailer

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"

	"github.com/samber/lo"
	"github.com/wneessen/go-mail"
)

// Message is a plain-text email.
type Message struct {
	Subject string
	Body    string
}

// Mailer delivers messages to the operator's address.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// Config describes the SMTP server. An empty Host turns mail off.
type Config struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM"`
	To       string `env:"MAIL_TO"`
}

// SMTPMailer implements Mailer with go-mail.
type SMTPMailer struct {
	client *mail.Client
	config Config
}

// NewSMTPMailer validates config and returns its mailer. It connects on each Send.
func NewSMTPMailer(config Config) (*SMTPMailer, error) {
	tlsOption, isKnown := map[string]mail.Option{
		"starttls": mail.WithTLSPolicy(mail.TLSMandatory),
		"implicit": mail.WithSSL(),
		"none":     mail.WithTLSPolicy(mail.NoTLS),
	}[config.TLS]
	if err := errors.Join(
		validateAddress("MAIL_FROM", config.From),
		validateAddress("MAIL_TO", config.To),
		lo.Validate(isKnown, "SMTP_TLS must be starttls, implicit or none"),
	); err != nil {
		return nil, err
	}
	options := []mail.Option{tlsOption, mail.WithPort(config.Port)}
	if config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_HOST and SMTP_PORT: %w", err)
	}
	return &SMTPMailer{client: client, config: config}, nil
}

func validateAddress(variableName, address string) error {
	if _, err := netmail.ParseAddress(address); err != nil {
		return fmt.Errorf("%s must be an email address: %w", variableName, err)
	}
	return nil
}

// Send implements Mailer.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	email := mail.NewMsg()
	if err := errors.Join(email.From(m.config.From), email.To(m.config.To)); err != nil {
		return fmt.Errorf("address email: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(mail.TypeTextPlain, message.Body)
	if err := m.client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}
