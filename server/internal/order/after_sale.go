package order

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/idempotency"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/media"
	"zhenhao/server/internal/model"
)

const (
	minAfterSaleReasonLength = 2
	maxAfterSaleReasonLength = 500
	maxAfterSaleImageCount   = 6
)

// Decision is the answer to an after-sales case. An approval with a nil RefundFen refunds the order's total.
type Decision struct {
	IsApproval bool
	RefundFen  *int64
	Reason     *string
}

// GetResponseDeadline returns the time from which the customer can escalate an unanswered case.
func GetResponseDeadline(afterSale *model.AfterSale) time.Time {
	return afterSale.CreatedAt.Add(afterSaleResponseTimeout)
}

// RequestAfterSale opens the order's only after-sales case.
func (s *Service) RequestAfterSale(
	ctx context.Context, viewer model.Viewer, orderID uuid.UUID, reason string, imageURLs []string,
) (View, error) {
	var validator input.Validator
	reason = validator.CleanText("reason", reason, minAfterSaleReasonLength, maxAfterSaleReasonLength)
	validator.Check(len(imageURLs) <= maxAfterSaleImageCount, "imageUrls", messageImageCount.Format(maxAfterSaleImageCount))
	if err := validator.Err(); err != nil {
		return View{}, err
	}
	now := s.Clock.Now()
	_, err := idempotency.Create(ctx, s.DB, viewer.ID, now, func(tx *gorm.DB, id uuid.UUID) error {
		_, err := changeOrder(tx, orderID, now, func(c change) error {
			return c.openAfterSale(viewer, &model.AfterSale{
				ID: id, OrderID: orderID, Reason: reason, ImageURLs: imageURLs, State: model.AfterSaleOpen, CreatedAt: now,
			})
		})
		return err
	})
	if err != nil {
		return View{}, err
	}
	return s.GetOrder(ctx, viewer, orderID)
}

func (c change) openAfterSale(viewer model.Viewer, afterSale *model.AfterSale) error {
	if _, err := c.authorize(viewer, ActionRequestAfterSale); err != nil {
		return err
	}
	if err := c.tx.Create(afterSale).Error; err != nil {
		return fmt.Errorf("insert after-sales case of order %s: %w", c.order.ID, err)
	}
	if err := media.SetReferences(c.tx, viewer.ID, model.TargetAfterSale, afterSale.ID, "imageUrls", afterSale.ImageURLs); err != nil {
		return err
	}
	c.order.AfterSale = afterSale
	return c.notifyStore(titleAfterSaleRequested)
}

// EscalateAfterSale sends a denied or unanswered case to the moderators.
func (s *Service) EscalateAfterSale(ctx context.Context, viewer model.Viewer, orderID uuid.UUID) (View, error) {
	return s.runAction(ctx, viewer, orderID, []Action{ActionEscalateAfterSale}, func(c change, _ Action) error {
		afterSale := c.order.AfterSale
		afterSale.State, afterSale.EscalatedAt, afterSale.DecidedAt = model.AfterSaleEscalated, &c.now, nil
		if err := c.saveAfterSale(); err != nil {
			return err
		}
		return c.notifyStore(titleEscalated)
	})
}

// DecideAfterSale decides an open case as the store, or an escalated one as a moderator.
func (s *Service) DecideAfterSale(ctx context.Context, viewer model.Viewer, orderID uuid.UUID, decision Decision) (View, error) {
	reason, err := cleanReason(decision.Reason, !decision.IsApproval)
	if err != nil {
		return View{}, err
	}
	candidates := []Action{ActionDecideAfterSale, ActionArbitrateAfterSale}
	return s.runAction(ctx, viewer, orderID, candidates, func(c change, action Action) error {
		title, err := c.applyDecision(decision)
		if err != nil {
			return err
		}
		if action == ActionDecideAfterSale {
			c.order.AfterSale.StoreReason = reason
		} else if err := c.recordArbitration(viewer, reason, title); err != nil {
			return err
		}
		if err := c.saveAfterSale(); err != nil {
			return err
		}
		return c.notifyCustomer(title)
	})
}

// applyDecision sets the case's state, refunds an approval and returns the notification title.
func (c change) applyDecision(decision Decision) (locale.Text, error) {
	afterSale := c.order.AfterSale
	afterSale.DecidedAt = &c.now
	if !decision.IsApproval {
		afterSale.State = model.AfterSaleDenied
		return titleAfterSaleDenied, nil
	}
	refundFen := lo.FromPtrOr(decision.RefundFen, c.order.TotalFen)
	if refundFen < 1 || refundFen > c.order.TotalFen {
		return locale.Text{}, apperror.Invalid("refundFen", messageRefundAmount.Format(formatFen(c.order.TotalFen)))
	}
	afterSale.State, afterSale.RefundFen = model.AfterSaleApproved, &refundFen
	return titleAfterSaleApproved.Format(formatFen(refundFen)), c.refundOrder(refundFen, model.RefundForAfterSale)
}

func (c change) recordArbitration(viewer model.Viewer, reason *string, title locale.Text) error {
	c.order.AfterSale.ModeratorReason = reason
	auditAction := model.AuditDenyAfterSale
	if c.order.AfterSale.State == model.AfterSaleApproved {
		auditAction = model.AuditApproveAfterSale
	}
	if err := c.recordModeration(viewer, auditAction, reason); err != nil {
		return err
	}
	return c.notifyStore(title)
}

func (c change) saveAfterSale() error {
	afterSale := c.order.AfterSale
	err := c.tx.Model(afterSale).
		Select("state", "refund_fen", "store_reason", "moderator_reason", "escalated_at", "decided_at").
		Updates(afterSale).Error
	if err != nil {
		return fmt.Errorf("update after-sales case %s: %w", afterSale.ID, err)
	}
	return nil
}
