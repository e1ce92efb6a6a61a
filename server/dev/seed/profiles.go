package seed

import (
	"context"

	"github.com/google/uuid"
)

func (s *seeder) seedProfiles(ctx context.Context) error {
	picturesByUserID := map[uuid.UUID]string{s.resident.ID: "man", s.productManager.ID: "woman", s.merchant.ID: "man-cook"}
	for userID, picture := range picturesByUserID {
		if err := s.setAvatar(ctx, userID, picture); err != nil {
			return err
		}
	}
	return nil
}
