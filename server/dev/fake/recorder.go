// Package fake holds the in-process stand-ins for external services, used by the development server and by tests.
package fake

import (
	"slices"
	"sync"
)

// recorder keeps the messages that a fake received, and can be made to fail.
type recorder[T any] struct {
	mutex    sync.Mutex
	messages []T
	failure  error
}

// GetMessages returns the recorded messages, oldest first.
func (r *recorder[T]) GetMessages() []T {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messages)
}

// SetFailure makes every later delivery return err; nil restores success.
func (r *recorder[T]) SetFailure(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.failure = err
}

func (r *recorder[T]) recordMessage(message T) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.failure == nil {
		r.messages = append(r.messages, message)
	}
	return r.failure
}
