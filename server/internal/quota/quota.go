// Package quota counts uses per calendar day in PostgreSQL, so that limits hold across instances.
package quota

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/core"
	"zhenhao/server/internal/locale"
)

// Counter is a daily limit that resets at midnight in the town's time zone.
// A subject is whatever the limit applies to: a user ID, a hashed phone number, or a constant.
type Counter struct {
	// Name identifies the counter. A refusal has the code Name + "_quota_exceeded".
	Name  string
	Limit int
	// Message is shown to the user when the limit is reached.
	Message locale.Text
	Town    core.Town
}

// Consume counts one use by subject, or returns a 429 error when the day's limit is reached.
// Inside a transaction, a rollback undoes the use.
func (c Counter) Consume(db *gorm.DB, subject string, now time.Time) error {
	result := db.Exec(`
		INSERT INTO daily_counts (day, name, subject, used_count) SELECT ?::date, ?, ?, 1 WHERE ?::integer > 0
		ON CONFLICT (day, name, subject) DO UPDATE SET used_count = daily_counts.used_count + 1
		WHERE daily_counts.used_count < ?`, c.formatDay(now), c.Name, subject, c.Limit, c.Limit)
	if result.Error != nil {
		return fmt.Errorf("consume quota %s: %w", c.Name, result.Error)
	}
	if result.RowsAffected == 0 {
		return c.NewExceededError(now)
	}
	return nil
}

// Release returns the use that Consume counted at consumedAt.
func (c Counter) Release(db *gorm.DB, subject string, consumedAt time.Time) error {
	err := db.Exec(`UPDATE daily_counts SET used_count = used_count - 1
		WHERE day = ? AND name = ? AND subject = ? AND used_count > 0`, c.formatDay(consumedAt), c.Name, subject).Error
	if err != nil {
		return fmt.Errorf("release quota %s: %w", c.Name, err)
	}
	return nil
}

// GetRemaining returns how many uses subject has left today.
func (c Counter) GetRemaining(db *gorm.DB, subject string, now time.Time) (int, error) {
	var usedCount int
	err := db.Raw(`SELECT used_count FROM daily_counts WHERE day = ? AND name = ? AND subject = ?`,
		c.formatDay(now), c.Name, subject).Scan(&usedCount).Error
	if err != nil {
		return 0, fmt.Errorf("read quota %s: %w", c.Name, err)
	}
	return max(c.Limit-usedCount, 0), nil
}

// NewExceededError returns the counter's 429 error, with the time until the next reset.
func (c Counter) NewExceededError(now time.Time) *apperror.Error {
	return apperror.RateLimited(c.Name+"_quota_exceeded", c.Message, c.Town.GetNextMidnight(now).Sub(now))
}

func (c Counter) formatDay(instant time.Time) string {
	return instant.In(c.Town.TimeZone).Format(time.DateOnly)
}

// DeleteExpired removes the counts of days that have ended in every time zone.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	return db.Exec(`DELETE FROM daily_counts WHERE day < ?`, now.AddDate(0, 0, -2).Format(time.DateOnly)).Error
}
