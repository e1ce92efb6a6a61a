package storage_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"zhenhao/server/internal/storage"
)

func TestEveryOperationTimesOutOnUnresponsiveStore(t *testing.T) {
	store := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	}))
	t.Cleanup(store.Close)
	bucket := storage.NewBucket(storage.Config{
		Endpoint: store.URL, Region: "us-east-1", Bucket: "images", AccessKeyID: "key", SecretAccessKey: "secret",
		UsePathStyle: true, Timeout: 50 * time.Millisecond,
	})

	_, getError := bucket.GetObject(t.Context(), "a.jpg")

	assert.ErrorIs(t, getError, context.DeadlineExceeded)
	assert.ErrorIs(t, bucket.PutObject(t.Context(), "a.jpg", "image/jpeg", []byte("a")), context.DeadlineExceeded)
	assert.ErrorIs(t, bucket.DeleteObject(t.Context(), "a.jpg"), context.DeadlineExceeded)
	assert.ErrorIs(t, bucket.CheckAccess(t.Context()), context.DeadlineExceeded)
}
