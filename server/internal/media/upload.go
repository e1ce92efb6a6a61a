package media

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/model"
)

// Size is one of the two stored renditions of an image.
type Size string

// The renditions.
const (
	SizeFull      Size = "full"
	SizeThumbnail Size = "thumbnail"
)

const jpegContentType = "image/jpeg"

// UploadImage validates data, re-encodes it and stores it as an unreferenced image of ownerID.
func (s *Service) UploadImage(ctx context.Context, ownerID uuid.UUID, data []byte) (model.Media, error) {
	if err := validateImage(data); err != nil {
		return model.Media{}, err
	}
	now := s.Clock.Now()
	if err := s.uploadQuota.Consume(s.DB.WithContext(ctx), ownerID.String(), now); err != nil {
		return model.Media{}, err
	}
	// A random ID, unlike a time-ordered one, cannot be guessed.
	upload := model.Media{ID: uuid.New(), OwnerID: ownerID, UnreferencedAt: &now, CreatedAt: now}
	if err := s.storeImage(ctx, &upload, data); err != nil {
		db := s.DB.WithContext(context.WithoutCancel(ctx))
		return model.Media{}, errors.Join(err, s.discardUpload(db, upload))
	}
	return upload, nil
}

func (s *Service) storeImage(ctx context.Context, upload *model.Media, data []byte) error {
	processed, err := s.processImageInSlot(ctx, data)
	if err != nil {
		return err
	}

	// The row precedes the objects, so that a crash leaves no object that the clean-up job cannot find.
	upload.Width, upload.Height = processed.width, processed.height
	if err := s.DB.WithContext(ctx).Create(upload).Error; err != nil {
		return fmt.Errorf("create media row: %w", err)
	}
	for size, encoded := range map[Size][]byte{SizeFull: processed.fullSize, SizeThumbnail: processed.thumbnail} {
		if err := s.bucket.PutObject(ctx, buildObjectKey(upload.ID, size), jpegContentType, encoded); err != nil {
			return errStorageUnavailable.WithCause(err)
		}
	}
	return nil
}

func (s *Service) processImageInSlot(ctx context.Context, data []byte) (processedImage, error) {
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return processedImage{}, fmt.Errorf("acquire decode slot: %w", err)
	}
	defer s.decodeSlots.Release(1)
	return processImage(data)
}

// discardUpload returns the quota of a failed upload and deletes whatever it stored.
func (s *Service) discardUpload(db *gorm.DB, upload model.Media) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := s.uploadQuota.Release(tx, upload.OwnerID.String(), upload.CreatedAt); err != nil {
			return err
		}
		return deleteMedia(tx, upload.CreatedAt, gorm.Expr("id = ?", upload.ID))
	})
}

func buildObjectKey(mediaID uuid.UUID, size Size) string {
	return fmt.Sprintf("media/%s/%s.jpg", mediaID, size)
}
