package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// Role is a permission set that a moderator grants.
type Role string

// The roles. Every account has RoleResident.
const (
	RoleResident       Role = "resident"
	RoleMerchant       Role = "merchant"
	RoleRider          Role = "rider"
	RoleProductManager Role = "productManager"
	RoleModerator      Role = "moderator"
)

// User is an account. Nickname and AvatarURL hold the last approved values.
type User struct {
	ID                  uuid.UUID
	Phone               string
	Nickname            string
	AvatarURL           *string
	Roles               StringArray
	TermsVersion        *string
	TermsAcceptedAt     *time.Time
	AIConsentAt         *time.Time `gorm:"column:ai_consent_at"`
	AIConsentProvider   *string    `gorm:"column:ai_consent_provider"`
	SuspendedAt         *time.Time
	SuspensionReason    *string
	DeletionRequestedAt *time.Time
	CreatedAt           time.Time
}

// NewUser returns a resident whose default nickname reveals no part of phone.
func NewUser(phone string, now time.Time) User {
	id := NewID()
	encodedID := id.String()
	return User{
		ID:        id,
		Phone:     phone,
		Nickname:  "镇民" + encodedID[len(encodedID)-5:],
		Roles:     StringArray{string(RoleResident)},
		CreatedAt: now,
	}
}

// HasRole reports whether the account holds role.
func (u User) HasRole(role Role) bool {
	return slices.Contains(u.Roles, string(role))
}

// Session is one signed-in device. Deleting the row revokes its token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// Block hides the content of BlockedID from BlockerID.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}

// Viewer is the caller of a request. The zero value is a guest.
type Viewer struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	Nickname  string
	AvatarURL *string
	Roles     StringArray
	// TermsVersion is the version that the account accepted, or empty.
	TermsVersion string
	IsSuspended  bool
}

// IsGuest reports whether the request carried no session.
func (v Viewer) IsGuest() bool { return v.ID == uuid.Nil }

// HasRole reports whether the viewer may act as role. Suspension disables every role.
func (v Viewer) HasRole(role Role) bool {
	return !v.IsSuspended && slices.Contains(v.Roles, string(role))
}
