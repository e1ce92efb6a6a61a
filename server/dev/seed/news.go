package seed

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/news"
)

func (s *seeder) seedNews(ctx context.Context) error {
	authors := map[string]model.Viewer{residentAuthor: s.resident, moderatorAuthor: s.moderator}
	var likers []model.Viewer
	for _, nickname := range slices.Sorted(maps.Keys(newsAvatarsByNickname)) {
		author, err := s.createUser(ctx, nickname)
		if err != nil {
			return err
		}
		if avatar := newsAvatarsByNickname[nickname]; avatar != "" {
			if err := s.setAvatar(ctx, author.ID, avatar); err != nil {
				return err
			}
		}
		authors[nickname], likers = author, append(likers, author)
	}

	for _, sample := range samplePosts {
		postID, err := s.createNewsPost(ctx, authors[sample.author], sample)
		if err != nil {
			return err
		}
		for _, liker := range likers[:sample.likeCount] {
			if _, err := s.Services.News.ToggleLike(ctx, liker, postID); err != nil {
				return err
			}
		}
		for index, comment := range sample.comments {
			age := sample.age / time.Duration(index+2)
			if err := s.createComment(ctx, authors[comment.author], postID, comment, age); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *seeder) createNewsPost(ctx context.Context, author model.Viewer, sample samplePost) (uuid.UUID, error) {
	imageURLs, err := s.uploadPictures(ctx, author.ID, sample.pictures...)
	if err != nil {
		return uuid.Nil, err
	}
	post, err := s.Services.News.CreatePost(ctx, author, news.PostInput{Text: sample.text, ImageURLs: imageURLs})
	if err != nil {
		return uuid.Nil, err
	}
	status := lo.CoalesceOrEmpty(sample.status, model.StatusApproved)
	columns := buildReviewedColumns(status, sample.rejectReason, s.Clock.Now().Add(-sample.age))
	return post.ID, s.DB.WithContext(ctx).Model(&model.NewsPost{}).Where("id = ?", post.ID).Updates(columns).Error
}

func (s *seeder) createComment(ctx context.Context, author model.Viewer, postID uuid.UUID, sample sampleComment, age time.Duration) error {
	comment, err := s.Services.News.CreateComment(ctx, author, postID, sample.text)
	if err != nil {
		return err
	}
	columns := buildReviewedColumns(lo.CoalesceOrEmpty(sample.status, model.StatusApproved), "", s.Clock.Now().Add(-age))
	return s.DB.WithContext(ctx).Model(&model.Comment{}).Where("id = ?", comment.ID).Updates(columns).Error
}
