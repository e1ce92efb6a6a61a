package news

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/idempotency"
	"zhenhao/server/internal/model"
)

// LikeState is a post's like count and whether the viewer is among those counted.
type LikeState struct {
	Liked     bool
	LikeCount int
}

// ToggleLike adds the like of viewer to a public post, or removes it.
// A repeated idempotency key changes nothing and returns the current state.
func (s *Service) ToggleLike(ctx context.Context, viewer model.Viewer, postID uuid.UUID) (LikeState, error) {
	now := s.Clock.Now()
	_, err := idempotency.Create(ctx, s.DB, viewer.ID, now, func(tx *gorm.DB, _ uuid.UUID) error {
		// The lock serialises the toggles of one post.
		publicPosts := tx.Scopes(model.ScopePublic(postsTable.name, viewer)).Clauses(database.ForNoKeyUpdate)
		if _, err := postsTable.findContent(publicPosts, postID); err != nil {
			return err
		}
		countChange, err := toggleLikeRow(tx, postID, viewer.ID, now)
		if err != nil {
			return fmt.Errorf("toggle like of post %s: %w", postID, err)
		}
		return tx.Exec("UPDATE news_posts SET like_count = like_count + ? WHERE id = ?", countChange, postID).Error
	})
	if err != nil {
		return LikeState{}, err
	}

	var state LikeState
	err = s.DB.WithContext(ctx).Table(postsTable.name).Select("like_count, ?", buildLikedColumn(viewer)).
		Take(&state, "id = ?", postID).Error
	return state, database.ReplaceNotFound(err, errPostNotFound)
}

func toggleLikeRow(tx *gorm.DB, postID, userID uuid.UUID, now time.Time) (countChange int, err error) {
	deletion := tx.Delete(&model.Like{}, "post_id = ? AND user_id = ?", postID, userID)
	if deletion.Error != nil || deletion.RowsAffected == 1 {
		return -1, deletion.Error
	}
	return 1, tx.Create(&model.Like{PostID: postID, UserID: userID, CreatedAt: now}).Error
}

// buildLikedColumn returns the select-list item "liked" for a query on news_posts.
func buildLikedColumn(viewer model.Viewer) clause.Expr {
	return gorm.Expr("EXISTS (SELECT 1 FROM likes WHERE likes.post_id = news_posts.id AND likes.user_id = ?) AS liked", viewer.ID)
}

// DeleteLikesOfUser removes the likes of userID and corrects the counts, which a cascading delete would not do.
func DeleteLikesOfUser(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec(`WITH deleted AS (DELETE FROM likes WHERE user_id = ? RETURNING post_id)
		UPDATE news_posts SET like_count = like_count - 1 FROM deleted WHERE news_posts.id = deleted.post_id`, userID).Error
	if err != nil {
		return fmt.Errorf("delete likes of user %s: %w", userID, err)
	}
	return nil
}
