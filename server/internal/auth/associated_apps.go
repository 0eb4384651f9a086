package auth

import (
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"strings"
)

const sha256ByteCount = 32

// AssociatedApps are the mobile apps that may use the passkeys of the server's domain.
type AssociatedApps struct {
	// AppleAppIDs have the form <team id>.<bundle identifier>.
	AppleAppIDs         []string
	AndroidPackageName  string
	AndroidCertificates []CertificateFingerprint
}

// CertificateFingerprint is the SHA-256 hash of an Android signing certificate.
type CertificateFingerprint [sha256ByteCount]byte

// UnmarshalText reads hexadecimal bytes in either case, with or without colons.
func (f *CertificateFingerprint) UnmarshalText(text []byte) error {
	decoded, err := hex.DecodeString(strings.ReplaceAll(strings.TrimSpace(string(text)), ":", ""))
	if err != nil || len(decoded) != len(f) {
		return fmt.Errorf("%q is not a SHA-256 fingerprint of %d hexadecimal bytes", text, len(f))
	}
	copy(f[:], decoded)
	return nil
}

// String returns the form that assetlinks.json uses, such as AB:CD:….
func (f CertificateFingerprint) String() string {
	return strings.ReplaceAll(fmt.Sprintf("% X", f[:]), " ", ":")
}

// NewRelyingParty returns the relying party for these apps on domain.
func (a AssociatedApps) NewRelyingParty(domain string) RelyingParty {
	relyingParty := RelyingParty{ID: domain, Origins: []string{"https://" + domain}}
	for _, fingerprint := range a.AndroidCertificates {
		relyingParty.AndroidOrigins = append(relyingParty.AndroidOrigins,
			"android:apk-key-hash:"+base64.RawURLEncoding.EncodeToString(fingerprint[:]))
	}
	return relyingParty
}
