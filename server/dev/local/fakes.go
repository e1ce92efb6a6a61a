package local

import (
	"fmt"
	"log/slog"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/jonboulle/clockwork"

	"zhenhao/server/dev/fake"
	"zhenhao/server/internal/app"
	"zhenhao/server/internal/storage"
)

// BucketName is the bucket that the in-process object store holds.
const BucketName = "zhenhao"

// Fakes holds the stand-ins for every external service.
type Fakes struct {
	SMS         *fake.SMSGateway
	Push        *fake.PushService
	Mailer      *fake.Mailer
	ChatModel   *fake.ChatModel
	Transcriber *fake.Transcriber
	Payments    *fake.PaymentGateway
	// Objects is the store behind the S3 endpoint.
	Objects gofakes3.Backend

	logger   *slog.Logger
	s3Server *httptest.Server
}

// StartFakes starts an S3 endpoint over objects on a loopback port. The caller must call Close.
func StartFakes(objects gofakes3.Backend, logger *slog.Logger) (*Fakes, error) {
	if err := objects.CreateBucket(BucketName); err != nil && !gofakes3.IsAlreadyExists(err) {
		return nil, fmt.Errorf("create bucket %s: %w", BucketName, err)
	}
	return &Fakes{
		SMS:         &fake.SMSGateway{Logger: logger},
		Push:        &fake.PushService{Logger: logger},
		Mailer:      &fake.Mailer{Logger: logger},
		ChatModel:   fake.NewChatModel(),
		Transcriber: fake.NewTranscriber(),
		Payments:    fake.NewPaymentGateway(),
		Objects:     objects,
		logger:      logger,
		s3Server:    httptest.NewServer(gofakes3.New(objects).Server()),
	}, nil
}

// BuildDependencies returns the fakes in the form that app.New takes.
func (f *Fakes) BuildDependencies(clock clockwork.Clock) app.Dependencies {
	return app.Dependencies{
		Clock:  clock,
		Logger: f.logger,
		Bucket: storage.NewBucket(storage.Config{
			Endpoint: f.s3Server.URL, Region: "us-east-1", Bucket: BucketName,
			AccessKeyID: "development", SecretAccessKey: "development", UsePathStyle: true,
		}),
		SMS:         f.SMS,
		Push:        f.Push,
		Mailer:      f.Mailer,
		ChatModel:   f.ChatModel,
		Transcriber: f.Transcriber,
		Payment:     f.Payments,
	}
}

// Close stops the S3 endpoint.
func (f *Fakes) Close() {
	f.s3Server.Close()
}
