package media

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/storage"
)

// Download is one rendition of an image.
type Download struct {
	JPEG []byte
	// IsPublic reports whether a guest may download the image too.
	IsPublic bool
}

// DownloadImage returns an image that viewer may see, and a 404 error for any other.
func (s *Service) DownloadImage(ctx context.Context, viewer model.Viewer, id uuid.UUID, size Size) (Download, error) {
	db := s.DB.WithContext(ctx)
	isPublic, err := isImagePublic(db, id)
	if err != nil {
		return Download{}, err
	}
	if !isPublic {
		if err := authorizePrivateImage(db, viewer, id); err != nil {
			return Download{}, err
		}
	}
	data, err := s.bucket.GetObject(ctx, buildObjectKey(id, size))
	if errors.Is(err, storage.ErrNotFound) {
		return Download{}, errMediaNotFound
	}
	if err != nil {
		return Download{}, errStorageUnavailable.WithCause(err)
	}
	return Download{JPEG: data, IsPublic: isPublic}, nil
}

// isImagePublic reports whether any content that shows the image is public.
func isImagePublic(db *gorm.DB, mediaID uuid.UUID) (bool, error) {
	var references []model.MediaReference
	if err := db.Find(&references, "media_id = ?", mediaID).Error; err != nil {
		return false, fmt.Errorf("find references to media %s: %w", mediaID, err)
	}
	for _, reference := range references {
		target := targets[reference.TargetType]
		if target.scopePublic == nil {
			continue
		}
		var rowCount int64
		err := db.Table(target.table).Scopes(target.scopePublic).Where(target.table+".id = ?", reference.TargetID).Count(&rowCount).Error
		if err != nil || rowCount > 0 {
			return err == nil, err
		}
	}
	return false, nil
}

// authorizePrivateImage admits the uploader, moderators and the merchant of an after-sales case that shows the image.
func authorizePrivateImage(db *gorm.DB, viewer model.Viewer, mediaID uuid.UUID) error {
	if viewer.IsGuest() {
		return errMediaNotFound
	}
	query := db.Where("id = ?", mediaID)
	if !viewer.HasRole(model.RoleModerator) {
		query = query.Where(`owner_id = ? OR EXISTS (
			SELECT 1 FROM media_references
			JOIN after_sales ON after_sales.id = media_references.target_id
			JOIN orders ON orders.id = after_sales.order_id
			WHERE media_references.media_id = media.id AND media_references.target_type = ? AND orders.merchant_id = ?)`,
			viewer.ID, model.TargetAfterSale, viewer.ID)
	}
	return database.ReplaceNotFound(query.Take(&model.Media{}).Error, errMediaNotFound)
}
