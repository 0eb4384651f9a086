package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"io"
	"net"
	netmail "net/mail"
	"net/smtp"
	"net/textproto"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gopkg.in/gomail.v2"
)

// deliveryTimeout is below the app's 15-second sign-in timeout, so the user gets the reason.
const deliveryTimeout = 10 * time.Second

// SMTPMailer delivers through a relay. It sends nothing over a connection without TLS.
type SMTPMailer struct {
	Host     string
	Port     int
	Username string
	Password string
	From     netmail.Address
	// UsesImplicitTLS starts TLS on connection instead of with STARTTLS.
	UsesImplicitTLS bool
	// RootCAs verifies the relay's certificate. Nil means the system's roots.
	RootCAs *x509.CertPool
}

// Send implements Mailer. Its errors never contain the recipient's address.
func (m SMTPMailer) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()

	err := m.deliverMessage(ctx, message)
	if reply, isReply := errors.AsType[*textproto.Error](err); isReply {
		// The text of a reply usually quotes the recipient, so only its code is kept.
		return fmt.Errorf("send mail: SMTP server replied with code %d", reply.Code)
	}
	if err != nil {
		return fmt.Errorf("send mail: %w", errors.Join(ctx.Err(), err))
	}
	return nil
}

// deliverMessage replaces gomail's dialer, which has no deadline and accepts plain text.
func (m SMTPMailer) deliverMessage(ctx context.Context, message Message) error {
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", net.JoinHostPort(m.Host, strconv.Itoa(m.Port)))
	if err != nil {
		return err
	}
	defer connection.Close()
	stopWatching := context.AfterFunc(ctx, func() { _ = connection.Close() })
	defer stopWatching()

	client, err := m.openClient(connection)
	if err != nil {
		return err
	}
	if err := writeMessage(client, m.From.Address, message.To, m.encodeMessage(message)); err != nil {
		return err
	}
	// The relay has accepted the message, so a failed QUIT is not a failed delivery.
	_ = client.Quit()
	return nil
}

func (m SMTPMailer) openClient(connection net.Conn) (*smtp.Client, error) {
	tlsConfig := &tls.Config{ServerName: m.Host, RootCAs: m.RootCAs, MinVersion: tls.VersionTLS12}
	if m.UsesImplicitTLS {
		connection = tls.Client(connection, tlsConfig)
	}
	client, err := smtp.NewClient(connection, m.Host)
	if err != nil {
		return nil, err
	}
	if !m.UsesImplicitTLS {
		if isSupported, _ := client.Extension("STARTTLS"); !isSupported {
			return nil, errors.New("SMTP server does not offer STARTTLS")
		}
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, err
		}
	}
	if m.Username == "" {
		return client, nil
	}
	return client, client.Auth(smtp.PlainAuth("", m.Username, m.Password, m.Host))
}

func (m SMTPMailer) encodeMessage(message Message) *gomail.Message {
	_, senderDomain, _ := strings.Cut(m.From.Address, "@")
	encoded := gomail.NewMessage()
	encoded.SetAddressHeader("From", m.From.Address, m.From.Name)
	encoded.SetAddressHeader("To", message.To, "")
	encoded.SetHeader("Subject", message.Subject)
	encoded.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", uuid.New(), senderDomain))
	encoded.SetHeader("Auto-Submitted", "auto-generated")
	encoded.SetBody("text/plain", message.Text)
	encoded.AddAlternative("text/html", message.HTML)
	return encoded
}

func writeMessage(client *smtp.Client, sender, recipient string, content io.WriterTo) error {
	if err := client.Mail(sender); err != nil {
		return err
	}
	if err := client.Rcpt(recipient); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := content.WriteTo(writer); err != nil {
		return err
	}
	return writer.Close()
}
