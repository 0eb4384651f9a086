// Package mail composes the server's messages and delivers them over SMTP.
package mail

import (
	"context"
	"errors"
	netmail "net/mail"
	"strings"
)

const maxAddressLength = 254

// ErrInvalidAddress is returned for text that is not one bare email address.
var ErrInvalidAddress = errors.New("email must be a single address of the form name@domain.tld")

// Message is one mail to one recipient, with a plain-text and an HTML body.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Mailer delivers a message before it returns.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// NormalizeAddress returns the address in lower case, without outer spaces.
func NormalizeAddress(input string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(input))
	parsed, err := netmail.ParseAddress(address)
	if err != nil || parsed.Address != address || len(address) > maxAddressLength {
		return "", ErrInvalidAddress
	}
	if _, domain, _ := strings.Cut(address, "@"); !strings.Contains(domain, ".") {
		return "", ErrInvalidAddress
	}
	return address, nil
}
