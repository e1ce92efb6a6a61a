package news

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/realtime"
)

// A contentTable holds the access rules that posts and comments share.
type contentTable struct {
	name        string
	errNotFound error
}

var (
	postsTable    = contentTable{name: "news_posts", errNotFound: errPostNotFound}
	commentsTable = contentTable{name: "comments", errNotFound: errCommentNotFound}
)

// scopeReadable matches public rows, and the rows of viewer in any state.
func (t contentTable) scopeReadable(viewer model.Viewer) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("("+t.name+".owner_id = ? OR (?))", viewer.ID, model.BuildPublicCondition(t.name, viewer))
	}
}

// findContent returns the row with id if query matches it.
func (t contentTable) findContent(query *gorm.DB, id uuid.UUID) (model.Content, error) {
	var content model.Content
	if err := query.Table(t.name).Take(&content, t.name+".id = ?", id).Error; err != nil {
		return model.Content{}, database.ReplaceNotFound(fmt.Errorf("load %s row %s: %w", t.name, id, err), t.errNotFound)
	}
	return content, nil
}

// lockOwnContent locks a row of viewer until tx ends.
func (t contentTable) lockOwnContent(tx *gorm.DB, viewer model.Viewer, id uuid.UUID) (model.Content, error) {
	content, err := t.findContent(tx.Scopes(t.scopeReadable(viewer)).Clauses(clause.Locking{Strength: "UPDATE"}), id)
	if err == nil && content.OwnerID != viewer.ID {
		return model.Content{}, errNotAuthor
	}
	return content, err
}

// lockEditableContent is lockOwnContent for an edit that is based on contentVersion.
func (t contentTable) lockEditableContent(tx *gorm.DB, viewer model.Viewer, id uuid.UUID, contentVersion int) error {
	content, err := t.lockOwnContent(tx, viewer, id)
	switch {
	case err != nil:
		return err
	case content.TakenDownAt != nil:
		return errTakenDown
	case content.ContentVersion != contentVersion:
		return errVersionConflict
	}
	return nil
}

// publishQueueChange makes the moderators' apps refetch the queue.
func publishQueueChange(tx *gorm.DB, id uuid.UUID) error {
	return realtime.Publish(tx, realtime.Event{Topic: realtime.TopicModeration, ID: id}, realtime.Audience{Role: model.RoleModerator})
}
