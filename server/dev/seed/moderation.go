package seed

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"zhenhao/server/internal/listing"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/moderation"
	"zhenhao/server/internal/news"
)

var sampleKeywords = []string{"先付定金", "刷单", "日赚", "加微信", "保证金", "无抵押贷款", "博彩", "代开发票", "高额返利"}

const sampleSpamText = "在家就能做，刷单日赚三百，加 微 信 详谈。"

func (s *seeder) seedModeration(ctx context.Context) error {
	for _, keyword := range sampleKeywords {
		if _, err := s.Services.Moderation.AddKeyword(ctx, s.moderator.ID, keyword); err != nil {
			return err
		}
	}
	steps := []func(context.Context) error{s.backfillDecisions, s.seedEditedListing, s.seedSpam, s.seedReportedListing, s.seedProfileChange}
	for _, step := range steps {
		if err := step(ctx); err != nil {
			return err
		}
	}
	return nil
}

// backfillDecisions gives the other areas' samples, which skip the queue, the history that a review would have left.
func (s *seeder) backfillDecisions(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	const reviewed = `FROM moderation_targets WHERE target_type NOT IN ('store', 'user') AND status <> 'pending'`
	return errors.Join(
		db.Exec(`UPDATE audit_entries SET created_at = created_at - interval '60 days' WHERE action = 'addKeyword'`).Error,
		db.Exec(`INSERT INTO approved_snapshots SELECT id, owner_id, content `+reviewed+` AND status <> 'rejected'`).Error,
		db.Exec(`INSERT INTO audit_entries (id, moderator_id, action, subject_id, target_type, target_id, summary, created_at)
			SELECT gen_random_uuid(), ?, CASE status WHEN 'rejected' THEN 'reject' ELSE 'approve' END, owner_id, target_type, id,
				left(coalesce(content ->> 'title', content ->> 'text'), 40), submitted_at `+reviewed, s.moderator.ID).Error,
		db.Exec(`UPDATE users SET created_at = least(created_at,
			(SELECT min(submitted_at) - interval '2 days' FROM moderation_targets WHERE owner_id = users.id AND target_type <> 'user'))`).Error,
	)
}

// publishSampleListing creates a listing of a new account and approves it.
func (s *seeder) publishSampleListing(ctx context.Context, nickname string, sample *listing.Input, pictures ...string) (model.Viewer, uuid.UUID, error) {
	owner, err := s.createUser(ctx, nickname)
	if err != nil {
		return owner, uuid.Nil, err
	}
	if sample.ImageURLs, err = s.uploadPictures(ctx, owner.ID, pictures...); err != nil {
		return owner, uuid.Nil, err
	}
	created, err := s.Services.Listings.CreateListing(ctx, owner, *sample)
	if err != nil {
		return owner, uuid.Nil, err
	}
	_, err = s.Services.Moderation.DecideContent(ctx, s.moderator.ID,
		moderation.Decision{TargetType: model.TargetListing, TargetID: created.ID, ContentVersion: 1, IsApproved: true})
	return owner, created.ID, err
}

// seedEditedListing leaves an edit at the head of the queue that adds a risky phrase and another account's phone.
func (s *seeder) seedEditedListing(ctx context.Context) error {
	sample := listing.Input{
		Category: model.CategorySurplus, Title: "女童针织开衫 1500件 清仓", Description: "100–140 码，六个颜色，整单优先。欢迎来仓库看货。",
		ContactPhone: "13700000021", PriceFen: convertToFen(12), PriceUnit: new(model.PriceUnitPiece), AreaName: &s.Town.Areas[0],
	}
	owner, id, err := s.publishSampleListing(ctx, "阿龙尾货", &sample, "womans-clothes", "coat", "package")
	if err != nil {
		return err
	}
	sample.Description = "100–140 码，六个颜色，整单优先。先付定金再发快递。"
	sample.PriceFen, sample.ContactPhone = convertToFen(6.5), "13700000001"
	if _, err := s.Services.Listings.UpdateListing(ctx, owner, id, 1, sample); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Model(&model.Listing{}).Where("id = ?", id).Update("submitted_at", s.Clock.Now().Add(-3*time.Hour)).Error
}

// seedSpam leaves one text pending as two comments, and a suspended account whose post is taken down.
func (s *seeder) seedSpam(ctx context.Context) error {
	commenter, err := s.createUser(ctx, "兼职小助手")
	if err != nil {
		return err
	}
	var postIDs []uuid.UUID
	err = s.DB.WithContext(ctx).Model(&model.NewsPost{}).Where("status = 'approved'").Order("published_at DESC").Limit(2).Pluck("id", &postIDs).Error
	if err != nil {
		return err
	}
	for _, postID := range postIDs {
		if _, err := s.Services.News.CreateComment(ctx, commenter, postID, sampleSpamText); err != nil {
			return err
		}
	}

	lender, err := s.createUser(ctx, "快贷王经理")
	if err != nil {
		return err
	}
	post, err := s.Services.News.CreatePost(ctx, lender, news.PostInput{Text: "年底资金周转不用愁，当天到账，有需要的老板私信我。"})
	if err != nil {
		return err
	}
	service, moderatorID := s.Services.Moderation, s.moderator.ID
	_, approvalErr := service.DecideContent(ctx, moderatorID,
		moderation.Decision{TargetType: model.TargetNews, TargetID: post.ID, ContentVersion: 1, IsApproved: true})
	_, takedownErr := service.TakeDownTarget(ctx, moderatorID, model.TargetNews, post.ID, "疑似诈骗")
	_, suspensionErr := service.SuspendUser(ctx, moderatorID, lender.ID, "冒充贷款机构骗取手续费")
	_, reportErr := service.CreateReport(ctx, s.merchant.ID, model.TargetUser, commenter.ID, "到处发兼职广告")
	return errors.Join(approvalErr, takedownErr, suspensionErr, reportErr)
}

func (s *seeder) seedReportedListing(ctx context.Context) error {
	sample := listing.Input{
		Category: model.CategorySell, Title: "全新手机未拆封 低价转让", Description: "年会抽奖中的，全新未拆封。人在外地，只走快递，不面交。",
		ContactPhone: "13700000022", PriceFen: convertToFen(1800), PriceUnit: new(model.PriceUnitTotal),
	}
	_, id, err := s.publishSampleListing(ctx, "数码小王", &sample, "mobile-phone", "wrapped-gift")
	if err != nil {
		return err
	}
	// The listing stays off the first page of Home, and its reports lead the list.
	db, dayAgo := s.DB.WithContext(ctx), s.Clock.Now().Add(-day)
	_, firstErr := s.Services.Moderation.CreateReport(ctx, s.rider.ID, model.TargetListing, id, "让我先转 500 元定金，转完就不回消息了")
	_, secondErr := s.Services.Moderation.CreateReport(ctx, s.merchant.ID, model.TargetListing, id, "疑似诈骗")
	return errors.Join(firstErr, secondErr,
		db.Model(&model.Listing{}).Where("id = ?", id).Update("published_at", dayAgo).Error,
		db.Model(&model.Report{}).Where("target_id = ?", id).Update("created_at", s.Clock.Now().Add(-40*time.Minute)).Error)
}

func (s *seeder) seedProfileChange(ctx context.Context) error {
	user, err := s.createUser(ctx, "阿珍")
	if err != nil {
		return err
	}
	avatarURL, err := s.uploadPicture(ctx, user.ID, "woman-office-worker")
	if err != nil {
		return err
	}
	_, err = s.Services.Accounts.SubmitProfile(ctx, user.ID, "阿珍辅料店", &avatarURL)
	return err
}
