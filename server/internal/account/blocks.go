package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

// maxBlockCount bounds the list of IDs in every account response.
const maxBlockCount = 1000

// BlockedUser is an entry of a user's block list.
type BlockedUser struct {
	ID        uuid.UUID
	Nickname  string
	AvatarURL *string
	BlockedAt time.Time
}

// BlockUser hides the content of blockedID from blockerID. Repeating it succeeds.
func (s *Service) BlockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return errSelfBlock
	}
	db := s.DB.WithContext(ctx)
	var otherBlockCount int64
	if err := db.Model(&model.Block{}).Where("blocker_id = ? AND blocked_id <> ?", blockerID, blockedID).Count(&otherBlockCount).Error; err != nil {
		return fmt.Errorf("count blocks: %w", err)
	}
	if otherBlockCount >= maxBlockCount {
		return errBlockLimit
	}
	err := db.Clauses(clause.OnConflict{DoNothing: true}).
		Create(&model.Block{BlockerID: blockerID, BlockedID: blockedID, CreatedAt: s.Clock.Now()}).Error
	if database.IsForeignKeyViolation(err) {
		return errUserNotFound
	}
	return err
}

// UnblockUser reverses BlockUser. Repeating it succeeds.
func (s *Service) UnblockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return s.DB.WithContext(ctx).Delete(&model.Block{}, "blocker_id = ? AND blocked_id = ?", blockerID, blockedID).Error
}

// ListBlockedUsers returns one page of the block list, newest first, without accounts that await deletion.
func (s *Service) ListBlockedUsers(ctx context.Context, blockerID uuid.UUID, cursor *string) (database.Page[BlockedUser], error) {
	query := s.DB.WithContext(ctx).Table("blocks").
		Select("users.id, users.nickname, users.avatar_url, blocks.created_at AS blocked_at").
		Joins("JOIN users ON users.id = blocks.blocked_id").
		Where("blocks.blocker_id = ? AND users.deletion_requested_at IS NULL", blockerID)
	return database.FindPage(query, database.Order{TimeColumn: "blocks.created_at", IDColumn: "blocks.blocked_id"}, cursor,
		func(user BlockedUser) database.Cursor { return database.Cursor{Time: user.BlockedAt, ID: user.ID} })
}
