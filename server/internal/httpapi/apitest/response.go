package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"mime"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"adret/server/api"
)

// LoadContract returns the OpenAPI document. Callers must not change it.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(api.OpenAPIDocument)
})

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := LoadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// RequireStatus fails the test unless the response has status, and returns r.
func (r *Response) RequireStatus(status int) *Response {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireError fails the test unless the response is this error, and returns its body.
func (r *Response) RequireError(status int, code api.ErrorCode) api.Error {
	r.t.Helper()
	body := Decode[api.Error](r.RequireStatus(status))
	require.Equal(r.t, code, body.Code, "message: %s", body.Message)
	return body
}

// Decode returns the JSON body of response.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	isError := response.Status >= http.StatusBadRequest
	if err != nil && isError {
		return nil
	}
	if err != nil {
		return err
	}
	if !isError && route.Operation.Responses.Status(response.Status) == nil {
		return fmt.Errorf("status %d is not declared", response.Status)
	}
	mediaType, _, _ := mime.ParseMediaType(response.Header.Get("Content-Type"))
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !isError && mediaType != "application/json"},
	})
}
