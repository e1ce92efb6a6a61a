package media_test

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/dev/local"
	"zhenhao/server/internal/apptest"
	"zhenhao/server/internal/openapi"
)

const exifMarkerText = "Exif\x00\x00"

func encodeImage(t *testing.T, source image.Image, format imaging.Format) []byte {
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, source, format))
	return encoded.Bytes()
}

func uploadFile(client *apptest.Client, content []byte) string {
	return apptest.Decode[openapi.UploadedMedia](client.PostFile("/media", "photo.jpg", content)).URL
}

func downloadJPEG(t *testing.T, client *apptest.Client, url string) image.Image {
	decoded, err := jpeg.Decode(bytes.NewReader(client.Get(url).RequireSuccess().Body))
	require.NoError(t, err)
	return decoded
}

func getBrightness(source image.Image, x, y int) int {
	return int(color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y)
}

// buildRotatedPhoto returns a 64×32 JPEG, black on the left and white on the right, with orientation 6 and a GPS tag.
func buildRotatedPhoto(t *testing.T) []byte {
	pixels := imaging.Paste(imaging.New(64, 32, color.White), imaging.New(32, 32, color.Black), image.Point{})
	exif := []byte(exifMarkerText +
		"MM\x00\x2a\x00\x00\x00\x08\x00\x02" + // TIFF header and entry count
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation = 6
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26\x00\x00\x00\x00" + // offset of the GPS directory
		"\x00\x01\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00\x00\x00\x00\x00") // GPSLatitudeRef = N
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(exif)+2))
	encoded := encodeImage(t, pixels, imaging.JPEG)
	return slices.Concat(encoded[:2], segmentHeader, exif, encoded[2:])
}

// buildOversizedPNG returns a tiny PNG whose header claims 20,000×20,000 pixels.
func buildOversizedPNG(t *testing.T) []byte {
	encoded := encodeImage(t, imaging.New(1, 1, color.White), imaging.PNG)
	binary.BigEndian.PutUint32(encoded[16:], 20_000)
	binary.BigEndian.PutUint32(encoded[20:], 20_000)
	binary.BigEndian.PutUint32(encoded[29:], crc32.ChecksumIEEE(encoded[12:29]))
	return encoded
}

func TestUploadAppliesOrientation(t *testing.T) {
	client := apptest.NewServer(t).NewUser()

	stored := downloadJPEG(t, client, uploadFile(client, buildRotatedPhoto(t)))

	assert.Equal(t, image.Pt(32, 64), stored.Bounds().Size())
	assert.Less(t, getBrightness(stored, 16, 8), 20)
	assert.Greater(t, getBrightness(stored, 16, 56), 235)
}

func TestUploadStripsMetadata(t *testing.T) {
	client := apptest.NewServer(t).NewUser()

	url := uploadFile(client, buildRotatedPhoto(t))

	assert.NotContains(t, string(client.Get(url).RequireSuccess().Body), exifMarkerText)
	assert.NotContains(t, string(client.Get(url+"?size=thumbnail").RequireSuccess().Body), exifMarkerText)
}

func TestUploadPutsTransparencyOnWhite(t *testing.T) {
	client := apptest.NewServer(t).NewUser()

	url := uploadFile(client, encodeImage(t, imaging.New(8, 8, color.Transparent), imaging.PNG))

	assert.Greater(t, getBrightness(downloadJPEG(t, client, url), 4, 4), 250)
}

func TestUploadAcceptsWebP(t *testing.T) {
	client := apptest.NewServer(t).NewUser()
	singlePixel, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)

	stored := downloadJPEG(t, client, uploadFile(client, singlePixel))

	assert.Equal(t, image.Pt(1, 1), stored.Bounds().Size())
}

func TestUploadStoresFullSizeAndThumbnail(t *testing.T) {
	client := apptest.NewServer(t).NewUser()

	url := uploadFile(client, encodeImage(t, imaging.New(2000, 250, color.White), imaging.JPEG))

	assert.Equal(t, image.Pt(1600, 200), downloadJPEG(t, client, url).Bounds().Size())
	assert.Equal(t, image.Pt(560, 70), downloadJPEG(t, client, url+"?size=thumbnail").Bounds().Size())
}

func TestUploadRefusesBadFileAndNamesCause(t *testing.T) {
	photo := buildRotatedPhoto(t)
	cases := []struct {
		name            string
		content         []byte
		expectedMessage string
	}{
		{"6 MB", append(slices.Clone(photo), make([]byte, 6<<20)...), "5 MB"},
		{"text", []byte("not an image"), "JPEG, PNG or WebP"},
		{"empty", nil, "JPEG, PNG or WebP"},
		{"GIF", encodeImage(t, imaging.New(8, 8, color.White), imaging.GIF), "JPEG, PNG or WebP"},
		{"20,000×20,000 pixels", buildOversizedPNG(t), "25 megapixels"},
		{"truncated", photo[:len(photo)-20], "damaged"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			server := apptest.NewServer(t)

			response := server.NewUser().WithHeader("Accept-Language", "en").PostFile("/media", "photo.jpg", testCase.content)

			assert.Contains(t, response.RequireInvalidField("file"), testCase.expectedMessage)
			assert.Empty(t, server.ListObjectKeys())
		})
	}
}

func TestUploadWithoutFilePartIsRefused(t *testing.T) {
	client := apptest.NewServer(t).NewUser()

	client.SendBytes(http.MethodPost, "/media", "multipart/form-data; boundary=b", []byte("--b--\r\n")).RequireInvalidField("file")
}

func TestUploadsStopAtDailyQuota(t *testing.T) {
	client := apptest.NewServer(t, apptest.WithVariable("UPLOADS_PER_DAY", "1")).NewUser()
	client.UploadImage()

	client.PostFile("/media", "photo.jpg", buildRotatedPhoto(t)).RequireError(http.StatusTooManyRequests, "upload_quota_exceeded")
}

func TestStorageFailureCostsNoQuota(t *testing.T) {
	server := apptest.NewServer(t, apptest.WithVariable("UPLOADS_PER_DAY", "1"))
	client := server.NewUser()
	require.NoError(t, server.Objects.DeleteBucket(local.BucketName))
	client.PostFile("/media", "photo.jpg", buildRotatedPhoto(t)).RequireError(http.StatusServiceUnavailable, "storage_unavailable")

	require.NoError(t, server.Objects.CreateBucket(local.BucketName))

	client.PostFile("/media", "photo.jpg", buildRotatedPhoto(t)).RequireStatus(http.StatusCreated)
}
