// Package storage keeps objects in a private S3-compatible bucket.
package storage

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// ErrNotFound reports that the bucket has no object under a key.
var ErrNotFound = errors.New("object not found")

// defaultTimeout lets a request fail with 503 within the app's own timeout of 15 seconds.
const defaultTimeout = 10 * time.Second

// Config locates the bucket.
type Config struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
	UsePathStyle    bool   `env:"S3_USE_PATH_STYLE" envDefault:"true"`
	// Timeout bounds one operation, retries included. Zero selects defaultTimeout.
	Timeout time.Duration `env:"S3_TIMEOUT"`
}

// Bucket is a client for one bucket.
type Bucket struct {
	client  *s3.Client
	name    string
	timeout time.Duration
}

// NewBucket builds the client from config alone. The SDK's default configuration
// would probe cloud metadata and add checksums that some stores reject.
func NewBucket(config Config) *Bucket {
	client := s3.New(s3.Options{
		BaseEndpoint:               aws.String(config.Endpoint),
		Region:                     config.Region,
		Credentials:                credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		UsePathStyle:               config.UsePathStyle,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &Bucket{client: client, name: config.Bucket, timeout: cmp.Or(config.Timeout, defaultTimeout)}
}

// PutObject stores data under key.
func (b *Bucket) PutObject(ctx context.Context, key, contentType string, data []byte) error {
	ctx, cancel := context.WithTimeout(ctx, b.timeout)
	defer cancel()
	_, err := b.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      &b.name,
		Key:         &key,
		ContentType: &contentType,
		Body:        bytes.NewReader(data),
	})
	if err != nil {
		return fmt.Errorf("put object %q: %w", key, err)
	}
	return nil
}

// GetObject reads the whole object under key, so that a slow client holds no connection to the store.
// It returns ErrNotFound if there is none.
func (b *Bucket) GetObject(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, b.timeout)
	defer cancel()
	output, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &b.name, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get object %q: %w", key, err)
	}
	defer output.Body.Close()
	return io.ReadAll(output.Body)
}

// DeleteObject removes the object under key. A missing object is not an error.
func (b *Bucket) DeleteObject(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, b.timeout)
	defer cancel()
	if _, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.name, Key: &key}); err != nil {
		return fmt.Errorf("delete object %q: %w", key, err)
	}
	return nil
}

// CheckAccess reports whether the bucket exists and accepts the credentials.
func (b *Bucket) CheckAccess(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, b.timeout)
	defer cancel()
	if _, err := b.client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: &b.name}); err != nil {
		return fmt.Errorf("head bucket %q: %w", b.name, err)
	}
	return nil
}
