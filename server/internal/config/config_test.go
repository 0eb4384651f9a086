package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":  "postgres://localhost/adret",
	"AUTH_SECRET":   "abcdefghijklmnopqrstuvwxyz012345",
	"PUBLIC_DOMAIN": "api.adret.example",
	"SMTP_HOST":     "smtp.adret.example",
	"MAIL_FROM":     "Adret <no-reply@adret.example>",
}

func loadServer(t *testing.T, overrides map[string]string) (config.Server, error) {
	variables := maps.Clone(requiredVariables)
	maps.Copy(variables, overrides)
	for name, value := range variables {
		t.Setenv(name, value)
	}
	return config.Load[config.Server]()
}

func TestTheRequiredVariablesAreEnough(t *testing.T) {
	settings, err := loadServer(t, nil)

	require.NoError(t, err)
	assert.Equal(t, ":8080", settings.ListenAddress)
	mailer := settings.Mail.NewMailer()
	assert.Equal(t, []any{587, false, "no-reply@adret.example"}, []any{mailer.Port, mailer.UsesImplicitTLS, mailer.From.Address})
}

func TestEveryMissingVariableIsNamedAtOnce(t *testing.T) {
	emptyVariables := map[string]string{}
	for name := range requiredVariables {
		emptyVariables[name] = ""
	}

	_, err := loadServer(t, emptyVariables)

	for name := range requiredVariables {
		assert.ErrorContains(t, err, name)
	}
}

func TestAWeakSecretIsNamedButNotPrinted(t *testing.T) {
	for _, secret := range []string{requiredVariables["AUTH_SECRET"][1:], strings.Repeat("changeme", 8)} {
		_, err := loadServer(t, map[string]string{"AUTH_SECRET": secret})

		require.ErrorContains(t, err, "AUTH_SECRET")
		assert.NotContains(t, err.Error(), secret)
	}
}

func TestAnInvalidVariableIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_MAX_CONNECTIONS":         "0",
		"SMTP_PORT":                        "submission",
		"SMTP_USERNAME":                    "without a password",
		"MAIL_FROM":                        "Adret",
		"LISTEN_ADDRESS":                   "8080",
		"PUBLIC_DOMAIN":                    "https://api.adret.example",
		"TRUSTED_PROXIES":                  "proxy.example",
		"ANDROID_PACKAGE_NAME":             "fr.adret.app",
		"ANDROID_CERTIFICATE_FINGERPRINTS": "AB:CD",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := loadServer(t, map[string]string{name: value})

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestListItemsCanHaveSpacesAroundThem(t *testing.T) {
	settings, err := loadServer(t, map[string]string{"TRUSTED_PROXIES": "192.0.2.1, 198.51.100.0/24"})

	require.NoError(t, err)
	assert.Equal(t, []string{"192.0.2.1", "198.51.100.0/24"}, settings.TrustedProxies)
}

func TestPort465UsesImplicitTLS(t *testing.T) {
	settings, err := loadServer(t, map[string]string{"SMTP_PORT": "465"})

	require.NoError(t, err)
	assert.True(t, settings.Mail.NewMailer().UsesImplicitTLS)
}

func TestAFingerprintGivesTheAndroidOrigin(t *testing.T) {
	settings, err := loadServer(t, map[string]string{
		"ANDROID_PACKAGE_NAME":             "fr.adret.app",
		"ANDROID_CERTIFICATE_FINGERPRINTS": strings.Repeat("ff:", 31) + "FF",
	})

	require.NoError(t, err)
	relyingParty := settings.GetAssociatedApps().NewRelyingParty(settings.PublicDomain)
	assert.Equal(t, []string{"android:apk-key-hash:" + strings.Repeat("_", 42) + "8"}, relyingParty.AndroidOrigins)
}
