// Package session issues JWTs that name a session row, and resolves them to a viewer.
package session

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/core"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
)

const lifetime = 180 * 24 * time.Hour

// ErrExpired is returned for a token that is malformed, expired or revoked.
var ErrExpired = apperror.Unauthorized("session_expired", locale.Text{
	Chinese: "登录已过期，请重新登录",
	English: "Your session has expired. Please sign in again.",
})

// Manager creates and checks sessions.
type Manager struct {
	core.Core
	parser *jwt.Parser
}

// NewManager returns a manager that signs tokens with c.Secret.
func NewManager(c core.Core) *Manager {
	return &Manager{Core: c, parser: jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(c.Clock.Now),
	)}
}

// Create stores a session for userID in tx and returns its token.
func (m *Manager) Create(tx *gorm.DB, userID uuid.UUID) (string, error) {
	now := m.Clock.Now()
	row := model.Session{ID: model.NewID(), UserID: userID, CreatedAt: now, ExpiresAt: now.Add(lifetime)}
	if err := tx.Create(&row).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: row.ID.String(), ExpiresAt: jwt.NewNumericDate(row.ExpiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(m.Secret)
}

// Authenticate reads the session and its account on every call, so that sign-out,
// suspension and role changes apply to the next request.
func (m *Manager) Authenticate(ctx context.Context, token string) (model.Viewer, error) {
	var claims jwt.RegisteredClaims
	if _, err := m.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return m.Secret, nil }); err != nil {
		return model.Viewer{}, ErrExpired
	}
	var viewer model.Viewer
	result := m.DB.WithContext(ctx).Raw(`
		SELECT users.id, sessions.id AS session_id, users.nickname, users.avatar_url, users.roles,
			COALESCE(users.terms_version, '') AS terms_version, users.suspended_at IS NOT NULL AS is_suspended
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ? AND users.deletion_requested_at IS NULL`, claims.ID).Find(&viewer)
	if result.Error != nil {
		return model.Viewer{}, fmt.Errorf("load session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Viewer{}, ErrExpired
	}
	return viewer, nil
}

// DeleteExpired removes the sessions whose tokens have expired.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	return db.Delete(&model.Session{}, "expires_at < ?", now).Error
}
