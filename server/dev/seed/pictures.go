package seed

import (
	"bytes"
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"io/fs"
	"os"
	"slices"
	"sync"

	"github.com/google/uuid"

	"zhenhao/server/internal/media"
	"zhenhao/server/internal/model"
)

// pictureDirectory is where dev/scripts/composePictures.mjs writes, relative to the server directory.
// Its pictures show Fluent Emoji, (c) Microsoft Corporation, MIT licence.
const pictureDirectory = ".data/pictures"

const gradientSize = 200

//go:embed pictures.json
var pictureCatalog []byte

// pictureBackground is a gradient and the names of the pictures that are drawn on it.
type pictureBackground struct {
	Colors   [2]string
	Pictures []string
}

var loadBackgrounds = sync.OnceValues(func() (backgrounds []pictureBackground, err error) {
	err = json.Unmarshal(pictureCatalog, &backgrounds)
	return backgrounds, err
})

// uploadPicture stores the sample picture with a name from pictures.json as an upload of ownerID and returns its URL.
func (s *seeder) uploadPicture(ctx context.Context, ownerID uuid.UUID, name string) (string, error) {
	data, err := readPicture(name)
	if err != nil {
		return "", err
	}
	upload, err := s.Services.Media.UploadImage(ctx, ownerID, data)
	if err != nil {
		return "", fmt.Errorf("upload picture %q: %w", name, err)
	}
	return upload.URL(), nil
}

// uploadPictures calls uploadPicture for each of names and returns the URLs in the same order.
func (s *seeder) uploadPictures(ctx context.Context, ownerID uuid.UUID, names ...string) ([]string, error) {
	urls, failures := make([]string, len(names)), make([]error, len(names))
	var uploads sync.WaitGroup
	for index, name := range names {
		uploads.Go(func() { urls[index], failures[index] = s.uploadPicture(ctx, ownerID, name) })
	}
	uploads.Wait()
	return urls, errors.Join(failures...)
}

// setAvatar gives userID the named sample picture as an approved avatar.
func (s *seeder) setAvatar(ctx context.Context, userID uuid.UUID, name string) error {
	url, err := s.uploadPicture(ctx, userID, name)
	if err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	if err := media.SetReferences(db, userID, model.TargetUser, userID, "avatarUrl", []string{url}); err != nil {
		return err
	}
	return db.Model(&model.User{ID: userID}).Update("avatar_url", url).Error
}

// readPicture returns the composed picture, or only its gradient when the server runs without the npm scripts.
func readPicture(name string) ([]byte, error) {
	backgrounds, err := loadBackgrounds()
	if err != nil {
		return nil, fmt.Errorf("parse pictures.json: %w", err)
	}
	index := slices.IndexFunc(backgrounds, func(background pictureBackground) bool { return slices.Contains(background.Pictures, name) })
	if index < 0 {
		return nil, fmt.Errorf("picture %q is not in pictures.json", name)
	}
	data, err := fs.ReadFile(os.DirFS(pictureDirectory), name+".jpg")
	if errors.Is(err, fs.ErrNotExist) {
		return drawGradient(backgrounds[index].Colors)
	}
	return data, err
}

func drawGradient(hexColors [2]string) ([]byte, error) {
	var stops [2]color.RGBA
	for index, hexColor := range hexColors {
		if _, err := fmt.Sscanf(hexColor, "#%02x%02x%02x", &stops[index].R, &stops[index].G, &stops[index].B); err != nil {
			return nil, fmt.Errorf("parse color %q: %w", hexColor, err)
		}
	}
	canvas := image.NewRGBA(image.Rect(0, 0, gradientSize, gradientSize))
	for y := range gradientSize {
		for x := range gradientSize {
			fraction := float64(x+y) / (2 * gradientSize)
			mixChannel := func(start, end uint8) uint8 { return uint8(float64(start)*(1-fraction) + float64(end)*fraction) }
			canvas.SetRGBA(x, y, color.RGBA{
				R: mixChannel(stops[0].R, stops[1].R), G: mixChannel(stops[0].G, stops[1].G), B: mixChannel(stops[0].B, stops[1].B), A: 255,
			})
		}
	}
	var encoded bytes.Buffer
	err := png.Encode(&encoded, canvas)
	return encoded.Bytes(), err
}
