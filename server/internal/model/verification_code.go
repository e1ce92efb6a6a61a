package model

import "time"

// VerificationCode is the latest SMS code sent to a phone number.
type VerificationCode struct {
	PhoneHash          string `gorm:"primaryKey"`
	CodeHash           string
	FailedAttemptCount int
	SentAt             time.Time
	UsedAt             *time.Time
}

// SuspendedPhone keeps a suspension in force after the account has been purged.
type SuspendedPhone struct {
	PhoneHash   string `gorm:"primaryKey"`
	SuspendedAt time.Time
}
