package news

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/notification"
	"zhenhao/server/internal/realtime"
)

var messageNewComment = locale.Text{Chinese: "你的动态有新评论", English: "New comment on your post"}

// ApplyModeration records the first approval of a post or comment, after a moderator changed its state.
// The first approval of a comment also notifies the author of the post.
func ApplyModeration(tx *gorm.DB, targetType model.TargetType, id uuid.UUID, now time.Time) error {
	table := postsTable
	if targetType == model.TargetComment {
		table = commentsTable
	}
	publication := tx.Table(table.name).Where("id = ? AND status = 'approved' AND published_at IS NULL", id).
		Update("published_at", now)
	if publication.Error != nil {
		return fmt.Errorf("publish %s %s: %w", targetType, id, publication.Error)
	}
	if targetType == model.TargetComment && publication.RowsAffected == 1 {
		return notifyPostAuthor(tx, id, now)
	}
	return nil
}

// notifyPostAuthor omits the comment's text, which could otherwise outlive a takedown in the inbox.
func notifyPostAuthor(tx *gorm.DB, commentID uuid.UUID, now time.Time) error {
	var comment model.Comment
	if err := tx.Take(&comment, "id = ?", commentID).Error; err != nil {
		return fmt.Errorf("load comment %s: %w", commentID, err)
	}
	var post model.NewsPost
	if err := tx.Take(&post, "id = ?", comment.PostID).Error; err != nil {
		return fmt.Errorf("load post %s: %w", comment.PostID, err)
	}
	if post.OwnerID == comment.OwnerID {
		return nil
	}
	if err := realtime.PublishToUser(tx, realtime.TopicNews, post.ID, post.OwnerID); err != nil {
		return err
	}
	return notification.Send(tx, now, notification.Message{
		UserID: post.OwnerID, ActorID: comment.OwnerID,
		Title: messageNewComment, Body: locale.Verbatim(model.BuildExcerpt(post.Text)),
		TargetType: model.TargetNews, TargetID: post.ID,
	})
}
