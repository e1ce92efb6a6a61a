package courier

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/geo"
	"zhenhao/server/internal/idempotency"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

// editableColumns are those that an edit or a repeated import overwrites.
var editableColumns = []string{"name", "type", "hours_text", "phone", "address_text", "lat", "lng", "identity_key", "updated_at"}

// ListPoints returns the whole directory in pinyin order, without the bookkeeping columns.
func (s *Service) ListPoints(ctx context.Context) ([]model.CourierPoint, error) {
	var points []model.CourierPoint
	err := s.DB.WithContext(ctx).Omit("identity_key", "created_at", "updated_at").Order("name, id").Find(&points).Error
	if err != nil {
		return nil, fmt.Errorf("list courier points: %w", err)
	}
	return points, nil
}

// CreatePoint adds a point whose name and address are not yet in the directory.
func (s *Service) CreatePoint(ctx context.Context, moderator model.Viewer, submitted PointInput) (model.CourierPoint, error) {
	var validator input.Validator
	cleaned := s.cleanPoint(&validator, submitted)
	if err := validator.Err(); err != nil {
		return model.CourierPoint{}, err
	}
	now := s.Clock.Now()
	id, err := idempotency.Create(ctx, s.DB, moderator.ID, now, func(tx *gorm.DB, id uuid.UUID) error {
		point := newPoint(id, cleaned, now)
		if err := tx.Create(&point).Error; err != nil {
			return wrapWriteError(err, id)
		}
		return recordPointAction(tx, now, moderator, model.AuditCreateCourierPoint, point)
	})
	if err != nil {
		return model.CourierPoint{}, err
	}
	var point model.CourierPoint
	err = s.DB.WithContext(ctx).Take(&point, "id = ?", id).Error
	return point, database.ReplaceNotFound(err, errPointNotFound)
}

// UpdatePoint replaces every editable field of a point.
func (s *Service) UpdatePoint(
	ctx context.Context, moderator model.Viewer, id uuid.UUID, submitted PointInput,
) (model.CourierPoint, error) {
	var validator input.Validator
	now := s.Clock.Now()
	point := newPoint(id, s.cleanPoint(&validator, submitted), now)
	if err := validator.Err(); err != nil {
		return model.CourierPoint{}, err
	}
	return point, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		update := tx.Model(&model.CourierPoint{}).Where("id = ?", id).Select(editableColumns).Updates(point)
		if update.Error != nil {
			return wrapWriteError(update.Error, id)
		}
		if update.RowsAffected == 0 {
			return errPointNotFound
		}
		return recordPointAction(tx, now, moderator, model.AuditUpdateCourierPoint, point)
	})
}

// DeletePoint removes a point.
func (s *Service) DeletePoint(ctx context.Context, moderator model.Viewer, id uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var point model.CourierPoint
		deletion := tx.Clauses(clause.Returning{}).Delete(&point, "id = ?", id)
		if deletion.Error != nil {
			return fmt.Errorf("delete courier point %s: %w", id, deletion.Error)
		}
		if deletion.RowsAffected == 0 {
			return errPointNotFound
		}
		return recordPointAction(tx, s.Clock.Now(), moderator, model.AuditDeleteCourierPoint, point)
	})
}

func newPoint(id uuid.UUID, cleaned PointInput, now time.Time) model.CourierPoint {
	return model.CourierPoint{
		ID: id, Name: cleaned.Name, Type: cleaned.Type, HoursText: cleaned.HoursText, Phone: cleaned.Phone,
		AddressText: cleaned.AddressText, Lat: cleaned.Position.Lat, Lng: cleaned.Position.Lng,
		IdentityKey: buildIdentityKey(cleaned), CreatedAt: now, UpdatedAt: now,
	}
}

// convertToInput returns the editable part of point.
func convertToInput(point model.CourierPoint) PointInput {
	return PointInput{
		Name: point.Name, Type: point.Type, HoursText: point.HoursText, Phone: point.Phone,
		AddressText: point.AddressText, Position: geo.Point{Lat: point.Lat, Lng: point.Lng},
	}
}

func wrapWriteError(err error, id uuid.UUID) error {
	if database.IsUniqueViolation(err) {
		return errDuplicatePoint
	}
	return fmt.Errorf("write courier point %s: %w", id, err)
}

func recordPointAction(tx *gorm.DB, now time.Time, moderator model.Viewer, action model.AuditAction, point model.CourierPoint) error {
	return audit.Record(tx, now, audit.Entry{ModeratorID: moderator.ID, Action: action, TargetID: point.ID, Summary: point.Name})
}
