package media

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
)

// MaxUploadBytes is the size limit of an uploaded file.
const MaxUploadBytes = 5 << 20

const (
	maxPixelCount       = 25_000_000
	fullSizeEdgePixels  = 1600
	thumbnailEdgePixels = 560
	jpegQuality         = 82
)

var acceptedFormats = []string{"jpeg", "png", "webp"}

// processedImage holds the two JPEG renditions of an upload. Re-encoding drops all metadata.
type processedImage struct {
	fullSize      []byte
	thumbnail     []byte
	width, height int
}

// validateImage checks the size, the real format and the pixel count from the header alone,
// because decoding allocates memory for every pixel that the header claims.
func validateImage(data []byte) error {
	if len(data) > MaxUploadBytes {
		return errFileTooLarge
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || !slices.Contains(acceptedFormats, format) {
		return errUnsupportedFormat
	}
	if int64(header.Width)*int64(header.Height) > maxPixelCount {
		return errTooManyPixels
	}
	return nil
}

// processImage expects data that has passed validateImage.
func processImage(data []byte) (processedImage, error) {
	upright, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil || upright.Bounds().Empty() {
		return processedImage{}, errDamagedImage
	}
	fullSize := flattenOnWhite(imaging.Fit(upright, fullSizeEdgePixels, fullSizeEdgePixels, imaging.CatmullRom))
	result := processedImage{width: fullSize.Bounds().Dx(), height: fullSize.Bounds().Dy()}
	if result.fullSize, err = encodeJPEG(fullSize); err != nil {
		return processedImage{}, err
	}
	result.thumbnail, err = encodeJPEG(imaging.Fit(fullSize, thumbnailEdgePixels, thumbnailEdgePixels, imaging.CatmullRom))
	return result, err
}

func flattenOnWhite(source *image.NRGBA) image.Image {
	if source.Opaque() {
		return source
	}
	canvas := image.NewRGBA(source.Bounds())
	draw.Draw(canvas, canvas.Bounds(), image.NewUniform(color.White), image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Bounds(), source, source.Bounds().Min, draw.Over)
	return canvas
}

func encodeJPEG(source image.Image) ([]byte, error) {
	var buffer bytes.Buffer
	if err := imaging.Encode(&buffer, source, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}
