package mailer_test

import (
	"io"
	"mime"
	"net"
	"net/mail"
	"net/textproto"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/mailer"
)

// startSMTPServer accepts one session without STARTTLS and returns its configuration and the subject that it receives.
func startSMTPServer(t *testing.T, tlsMode string) (mailer.Config, <-chan string) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	subjects := make(chan string, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			serveSession(textproto.NewConn(connection), subjects)
		}
	}()
	return mailer.Config{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: tlsMode, From: "zhenhao@example.com", To: "operator@example.com",
	}, subjects
}

func serveSession(session *textproto.Conn, subjects chan<- string) {
	defer session.Close()
	_ = session.PrintfLine("220 ready")
	for command, err := session.ReadLine(); err == nil && command != "QUIT"; command, err = session.ReadLine() {
		if command == "DATA" {
			_ = session.PrintfLine("354 continue")
			if message, err := mail.ReadMessage(session.DotReader()); err == nil {
				_, _ = io.Copy(io.Discard, message.Body)
				subject, _ := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
				subjects <- subject
			}
		}
		_ = session.PrintfLine("250 accepted")
	}
	_ = session.PrintfLine("221 closing")
}

func TestChineseSubjectArrivesIntact(t *testing.T) {
	config, subjects := startSMTPServer(t, "none")
	smtpMailer, err := mailer.NewSMTPMailer(config)
	require.NoError(t, err)

	require.NoError(t, smtpMailer.Send(t.Context(), mailer.Message{Subject: "有 12 条内容等待审核", Body: "请尽快处理"}))

	assert.Equal(t, "有 12 条内容等待审核", <-subjects)
}

func TestDefaultModeRefusesServerWithoutTLS(t *testing.T) {
	config, _ := startSMTPServer(t, "starttls")
	smtpMailer, err := mailer.NewSMTPMailer(config)
	require.NoError(t, err)

	assert.ErrorContains(t, smtpMailer.Send(t.Context(), mailer.Message{Subject: "backlog"}), "STARTTLS")
}
