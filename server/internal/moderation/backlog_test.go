package moderation_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/model"
)

func (f fixture) runJobsAfter(duration time.Duration) {
	f.Clock.Advance(duration)
	f.RunJobs()
}

func TestNoEmailBeforeBacklogAge(t *testing.T) {
	f := newFixture(t)
	f.author.CreateListing(nil)

	f.runJobsAfter(119 * time.Minute)

	assert.Empty(t, f.Mailer.GetMessages())
}

func TestOneEmailPerBacklog(t *testing.T) {
	f := newFixture(t, apptest.WithVariable("MODERATION_BACKLOG_AGE", "30m"))
	f.author.CreateListing(nil)
	f.author.CreateNewsPost("今天停水")

	for range 3 {
		f.runJobsAfter(45 * time.Minute)
	}

	messages := f.Mailer.GetMessages()
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Subject, "2 条")
	assert.Contains(t, messages[0].Body, "45 分钟")
}

func TestNewBacklogAfterClearedOneSendsAnotherEmail(t *testing.T) {
	f := newFixture(t)
	id := f.author.CreateListing(nil).ID
	f.runJobsAfter(3 * time.Hour)
	f.ApproveContent(model.TargetListing, id)
	f.author.CreateListing(nil)
	f.runJobsAfter(10 * time.Minute)

	f.runJobsAfter(3 * time.Hour)

	assert.Len(t, f.Mailer.GetMessages(), 2)
}

func TestFailedBacklogEmailIsRetried(t *testing.T) {
	f := newFixture(t)
	f.author.CreateListing(nil)
	f.Mailer.SetFailure(errors.New("SMTP connection refused"))
	f.Clock.Advance(3 * time.Hour)
	require.Error(t, f.Jobs.RunDueJobs(t.Context()))

	f.Mailer.SetFailure(nil)
	f.runJobsAfter(time.Hour)

	assert.Len(t, f.Mailer.GetMessages(), 1)
}
