package media

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"zhenhao/server/internal/model"
)

// SetReferences makes urls the only images of one field of a target. It returns a
// validation error on field unless every URL names an existing upload of ownerID.
func SetReferences(tx *gorm.DB, ownerID uuid.UUID, targetType model.TargetType, targetID uuid.UUID, field string, urls []string) error {
	mediaIDs, ok := parseMediaURLs(urls)
	if !ok {
		return newUnknownImageError(field)
	}
	err := tx.Where("target_type = ? AND target_id = ? AND field = ?", targetType, targetID, field).
		Delete(&model.MediaReference{}).Error
	if err != nil || len(mediaIDs) == 0 {
		return err
	}

	// The update locks the rows, so the clean-up job cannot delete them before tx commits.
	claim := tx.Model(&model.Media{}).Where("id IN ? AND owner_id = ?", mediaIDs, ownerID).Update("unreferenced_at", nil)
	if claim.Error != nil {
		return fmt.Errorf("claim media for %s %s: %w", targetType, targetID, claim.Error)
	}
	if claim.RowsAffected != int64(len(mediaIDs)) {
		return newUnknownImageError(field)
	}
	references := lo.Map(mediaIDs, func(mediaID uuid.UUID, _ int) model.MediaReference {
		return model.MediaReference{TargetType: targetType, TargetID: targetID, Field: field, MediaID: mediaID}
	})
	return tx.Create(&references).Error
}

// SetOptionalReference is SetReferences for a field that holds one image or, if url is nil, none.
func SetOptionalReference(tx *gorm.DB, ownerID uuid.UUID, targetType model.TargetType, targetID uuid.UUID, field string, url *string) error {
	var urls []string
	if url != nil {
		urls = []string{*url}
	}
	return SetReferences(tx, ownerID, targetType, targetID, field, urls)
}

// DeleteReferences releases the images of every field of a target.
func DeleteReferences(tx *gorm.DB, targetType model.TargetType, targetID uuid.UUID) error {
	return tx.Where("target_type = ? AND target_id = ?", targetType, targetID).Delete(&model.MediaReference{}).Error
}

// parseMediaURLs returns the distinct IDs in urls, or false if one is not a canonical media URL.
func parseMediaURLs(urls []string) ([]uuid.UUID, bool) {
	mediaIDs := make([]uuid.UUID, 0, len(urls))
	for _, url := range urls {
		id, err := uuid.Parse(strings.TrimPrefix(url, model.MediaURLPrefix))
		if err != nil || url != (model.Media{ID: id}).URL() {
			return nil, false
		}
		mediaIDs = append(mediaIDs, id)
	}
	return lo.Uniq(mediaIDs), true
}
