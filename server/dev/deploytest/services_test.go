//go:build deployment

package deploytest

import (
	"context"
	"errors"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"syscall"
	"testing"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/stretchr/testify/require"

	"zhenhao/server/dev/local"
	"zhenhao/server/internal/storage"
)

// service is a backing process and the address that the server reaches it at.
type service struct {
	*process
	url string
}

func startPostgres(t *testing.T) service {
	t.Helper()
	// t.TempDir is closed to other users, so the cluster gets a directory of its own.
	directory, err := os.MkdirTemp("", "zhenhao-postgres-")
	require.NoError(t, err)
	t.Cleanup(func() { _ = os.RemoveAll(directory) })
	if os.Geteuid() == 0 {
		require.NoError(t, os.Chown(directory, nobodyID, nobodyID))
	}
	dataDirectory, port := filepath.Join(directory, "data"), reservePort(t)

	initdb := newProcess(t, "initdb", "--no-sync", "--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-locale", dataDirectory)
	initdb.unprivileged = true
	initdb.runToCompletion()

	postgres := service{
		process: newProcess(t, "postgres", "-D", dataDirectory, "-h", "127.0.0.1", "-p", port, "-k", ""),
		url:     "postgres://postgres@127.0.0.1:" + port + "/zhenhao",
	}
	postgres.unprivileged, postgres.cleanupSignal = true, syscall.SIGQUIT
	postgres.start()
	waitUntil(t, "PostgreSQL accepts connections", func() error { return local.CreateDatabase(t.Context(), postgres.url) })
	return postgres
}

// startRedis starts a Redis without persistence, so a restart also flushes it.
func startRedis(t *testing.T) service {
	t.Helper()
	port := reservePort(t)
	redis := service{
		process: newProcess(t, "redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", t.TempDir()),
		url:     "redis://127.0.0.1:" + port,
	}
	redis.start()
	return redis
}

func startObjectStore(t *testing.T) service {
	t.Helper()
	s3Port := reservePort(t)
	arguments := []string{
		"weed", "server", "-dir=" + t.TempDir(), "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false",
		"-master.volumeSizeLimitMB=64", "-volume.max=50", "-volume.preStopSeconds=0",
		"-s3", "-s3.port=" + s3Port, "-s3.port.iceberg=0",
	}
	for _, flag := range []string{"master.port", "master.port.grpc", "volume.port", "volume.port.grpc", "filer.port", "filer.port.grpc", "s3.port.grpc"} {
		arguments = append(arguments, "-"+flag+"="+reservePort(t))
	}
	store := service{process: newProcess(t, arguments...), url: "http://127.0.0.1:" + s3Port}
	store.environment = []string{"AWS_ACCESS_KEY_ID=" + accessKeyID, "AWS_SECRET_ACCESS_KEY=" + secretAccessKey}
	store.start()

	client := s3.New(s3.Options{
		BaseEndpoint: &store.url, Region: "us-east-1", UsePathStyle: true, HTTPClient: &http.Client{Timeout: 5 * time.Second},
		Credentials: credentials.NewStaticCredentialsProvider(accessKeyID, secretAccessKey, ""),
	})
	waitUntil(t, "the bucket exists", func() error {
		_, createErr := client.CreateBucket(t.Context(), &s3.CreateBucketInput{Bucket: aws.String(bucketName)})
		if _, err := client.HeadBucket(t.Context(), &s3.HeadBucketInput{Bucket: aws.String(bucketName)}); err != nil {
			return errors.Join(createErr, err)
		}
		return nil
	})
	// SeaweedFS allocates volumes during its first writes, which can stall for many seconds.
	bucket := storage.NewBucket(storage.Config{
		Endpoint: store.url, Region: "us-east-1", Bucket: bucketName, UsePathStyle: true,
		AccessKeyID: accessKeyID, SecretAccessKey: secretAccessKey,
	})
	for index := range 2 {
		waitUntil(t, "the bucket accepts writes", func() error {
			ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
			defer cancel()
			return bucket.PutObject(ctx, "warm-up-"+strconv.Itoa(index), "text/plain", []byte("warm-up"))
		})
	}
	return store
}
