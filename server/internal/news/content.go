package news

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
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
	content, err := t.findContent(tx.Scopes(model.ScopeReadable(t.name, viewer)).Clauses(database.ForUpdate), id)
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
