// Package idempotency makes a write safe to retry with the same Idempotency-Key header.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
)

// retention bounds how long a draft or cart can be resubmitted without creating a duplicate.
const retention = 30 * 24 * time.Hour

var errKeyReused = apperror.Conflict("idempotency_key_reused", locale.Text{
	Chinese: "之前的提交已经成功了",
	English: "Your earlier submission already went through.",
})

type idempotencyKey struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	Key         string    `gorm:"primaryKey"`
	RequestHash []byte
	ResourceID  uuid.UUID
	CreatedAt   time.Time
}

type contextKey struct{}

// NewContext returns a copy of ctx that carries key and a hash of the request's path and body.
func NewContext(ctx context.Context, key, path string, body []byte) context.Context {
	requestHash := sha256.Sum256(append([]byte(path+"\n"), body...))
	return context.WithValue(ctx, contextKey{}, idempotencyKey{Key: key, RequestHash: requestHash[:]})
}

// Create runs write in a transaction with a new resource ID and returns that ID.
// If userID already sent the request's key, write does not run: the same request gets the
// earlier ID, and a different one gets a 409 error that names it.
func Create(
	ctx context.Context, db *gorm.DB, userID uuid.UUID, now time.Time, write func(tx *gorm.DB, id uuid.UUID) error,
) (uuid.UUID, error) {
	resourceID := model.NewID()
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		record, hasKey := ctx.Value(contextKey{}).(idempotencyKey)
		if !hasKey {
			return write(tx, resourceID)
		}
		record.UserID, record.ResourceID, record.CreatedAt = userID, resourceID, now
		// A concurrent request with the same key blocks here until the first one commits or rolls back.
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&record)
		if result.Error != nil {
			return fmt.Errorf("store idempotency key: %w", result.Error)
		}
		if result.RowsAffected == 1 {
			return write(tx, resourceID)
		}
		var earlier idempotencyKey
		if err := tx.Take(&earlier, "user_id = ? AND key = ?", userID, record.Key).Error; err != nil {
			return fmt.Errorf("load idempotency key: %w", err)
		}
		if !bytes.Equal(earlier.RequestHash, record.RequestHash) {
			return errKeyReused.WithResourceID(earlier.ResourceID)
		}
		resourceID = earlier.ResourceID
		return nil
	})
	return resourceID, err
}

// DeleteExpired removes the keys that are older than the retention period.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	return db.Delete(&idempotencyKey{}, "created_at < ?", now.Add(-retention)).Error
}
