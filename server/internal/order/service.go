// Package order implements food orders from the quote to after-sales, with payments and refunds.
package order

import (
	"time"

	"zhenhao/server/internal/core"
	"zhenhao/server/internal/jobs"
	"zhenhao/server/internal/payment"
	"zhenhao/server/internal/quota"
	"zhenhao/server/internal/sms"
)

const (
	paymentTimeout           = 15 * time.Minute
	reminderDelay            = 2 * time.Minute
	acceptanceTimeout        = 10 * time.Minute
	escalationDelay          = 3 * time.Hour
	afterSaleWindow          = 7 * 24 * time.Hour
	afterSaleResponseTimeout = 24 * time.Hour
)

const (
	paymentTimeoutJob    jobs.Kind = "order_payment_timeout"
	reminderJob          jobs.Kind = "order_reminder"
	acceptanceTimeoutJob jobs.Kind = "order_acceptance_timeout"
	refundJob            jobs.Kind = "order_refund"
)

// Config holds the operator's settings.
type Config struct {
	// OrdersPerDay caps the orders per customer and day, so that one account cannot fill a store's queue.
	OrdersPerDay int `env:"ORDERS_PER_DAY" envDefault:"50"`
	// RemindersPerDay caps the reminder SMS per merchant and day.
	RemindersPerDay int `env:"ORDER_REMINDERS_PER_DAY" envDefault:"20"`
}

// Service runs the order life cycle.
type Service struct {
	core.Core
	paymentGateway payment.Gateway
	smsGateway     sms.Gateway
	orderQuota     quota.Counter
	reminderQuota  quota.Counter
}

// NewService returns the service. With a nil paymentGateway, orders can only be paid at handover.
func NewService(c core.Core, config Config, paymentGateway payment.Gateway, smsGateway sms.Gateway) *Service {
	return &Service{
		Core:           c,
		paymentGateway: paymentGateway,
		smsGateway:     smsGateway,
		orderQuota:     quota.Counter{Name: "order", Limit: config.OrdersPerDay, Message: messageOrderQuota, Town: c.Town},
		reminderQuota:  quota.Counter{Name: "order_reminder", Limit: config.RemindersPerDay, Town: c.Town},
	}
}

// RegisterJobs registers the timeouts, the reminder and the refund job.
func (s *Service) RegisterJobs(registry *jobs.Registry) {
	registry.Handle(paymentTimeoutJob, s.cancelUnpaidOrder)
	registry.Handle(reminderJob, s.sendReminder)
	registry.Handle(acceptanceTimeoutJob, s.cancelUnacceptedOrder)
	registry.Handle(refundJob, s.sendRefund)
}
