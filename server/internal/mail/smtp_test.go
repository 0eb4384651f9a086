package mail_test

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/internal/mail"
)

const (
	relayUsername = "adret"
	relayPassword = "relay password"
	unknownUser   = "unknown@example.com"
)

var testMessage = mail.Message{To: "claire@example.com", Subject: "Votre code à 6 chiffres", Text: "Déjà là", HTML: "<p>Déjà là</p>"}

type relayOptions struct {
	hasNoTLS        bool
	usesImplicitTLS bool
	stallsOnData    bool
}

type delivery struct {
	recipients []string
	content    string
}

// relaySession is one connection to the test relay, which requires authentication.
type relaySession struct {
	relayOptions
	testContext     context.Context
	deliveries      chan<- delivery
	isAuthenticated bool
	recipients      []string
}

func (s *relaySession) Reset()                   {}
func (s *relaySession) Logout() error            { return nil }
func (s *relaySession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *relaySession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username == relayUsername && password == relayPassword; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *relaySession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *relaySession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == unknownUser {
		return &smtp.SMTPError{Code: 550, Message: recipient + " does not exist"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *relaySession) Data(reader io.Reader) error {
	if s.stallsOnData {
		<-s.testContext.Done()
		return errors.New("the test has ended")
	}
	content, err := io.ReadAll(reader)
	s.deliveries <- delivery{recipients: s.recipients, content: string(content)}
	return err
}

// createLoopbackTLS borrows the self-signed certificate of httptest, which is valid for 127.0.0.1.
func createLoopbackTLS() (*tls.Config, *x509.CertPool) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates}, roots
}

func listenOnLoopback(t *testing.T) (net.Listener, mail.SMTPMailer) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener, mail.SMTPMailer{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		Username: relayUsername,
		Password: relayPassword,
		From:     netmail.Address{Name: "Adret", Address: "no-reply@adret.example"},
	}
}

func startRelay(t *testing.T, options relayOptions) (mail.SMTPMailer, <-chan delivery) {
	listener, mailer := listenOnLoopback(t)
	deliveries := make(chan delivery, 1)
	relay := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &relaySession{relayOptions: options, testContext: t.Context(), deliveries: deliveries}, nil
	}))
	relay.AllowInsecureAuth = true
	if !options.hasNoTLS {
		relay.TLSConfig, mailer.RootCAs = createLoopbackTLS()
	}
	if options.usesImplicitTLS {
		listener, mailer.UsesImplicitTLS = tls.NewListener(listener, relay.TLSConfig), true
	}
	go func() { _ = relay.Serve(listener) }()
	t.Cleanup(func() { _ = relay.Close() })
	return mailer, deliveries
}

func parseDelivery(t *testing.T, received delivery) (header netmail.Header, subject string, bodies []string) {
	message, err := netmail.ReadMessage(strings.NewReader(received.content))
	require.NoError(t, err)
	subject, err = new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)
	parts := multipart.NewReader(message.Body, parameters["boundary"])
	for part, err := parts.NextPart(); err == nil; part, err = parts.NextPart() {
		body, err := io.ReadAll(part)
		require.NoError(t, err)
		bodies = append(bodies, string(body))
	}
	return message.Header, subject, bodies
}

func sendWithShortTimeout(t *testing.T, mailer mail.SMTPMailer) error {
	ctx, cancel := context.WithTimeout(t.Context(), 300*time.Millisecond)
	defer cancel()
	return mailer.Send(ctx, testMessage)
}

func TestSendDeliversBothBodiesOverTLS(t *testing.T) {
	for name, options := range map[string]relayOptions{"STARTTLS": {}, "implicit TLS": {usesImplicitTLS: true}} {
		t.Run(name, func(t *testing.T) {
			mailer, deliveries := startRelay(t, options)

			require.NoError(t, mailer.Send(t.Context(), testMessage))

			received := <-deliveries
			header, subject, bodies := parseDelivery(t, received)
			assert.Equal(t, []string{testMessage.To}, received.recipients)
			assert.Equal(t, `"Adret" <no-reply@adret.example>`, header.Get("From"))
			assert.Equal(t, testMessage.Subject, subject)
			assert.Equal(t, []string{testMessage.Text, testMessage.HTML}, bodies)
		})
	}
}

func TestSendRefusesARelayWithoutTLS(t *testing.T) {
	mailer, deliveries := startRelay(t, relayOptions{hasNoTLS: true})

	assert.ErrorContains(t, mailer.Send(t.Context(), testMessage), "STARTTLS")
	assert.Empty(t, deliveries)
}

func TestSendRefusesAnUntrustedCertificate(t *testing.T) {
	mailer, _ := startRelay(t, relayOptions{})
	mailer.RootCAs = x509.NewCertPool()

	assert.ErrorContains(t, mailer.Send(t.Context(), testMessage), "certificate")
}

func TestSendReportsAWrongPassword(t *testing.T) {
	mailer, _ := startRelay(t, relayOptions{})
	mailer.Password = "wrong"

	assert.ErrorContains(t, mailer.Send(t.Context(), testMessage), "535")
}

func TestARefusalDoesNotQuoteTheRecipient(t *testing.T) {
	mailer, _ := startRelay(t, relayOptions{})

	err := mailer.Send(t.Context(), mail.Message{To: unknownUser})

	assert.EqualError(t, err, "send mail: SMTP server replied with code 550")
}

func TestSendGivesUpOnARelayThatNeverGreets(t *testing.T) {
	_, mailer := listenOnLoopback(t)

	assert.ErrorIs(t, sendWithShortTimeout(t, mailer), context.DeadlineExceeded)
}

func TestSendGivesUpOnARelayThatStallsAfterTheMessage(t *testing.T) {
	mailer, _ := startRelay(t, relayOptions{stallsOnData: true})

	assert.ErrorIs(t, sendWithShortTimeout(t, mailer), context.DeadlineExceeded)
}

func TestALineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	mailer, deliveries := startRelay(t, relayOptions{})
	message := testMessage
	message.Subject = "Soleil\r\nBcc: other@example.com"

	require.NoError(t, mailer.Send(t.Context(), message))

	header, subject, _ := parseDelivery(t, <-deliveries)
	assert.Empty(t, header.Get("Bcc"))
	assert.Equal(t, message.Subject, subject)
}

func TestContentStaysTextInTheHTMLBody(t *testing.T) {
	mailer, deliveries := startRelay(t, relayOptions{})
	content := mail.Content{Sections: []mail.Section{{Heading: "Dupont & <Fils>"}}}

	require.NoError(t, mail.SendContent(t.Context(), mailer, testMessage.To, content))

	_, _, bodies := parseDelivery(t, <-deliveries)
	assert.Contains(t, bodies[0], "Dupont & <Fils>")
	assert.Contains(t, bodies[1], "Dupont &amp; &lt;Fils&gt;")
}
