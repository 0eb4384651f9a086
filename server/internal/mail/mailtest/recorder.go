// Package mailtest provides a mailer for tests.
package mailtest

import (
	"context"
	"sync"

	"adret/server/internal/mail"
)

// Recorder is a mail.Mailer that keeps its messages. The zero value is ready to use.
type Recorder struct {
	mutex     sync.Mutex
	messages  []mail.Message
	sendError error
}

// Send implements mail.Mailer.
func (r *Recorder) Send(_ context.Context, message mail.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.sendError == nil {
		r.messages = append(r.messages, message)
	}
	return r.sendError
}

// SetSendError makes Send fail with err, or succeed again if err is nil.
func (r *Recorder) SetSendError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.sendError = err
}

// ListMessages returns the messages that were sent to recipient, oldest first.
func (r *Recorder) ListMessages(recipient string) []mail.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var messages []mail.Message
	for _, message := range r.messages {
		if message.To == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}
