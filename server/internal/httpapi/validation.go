package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/mail"
)

var stringFormats = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid": openapi3.NewCallbackValidator(uuid.Validate),
	"email": openapi3.NewCallbackValidator(func(value string) error {
		_, err := mail.NormalizeAddress(value)
		return err
	}),
})

// loadRequestContract returns the contract without the schema of a pushed mutation: the sync engine
// validates each one separately, so that one bad edit does not block the others.
var loadRequestContract = sync.OnceValues(func() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI document: %w", err)
	}
	document.Components.Schemas["PushRequest"].Value.Properties["mutations"].Value.Items = openapi3.NewObjectSchema().NewRef()
	return document, nil
})

// validateRequest checks the parameters and a JSON body. Handlers check the content of uploads.
func validateRequest(c fiber.Ctx, route *routers.Route) error {
	isJSON, err := checkBodyEnvelope(c, route.Operation)
	if err != nil {
		return err
	}
	pathParameters := map[string]string{}
	for _, name := range c.Route().Params {
		pathParameters[name] = c.Params(name)
	}
	body := c.Request().Body()
	err = openapi3filter.ValidateRequest(c.Context(), &openapi3filter.RequestValidationInput{
		Route:      route,
		PathParams: pathParameters,
		Request: &http.Request{
			Method: route.Method,
			URL:    &url.URL{RawQuery: string(c.Request().URI().QueryString())},
			Header: c.GetReqHeaders(),
			Body:   io.NopCloser(bytes.NewReader(body)),
		},
		Options: &openapi3filter.Options{
			AuthenticationFunc:      openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody:      !isJSON,
			SkipSettingDefaults:     true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{stringFormats},
		},
	})
	if err != nil {
		return toValidationError(err)
	}
	return nil
}

func toValidationError(err error) error {
	requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err)
	if !isRequestError {
		return fmt.Errorf("validate the request: %w", err)
	}
	field, reason, message := "body", apperror.FieldInvalid, "the value is missing or malformed"
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		message = schemaError.Reason
		if path := schemaError.JSONPointer(); len(path) > 0 {
			field = strings.Join(path, ".")
		}
		reason = apperror.GetFieldReason(schemaError.SchemaField)
	}
	if requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	return apperror.Invalid(field, reason, "%s", message)
}
