//go:build deployment

package deploytest

import (
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 100 * time.Millisecond
	// nobodyID is the user and group that PostgreSQL runs as when the test runs as root, which PostgreSQL refuses.
	nobodyID = 65534
)

// process is a restartable child process whose output goes to a log file.
type process struct {
	t            *testing.T
	arguments    []string
	environment  []string
	unprivileged bool
	// cleanupSignal ends the process when the test ends.
	cleanupSignal syscall.Signal
	logPath       string
	command       *exec.Cmd
}

func newProcess(t *testing.T, arguments ...string) *process {
	p := &process{t: t, arguments: arguments, cleanupSignal: syscall.SIGKILL, logPath: filepath.Join(t.TempDir(), "output.log")}
	t.Cleanup(func() {
		if p.command != nil {
			_ = p.stop(p.cleanupSignal)
		}
		if output := p.readLog(); t.Failed() {
			t.Logf("last output of %s:\n%s", arguments[0], output[max(len(output)-1500, 0):])
		}
	})
	return p
}

func (p *process) start() {
	p.t.Helper()
	logFile, err := os.OpenFile(p.logPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	require.NoError(p.t, err)
	defer logFile.Close()
	p.command = exec.Command(p.arguments[0], p.arguments[1:]...)
	p.command.Env, p.command.Dir = p.environment, os.TempDir()
	p.command.Stdout, p.command.Stderr = logFile, logFile
	if p.unprivileged && os.Geteuid() == 0 {
		p.command.SysProcAttr = &syscall.SysProcAttr{Credential: &syscall.Credential{Uid: nobodyID, Gid: nobodyID}}
	}
	require.NoError(p.t, p.command.Start())
}

// runToCompletion starts the process and requires exit status 0.
func (p *process) runToCompletion() {
	p.t.Helper()
	p.start()
	require.NoError(p.t, p.waitForExit(), p.readLog())
}

// stop sends signal and returns the exit error.
func (p *process) stop(signal syscall.Signal) error {
	p.sendSignal(signal)
	return p.waitForExit()
}

func (p *process) sendSignal(signal syscall.Signal) {
	_ = p.command.Process.Signal(signal)
}

func (p *process) waitForExit() error {
	command := p.command
	p.command = nil
	return command.Wait()
}

func (p *process) readLog() string {
	output, _ := os.ReadFile(p.logPath)
	return string(output)
}

// reservedPorts keeps two processes that have not started yet from receiving the same port.
var reservedPorts sync.Map

// reservePort returns a free loopback port that no earlier call returned.
func reservePort(t *testing.T) string {
	t.Helper()
	for {
		listener, err := net.Listen("tcp", "127.0.0.1:0")
		require.NoError(t, err)
		port := strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
		require.NoError(t, listener.Close())
		if _, isReserved := reservedPorts.LoadOrStore(port, true); !isReserved {
			return port
		}
	}
}

// waitUntil retries check until it returns nil, and stops the test with its last error after waitTimeout.
func waitUntil(t *testing.T, description string, check func() error) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for err := check(); err != nil; err = check() {
		require.True(t, time.Now().Before(deadline), "timeout waiting until %s: %v", description, err)
		time.Sleep(pollInterval)
	}
}
