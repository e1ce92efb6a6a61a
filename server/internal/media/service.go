// Package media stores uploaded images, tracks which content shows them and decides who may download them.
package media

import (
	"golang.org/x/sync/semaphore"

	"zhenhao/server/internal/core"
	"zhenhao/server/internal/quota"
	"zhenhao/server/internal/storage"
)

// Config holds the upload limits.
type Config struct {
	UploadsPerDay int `env:"UPLOADS_PER_DAY" envDefault:"300"`
	// MaxConcurrentDecodes bounds memory: decoding the largest accepted image takes about 200 MB.
	MaxConcurrentDecodes int64 `env:"MEDIA_MAX_CONCURRENT_DECODES" envDefault:"4"`
}

// Service uploads, serves and deletes images.
type Service struct {
	core.Core
	bucket      *storage.Bucket
	uploadQuota quota.Counter
	decodeSlots *semaphore.Weighted
}

// NewService returns a service that keeps images in bucket.
func NewService(c core.Core, config Config, bucket *storage.Bucket) *Service {
	return &Service{
		Core:        c,
		bucket:      bucket,
		uploadQuota: quota.Counter{Name: "upload", Limit: config.UploadsPerDay, Message: messageUploadLimit, Town: c.Town},
		decodeSlots: semaphore.NewWeighted(config.MaxConcurrentDecodes),
	}
}
