// Package news implements the local news feed: posts, comments and likes.
package news

import (
	"github.com/google/uuid"

	"zhenhao/server/internal/core"
	"zhenhao/server/internal/quota"
)

// Length limits, in code points.
const (
	maxPostLength    = 2000
	maxCommentLength = 500
)

// Config holds the per-user daily limits.
type Config struct {
	PostsPerDay    int `env:"NEWS_POSTS_PER_DAY" envDefault:"20"`
	CommentsPerDay int `env:"COMMENTS_PER_DAY" envDefault:"200"`
}

// Service reads and writes posts, comments and likes.
type Service struct {
	core.Core
	postQuota    quota.Counter
	commentQuota quota.Counter
}

// NewService returns a Service that enforces the limits in config.
func NewService(c core.Core, config Config) *Service {
	return &Service{
		Core: c,
		postQuota: quota.Counter{
			Name: "news_post", Limit: config.PostsPerDay, Town: c.Town,
			Message: messagePostQuota.Format(config.PostsPerDay),
		},
		commentQuota: quota.Counter{
			Name: "comment", Limit: config.CommentsPerDay, Town: c.Town,
			Message: messageCommentQuota.Format(config.CommentsPerDay),
		},
	}
}

// Author is the public profile that accompanies a post or comment.
type Author struct {
	ID        uuid.UUID
	Nickname  string
	AvatarURL *string
}

// authorColumns fills an Author that is embedded with the prefix "author_".
const authorColumns = "users.id AS author_id, users.nickname AS author_nickname, users.avatar_url AS author_avatar_url"
