package apptest

import (
	"bytes"
	"image"
	"image/jpeg"

	"github.com/johannesboyne/gofakes3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"zhenhao/server/dev/local"
	"zhenhao/server/internal/openapi"
)

// UploadImage uploads a small JPEG and returns its URL.
func (c *Client) UploadImage() string {
	c.server.t.Helper()
	var encoded bytes.Buffer
	require.NoError(c.server.t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	return Decode[openapi.UploadedMedia](c.PostFile("/media", "photo.jpg", encoded.Bytes())).URL
}

// ListObjectKeys returns the key of every object in the bucket.
func (s *Server) ListObjectKeys() []string {
	s.t.Helper()
	objects, err := s.Objects.ListBucket(local.BucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(s.t, err)
	return lo.Map(objects.Contents, func(object *gofakes3.Content, _ int) string { return object.Key })
}
