package account

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/input"
	"zhenhao/server/internal/media"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
)

const (
	minNicknameLength  = 2
	maxNicknameLength  = 20
	maxAvatarURLLength = 100
	avatarField        = "avatarUrl"
)

// SubmitProfile queues a nickname and avatar for review, replacing any earlier submission.
// Submitting the approved values withdraws the earlier submission instead.
func (s *Service) SubmitProfile(ctx context.Context, userID uuid.UUID, typedNickname string, avatarURL *string) (Account, error) {
	var validator input.Validator
	change := model.ProfileChange{
		Content:   model.NewContent(model.NewID(), userID, s.Clock.Now()),
		Nickname:  validator.CleanText("nickname", typedNickname, minNicknameLength, maxNicknameLength),
		AvatarURL: validator.CleanOptionalText(avatarField, avatarURL, maxAvatarURLLength),
	}
	validator.Check(!strings.ContainsFunc(change.Nickname, isControlCharacter), "nickname", messageNicknameCharacters)
	if err := validator.Err(); err != nil {
		return Account{}, err
	}
	return s.updateAccount(ctx, userID, func(tx *gorm.DB) error {
		var user model.User
		if err := tx.Take(&user, "id = ?", userID).Error; err != nil {
			return fmt.Errorf("load user %s: %w", userID, err)
		}
		if change.Nickname == user.Nickname && lo.FromPtr(change.AvatarURL) == lo.FromPtr(user.AvatarURL) {
			return deleteProfileChange(tx, userID)
		}
		return saveProfileChange(tx, change)
	})
}

// WithdrawProfileChange removes the user's pending or rejected submission, if there is one.
func (s *Service) WithdrawProfileChange(ctx context.Context, userID uuid.UUID) (Account, error) {
	return s.updateAccount(ctx, userID, func(tx *gorm.DB) error { return deleteProfileChange(tx, userID) })
}

// ApplyModeration publishes the profile change with id if a moderator has approved it.
func ApplyModeration(tx *gorm.DB, _ model.TargetType, id uuid.UUID, _ time.Time) error {
	var change model.ProfileChange
	if err := tx.Take(&change, "id = ?", id).Error; err != nil {
		return fmt.Errorf("load profile change %s: %w", id, err)
	}
	if change.Status != model.StatusApproved {
		return publishAccountChange(tx, change.OwnerID)
	}
	return setPublicProfile(tx, change.OwnerID, change.Nickname, change.AvatarURL)
}

// ResetProfile gives userID a new default nickname and removes the avatar and any submission.
func ResetProfile(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	if err := deleteProfileChange(tx, userID); err != nil {
		return err
	}
	return setPublicProfile(tx, userID, model.NewUser("", now).Nickname, nil)
}

func setPublicProfile(tx *gorm.DB, userID uuid.UUID, nickname string, avatarURL *string) error {
	err := tx.Model(&model.User{ID: userID}).Updates(map[string]any{"nickname": nickname, "avatar_url": avatarURL}).Error
	if err != nil {
		return fmt.Errorf("update profile of user %s: %w", userID, err)
	}
	if err := media.SetOptionalReference(tx, userID, model.TargetUser, userID, avatarField, avatarURL); err != nil {
		return err
	}
	return publishAccountChange(tx, userID)
}

func saveProfileChange(tx *gorm.DB, change model.ProfileChange) error {
	updates := append(
		clause.AssignmentColumns([]string{"nickname", "avatar_url", "status", "reject_reason", "submitted_at", "updated_at"}),
		clause.Assignment{Column: clause.Column{Name: "content_version"}, Value: gorm.Expr("profile_changes.content_version + 1")},
	)
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "owner_id"}}, DoUpdates: updates}
	if err := tx.Clauses(upsert, clause.Returning{}).Create(&change).Error; err != nil {
		return fmt.Errorf("save profile change: %w", err)
	}
	if err := media.SetOptionalReference(tx, change.OwnerID, model.TargetProfile, change.ID, avatarField, change.AvatarURL); err != nil {
		return err
	}
	return realtime.PublishToModerators(tx, change.ID)
}

func deleteProfileChange(tx *gorm.DB, userID uuid.UUID) error {
	var change model.ProfileChange
	result := tx.Clauses(clause.Returning{}).Delete(&change, "owner_id = ?", userID)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if err := media.DeleteReferences(tx, model.TargetProfile, change.ID); err != nil {
		return err
	}
	return realtime.PublishToModerators(tx, change.ID)
}

// isControlCharacter also matches the characters that reverse the direction of the surrounding text.
func isControlCharacter(character rune) bool {
	return unicode.In(character, unicode.Cc, unicode.Zl, unicode.Zp, unicode.Bidi_Control)
}
