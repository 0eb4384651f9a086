// Package config reads the settings of the adret commands from environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/netip"

	"github.com/go-webauthn/webauthn/protocol"

	"adret/server/internal/auth"
	"adret/server/internal/mail"
)

const (
	minSecretLength            = 32
	minSecretDistinctByteCount = 10
	implicitTLSPort            = 465
	maxPort                    = 65535
)

// Database is what every command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Mail describes the SMTP relay.
type Mail struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     Sender `env:"MAIL_FROM,notEmpty"`
}

// Server is what the serve command needs.
type Server struct {
	Database            Database
	Mail                Mail
	ListenAddress       string                        `env:"LISTEN_ADDRESS" envDefault:":8080"`
	TrustedProxies      []string                      `env:"TRUSTED_PROXIES"`
	AuthSecret          string                        `env:"AUTH_SECRET,notEmpty"`
	PublicDomain        string                        `env:"PUBLIC_DOMAIN,notEmpty"`
	AppleAppIDs         []string                      `env:"APPLE_APP_IDS"`
	AndroidPackageName  string                        `env:"ANDROID_PACKAGE_NAME"`
	AndroidCertificates []auth.CertificateFingerprint `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
}

// Sender is a mail address with an optional display name.
type Sender netmail.Address

// UnmarshalText reads "Name <name@domain>" or "name@domain".
func (s *Sender) UnmarshalText(text []byte) error {
	address, err := netmail.ParseAddress(string(text))
	if err != nil {
		return err
	}
	*s = Sender(*address)
	return nil
}

// Validate checks the database settings.
func (d Database) Validate() error {
	if d.MaxConnections < 2 {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least 2, got %d", d.MaxConnections)
	}
	return nil
}

// Validate checks the relay's settings.
func (m Mail) Validate() error {
	if m.Port < 1 || m.Port > maxPort {
		return fmt.Errorf("SMTP_PORT must be between 1 and %d, got %d", maxPort, m.Port)
	}
	if (m.Username == "") != (m.Password == "") {
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	return nil
}

// NewMailer returns a mailer for the relay.
func (m Mail) NewMailer() mail.SMTPMailer {
	return mail.SMTPMailer{
		Host:            m.Host,
		Port:            m.Port,
		Username:        m.Username,
		Password:        m.Password,
		From:            netmail.Address(m.From),
		UsesImplicitTLS: m.Port == implicitTLSPort,
	}
}

// Validate checks every setting of the server, and reports all faults together.
func (s Server) Validate() error {
	faults := []error{s.Database.Validate(), s.Mail.Validate(), validateSecret(s.AuthSecret)}
	if _, _, err := net.SplitHostPort(s.ListenAddress); err != nil {
		faults = append(faults, fmt.Errorf("LISTEN_ADDRESS must be host:port, got %q", s.ListenAddress))
	}
	if err := protocol.ValidateRPID(s.PublicDomain); err != nil {
		faults = append(faults, fmt.Errorf("PUBLIC_DOMAIN must be a domain name without scheme or port, got %q", s.PublicDomain))
	}
	if (s.AndroidPackageName == "") != (len(s.AndroidCertificates) == 0) {
		faults = append(faults, errors.New("ANDROID_PACKAGE_NAME and ANDROID_CERTIFICATE_FINGERPRINTS must be set together"))
	}
	for _, proxy := range s.TrustedProxies {
		_, addressError := netip.ParseAddr(proxy)
		if _, prefixError := netip.ParsePrefix(proxy); addressError != nil && prefixError != nil {
			faults = append(faults, fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", proxy))
		}
	}
	return errors.Join(faults...)
}

// GetAssociatedApps returns the apps that may use the passkeys of PublicDomain.
func (s Server) GetAssociatedApps() auth.AssociatedApps {
	return auth.AssociatedApps{AppleAppIDs: s.AppleAppIDs, AndroidPackageName: s.AndroidPackageName, AndroidCertificates: s.AndroidCertificates}
}

func validateSecret(secret string) error {
	distinctBytes := map[byte]bool{}
	for _, value := range []byte(secret) {
		distinctBytes[value] = true
	}
	if len(secret) < minSecretLength || len(distinctBytes) < minSecretDistinctByteCount {
		return fmt.Errorf(`AUTH_SECRET must be at least %d random characters: generate one with "openssl rand -base64 48"`, minSecretLength)
	}
	return nil
}
