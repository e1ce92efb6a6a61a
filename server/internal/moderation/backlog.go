package moderation

import (
	"context"
	"fmt"
	"time"

	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/mailer"
)

var (
	backlogSubject = locale.Text{Chinese: "%s有 %d 条内容等待审核", English: "%s: %d pending for moderation"}
	backlogBody    = locale.Text{
		Chinese: "最早的一条已等待 %d 分钟。请打开镇好，在“我的 → 审核”中处理。",
		English: "The oldest has waited %d minutes. Open Zhenhao and go to Me → Moderation.",
	}
)

type backlogAlert struct {
	SentAt time.Time
}

// checkBacklog emails the operator when the oldest pending item is older than Config.BacklogAge,
// and not again until a check has found nothing that old.
func (s *Service) checkBacklog(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var backlog struct {
		PendingCount      int
		OldestSubmittedAt *time.Time
		IsAlerted         bool
	}
	err := selectPending(db).Select(`count(*) AS pending_count, min(submitted_at) AS oldest_submitted_at,
		EXISTS (SELECT 1 FROM backlog_alerts) AS is_alerted`).Find(&backlog).Error
	if err != nil {
		return fmt.Errorf("measure moderation backlog: %w", err)
	}
	if backlog.OldestSubmittedAt == nil || now.Sub(*backlog.OldestSubmittedAt) < s.config.BacklogAge {
		return db.Exec("DELETE FROM backlog_alerts").Error
	}
	if backlog.IsAlerted {
		return nil
	}

	subject := backlogSubject.Format(s.Town.Name, backlog.PendingCount)
	body := backlogBody.Format(int(now.Sub(*backlog.OldestSubmittedAt).Minutes()))
	message := mailer.Message{Subject: subject.Chinese + " / " + subject.English, Body: body.Chinese + "\n\n" + body.English}
	if err := s.mailer.Send(ctx, message); err != nil {
		return err
	}
	return db.Create(&backlogAlert{SentAt: now}).Error
}
