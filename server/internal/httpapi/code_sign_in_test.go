package httpapi_test

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/httpapi"
	"adret/server/internal/httpapi/apitest"
)

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

// countParallelOutcomes sends count requests at once, and counts "ok" and each error code.
func countParallelOutcomes(count int, send func() *apitest.Response) map[api.ErrorCode]int {
	responses := make([]*apitest.Response, count)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send() })
	}
	group.Wait()
	outcomes := map[api.ErrorCode]int{}
	for _, response := range responses {
		if response.Status < http.StatusBadRequest {
			outcomes["ok"]++
		} else {
			outcomes[apitest.Decode[api.Error](response).Code]++
		}
	}
	return outcomes
}

func startWithAddressLimit(t *testing.T, limit int) *apitest.Server {
	return apitest.Start(t, func(dependencies *httpapi.Dependencies) { dependencies.AuthSettings.AddressRequestLimit = limit })
}

// forwardFrom returns a client whose requests the trusted proxy attributes to address. No
// connection is made to that address.
func forwardFrom(server *apitest.Server, address string) *apitest.Client {
	return server.NewAnonymousClient().WithHeader("X-Forwarded-For", address)
}

func TestFirstSignInCreatesAUserWithoutOrganisation(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()

	identity := readIdentity(t, server, signInByCode(server, email))

	assert.Equal(t, email, identity.Email)
	assert.Zero(t, identity.OrgID)
	assert.Zero(t, identity.Role)
}

func TestAMembersTokenCarriesUserOrganisationAndRole(t *testing.T) {
	server := apitest.Start(t)
	editor := server.CreateMember(server.CreateOrganisation().OrgID, api.RoleEditor)

	identity := readIdentity(t, server, signInByCode(server, getMemberEmail(editor)))

	assert.Equal(t, []any{editor.UserID, editor.OrgID, api.RoleEditor}, []any{identity.UserID, identity.OrgID, identity.Role})
}

func TestEmailIgnoresCaseAndOuterSpaces(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	code := receiveCode(server, email)

	tokens := decodeTokens(postCode(server, " "+strings.ToUpper(email)+"\u00a0", code))

	assert.Equal(t, email, readIdentity(t, server, tokens).Email)
}

func TestAMalformedEmailIsRefused(t *testing.T) {
	client := apitest.Start(t).NewAnonymousClient()
	for _, email := range []string{"", "claire", "claire@lyon", "a@example.com, b@example.com", "Claire <a@example.com>", "a@example.com\r\nBcc: b@example.com"} {
		body := postCodeRequest(client, email).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)

		assert.Equal(t, "email", body.FieldErrors[0].Field, email)
	}
}

func TestACodeKeepsItsLeadingZero(t *testing.T) {
	server := apitest.Start(t)
	var email, code string
	// One code in ten starts with a zero, so 300 requests all miss with a probability of 2e-14.
	for requestCount := 0; requestCount < 300 && !strings.HasPrefix(code, "0"); requestCount++ {
		email = generateEmail()
		code = receiveCode(server, email)
	}

	require.Regexp(t, `^0\d{5}$`, code)
	postCode(server, email, code).RequireStatus(http.StatusOK)
}

func TestACodeIsNotStoredInClear(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	code := receiveCode(server, email)

	var stored struct{ CodeHash []byte }
	require.NoError(t, server.Store.AsOwner(t.Context()).Table("sign_in_codes").Take(&stored, "email = ?", email).Error)

	assert.Len(t, stored.CodeHash, 32)
	assert.NotContains(t, string(stored.CodeHash), code)
}

func TestACodeWorksOnceEvenInParallel(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	code := receiveCode(server, email)

	outcomes := countParallelOutcomes(5, func() *apitest.Response { return postCode(server, email, code) })

	assert.Equal(t, map[api.ErrorCode]int{"ok": 1, api.ErrorCodeCodeExpired: 4}, outcomes)
}

func TestACodeLastsTenMinutes(t *testing.T) {
	server, firstEmail, secondEmail := apitest.Start(t), generateEmail(), generateEmail()
	firstCode, secondCode := receiveCode(server, firstEmail), receiveCode(server, secondEmail)

	server.Clock.Advance(10*time.Minute - time.Second)
	postCode(server, firstEmail, firstCode).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	postCode(server, secondEmail, secondCode).RequireError(http.StatusUnauthorized, api.ErrorCodeCodeExpired)
}

func TestTheFifthAttemptCanSucceed(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	code := receiveCode(server, email)
	for range 4 {
		postCode(server, email, getWrongCode(code)).RequireError(http.StatusUnauthorized, api.ErrorCodeCodeIncorrect)
	}

	postCode(server, email, code).RequireStatus(http.StatusOK)
}

func TestParallelGuessesShareFiveAttempts(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	code := receiveCode(server, email)

	outcomes := countParallelOutcomes(20, func() *apitest.Response { return postCode(server, email, getWrongCode(code)) })

	// The fifth attempt already reports that none is left.
	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeCodeIncorrect: 4, api.ErrorCodeCodeAttemptsExceeded: 16}, outcomes)
}

func TestTheRightCodeIsRefusedAfterFiveAttempts(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	code := receiveCode(server, email)
	for range 5 {
		postCode(server, email, getWrongCode(code))
	}

	postCode(server, email, code).RequireError(http.StatusUnauthorized, api.ErrorCodeCodeAttemptsExceeded)
}

func TestANewCodeHasNewAttempts(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	code := receiveCode(server, email)
	for range 5 {
		postCode(server, email, getWrongCode(code))
	}

	postCode(server, email, receiveCode(server, email)).RequireStatus(http.StatusOK)
}

func TestAnswersDoNotRevealWhetherAnAccountExists(t *testing.T) {
	server := apitest.Start(t)
	describeAnswers := func(email string) (answers []string) {
		responses := []*apitest.Response{postCode(server, email, "123456")}
		responses = append(responses, postCode(server, email, getWrongCode(receiveCode(server, email))))
		for range 5 {
			responses = append(responses, postCodeRequest(server.NewAnonymousClient(), email))
		}
		for _, response := range responses {
			answers = append(answers, fmt.Sprint(response.Status, response.Header.Get("Retry-After"), string(response.Body)))
		}
		return answers
	}

	assert.Equal(t, describeAnswers(generateEmail()), describeAnswers(getMemberEmail(server.CreateOrganisation())))
}

func TestTheSixthCodeRequestWaitsForRetryAfter(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	for range 5 {
		receiveCode(server, email)
	}
	server.Clock.Advance(5 * time.Minute)

	response := postCodeRequest(server.NewAnonymousClient(), email)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
	server.Clock.Advance(600 * time.Second)
	postCodeRequest(server.NewAnonymousClient(), email).RequireStatus(http.StatusNoContent)
}

func TestAnEmailGetsTwentyUnusedCodesADay(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	for range 20 {
		receiveCode(server, email)
		server.Clock.Advance(time.Hour)
	}

	response := postCodeRequest(server.NewAnonymousClient(), email)

	assert.Equal(t, "14400", response.RequireStatus(http.StatusTooManyRequests).Header.Get("Retry-After"))
}

func TestSigningInResetsTheEmailLimit(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	for range 5 {
		signInByCode(server, email)
	}

	postCodeRequest(server.NewAnonymousClient(), email).RequireStatus(http.StatusNoContent)
}

func TestCodeRequestsAreLimitedPerAddress(t *testing.T) {
	server := startWithAddressLimit(t, 3)

	outcomes := countParallelOutcomes(8, func() *apitest.Response {
		return postCodeRequest(forwardFrom(server, "192.0.2.1"), generateEmail())
	})

	assert.Equal(t, map[api.ErrorCode]int{"ok": 3, api.ErrorCodeRateLimited: 5}, outcomes)
	postCodeRequest(forwardFrom(server, "192.0.2.2"), generateEmail()).RequireStatus(http.StatusNoContent)
}

func TestTheAddressLimitIgnoresWhatTheClientAddsToTheForwardedHeader(t *testing.T) {
	server := startWithAddressLimit(t, 1)
	postCodeRequest(forwardFrom(server, "198.51.100.1, 192.0.2.3"), generateEmail()).RequireStatus(http.StatusNoContent)

	response := postCodeRequest(forwardFrom(server, "198.51.100.2, 192.0.2.3"), generateEmail())

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestAnIPv6PrefixCountsAsOneAddress(t *testing.T) {
	server := startWithAddressLimit(t, 1)
	postCodeRequest(forwardFrom(server, "2001:db8::1"), generateEmail()).RequireStatus(http.StatusNoContent)

	response := postCodeRequest(forwardFrom(server, "2001:db8::2"), generateEmail())

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestTheCodeMailFollowsTheRequestedLanguage(t *testing.T) {
	server := apitest.Start(t)
	for language, heading := range map[api.Language]string{api.LanguageFr: "Votre code de connexion", api.LanguageEn: "Your sign-in code"} {
		email := generateEmail()

		server.NewAnonymousClient().Send(http.MethodPost, "/auth/code/request", api.CodeRequest{Email: email, Language: &language})

		message := server.Mailer.ListMessages(email)[0]
		for _, body := range []string{message.Text, message.HTML} {
			assert.Contains(t, body, heading)
			assert.Contains(t, body, message.Subject[:6])
		}
	}
}

func TestAFailedDeliveryIsReported(t *testing.T) {
	server := apitest.Start(t)
	server.Mailer.SetSendError(errors.New("relay is down"))

	response := postCodeRequest(server.NewAnonymousClient(), generateEmail())

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
}
