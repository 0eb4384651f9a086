package main

import (
	"context"
	"fmt"
	"io"
	"regexp"
	"sync"

	"adret/server/internal/mail"
)

var codePattern = regexp.MustCompile(`(?m)^\d{6}$`)

// LastMail is the last mail to one address. Code comes from the last mail that had one.
type LastMail struct {
	Code    string `json:"code"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// ConsoleMailer prints the recipient and subject of each mail. A sign-in code is in its subject.
type ConsoleMailer struct {
	output           io.Writer
	mutex            sync.Mutex
	mailsByRecipient map[string]LastMail
}

// NewConsoleMailer returns a mailer that prints to output.
func NewConsoleMailer(output io.Writer) *ConsoleMailer {
	return &ConsoleMailer{output: output, mailsByRecipient: map[string]LastMail{}}
}

// Send implements mail.Mailer.
func (m *ConsoleMailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	code := codePattern.FindString(message.Text)
	if code == "" {
		code = m.mailsByRecipient[message.To].Code
	}
	m.mailsByRecipient[message.To] = LastMail{Code: code, Subject: message.Subject, Text: message.Text, HTML: message.HTML}
	_, err := fmt.Fprintf(m.output, "Mail to %s: %s\n", message.To, message.Subject)
	return err
}

// FindLastMail returns the last mail that this process sent to recipient.
func (m *ConsoleMailer) FindLastMail(recipient string) (LastMail, bool) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	lastMail, isFound := m.mailsByRecipient[recipient]
	return lastMail, isFound
}
