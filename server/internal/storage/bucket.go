// Package storage keeps objects in a private S3-compatible bucket.
package storage

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// ErrNotFound reports that the bucket has no object under a key.
var ErrNotFound = errors.New("object not found")

// Config locates the bucket.
type Config struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
	UsePathStyle    bool   `env:"S3_USE_PATH_STYLE" envDefault:"true"`
}

// Bucket is a client for one bucket.
type Bucket struct {
	client *s3.Client
	name   string
}

// Object is a stored object. The caller closes Body.
type Object struct {
	Body      io.ReadCloser
	SizeBytes int64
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
	return &Bucket{client: client, name: config.Bucket}
}

// PutObject stores data under key.
func (b *Bucket) PutObject(ctx context.Context, key, contentType string, data []byte) error {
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

// GetObject opens the object under key, or returns ErrNotFound.
func (b *Bucket) GetObject(ctx context.Context, key string) (Object, error) {
	output, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &b.name, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return Object{}, ErrNotFound
	}
	if err != nil {
		return Object{}, fmt.Errorf("get object %q: %w", key, err)
	}
	return Object{Body: output.Body, SizeBytes: aws.ToInt64(output.ContentLength)}, nil
}

// DeleteObject removes the object under key. A missing object is not an error.
func (b *Bucket) DeleteObject(ctx context.Context, key string) error {
	if _, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.name, Key: &key}); err != nil {
		return fmt.Errorf("delete object %q: %w", key, err)
	}
	return nil
}

// CheckAccess reports whether the bucket exists and accepts the credentials.
func (b *Bucket) CheckAccess(ctx context.Context) error {
	if _, err := b.client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: &b.name}); err != nil {
		return fmt.Errorf("head bucket %q: %w", b.name, err)
	}
	return nil
}
